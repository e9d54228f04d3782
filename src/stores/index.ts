import type {Shelf} from '../services/storage';
import type {WasteCalendar} from '../types/waste';
import {openCalendar, openDraft, type Draft} from './calendar';
import {openFavourites, type Favourites} from './favourites';
import {openNotifiedAlerts, type NotifiedAlerts} from './notifiedAlerts';
import {openProfile, type Profile} from './profile';
import {openPrompts, type Prompts} from './prompts';
import type {RecordStore} from './recordStore';
import {openSettings, type Settings} from './settings';

export type Stores = {
  calendar: RecordStore<WasteCalendar>;
  draft: RecordStore<Draft>;
  settings: RecordStore<Settings>;
  prompts: RecordStore<Prompts>;
  notifiedAlerts: RecordStore<NotifiedAlerts>;
  favourites: RecordStore<Favourites>;
  profile: RecordStore<Profile>;
};

export function openStores(records: Shelf): Stores {
  return {
    calendar: openCalendar(records),
    draft: openDraft(records),
    settings: openSettings(records),
    prompts: openPrompts(records),
    notifiedAlerts: openNotifiedAlerts(records),
    favourites: openFavourites(records),
    profile: openProfile(records),
  };
}
