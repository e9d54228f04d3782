import {openAlertOffer} from './alertOffer';
import {openCalendar} from './calendar';
import {openDraft} from './draft';
import {openFavourites} from './favourites';
import {openHistory} from './history';
import {openNotifiedAlerts} from './notifiedAlerts';
import {openProfile} from './profile';
import {openSettings} from './settings';

const STORES = {
  calendar: openCalendar,
  draft: openDraft,
  settings: openSettings,
  history: openHistory,
  notifiedAlerts: openNotifiedAlerts,
  alertOffer: openAlertOffer,
  favourites: openFavourites,
  profile: openProfile,
};

export type StoreName = keyof typeof STORES;
export type Stores = {[Name in StoreName]: ReturnType<(typeof STORES)[Name]>};

export function openStores(...args: Parameters<typeof openCalendar>): Stores {
  return Object.fromEntries(
    Object.entries(STORES).map(([name, open]) => [name, open(...args)]),
  ) as Stores;
}
