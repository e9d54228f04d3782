import * as v from 'valibot';

import {readRecord, writeRecord} from '../../src/stores/record';
import {openStores} from '../../src/stores';
import {createStorage} from '../../src/services/storage';
import release1 from '../fixtures/storage-1.json';
import release2 from '../fixtures/storage-2.json';
import {planOf} from '../reminders/plans';
import {createMMKV, disk} from './disk';

jest.mock('react-native-mmkv', () => jest.requireActual('./disk'));

const onFailure = jest.fn();

function coldStart() {
  disk.endProcess();
  const storage = createStorage();
  const files = storage.open();
  return {storage, files, stores: openStores(files.records, onFailure)};
}

const storedRecords = () => disk.files.get('records-0')!.values;
const storedName = () => coldStart().stores.profile.getState().displayName;

beforeEach(() => {
  disk.format();
  onFailure.mockClear();
});

describe('a deletion', () => {
  test('empties records and caches at once', () => {
    const {storage, files, stores} = coldStart();
    stores.profile.actions.setName('Assunta');
    files.caches.set('weather', 'Pozzuoli');
    files.deleteAll();
    for (const {records, caches} of [files, storage.open()]) {
      expect(records.get('profile')).toBeUndefined();
      expect(caches.get('weather')).toBeUndefined();
    }
  });

  test('deletes the old files at the next cold start, and not before', () => {
    const {storage, files, stores} = coldStart();
    stores.profile.actions.setName('Assunta');
    files.caches.set('weather', 'Pozzuoli');
    files.deleteAll();
    const second = storage.open();
    openStores(second.records, onFailure).profile.actions.setName('Gennaro');
    second.deleteAll();
    openStores(storage.open().records, onFailure).profile.actions.setName(
      'Ciro',
    );
    expect(disk.rawText()).toContain('Assunta');

    expect(storedName()).toBe('Ciro');
    expect(disk.rawText()).not.toMatch(/Assunta|Gennaro|Pozzuoli/);
    expect([...disk.files.keys()].sort()).toEqual([
      'caches-2',
      'index',
      'records-2',
    ]);
  });

  test('refuses writes from work that began before it', () => {
    const {files, stores} = coldStart();
    files.deleteAll();
    expect(files.isDeleted()).toBe(true);
    expect(stores.profile.actions.setName('Assunta')).toBe(false);
    expect(files.caches.set('weather', 'Pozzuoli')).toBe(false);
    expect(disk.rawText()).not.toMatch(/Assunta|Pozzuoli/);
  });
});

describe('with the index lost', () => {
  function deleteThenLoseIndex(times: number) {
    for (let count = 0; count < times; count++) coldStart().files.deleteAll();
    coldStart().stores.profile.actions.setName('Assunta');
    disk.files.delete('index');
  }

  test.each([0, 1, 7])('after %i deletions, the records are found', times => {
    deleteThenLoseIndex(times);
    expect(storedName()).toBe('Assunta');
    expect(storedName()).toBe('Assunta');
  });

  test('before the cleared files were deleted, the live ones are found', () => {
    const {storage, files} = coldStart();
    files.deleteAll();
    openStores(storage.open().records, onFailure).profile.actions.setName(
      'Ciro',
    );
    disk.files.delete('index');
    expect(storedName()).toBe('Ciro');
  });

  test('a deletion ends empty, even of records that release 1 lost track of', () => {
    deleteThenLoseIndex(1);
    createMMKV({id: 'records-0'}).set(
      'profile',
      JSON.stringify(release1.profile),
    );
    expect(storedName()).toBe('Niccolò');
    coldStart().files.deleteAll();
    disk.files.delete('index');
    expect(storedName()).toBe('');
    expect(storedName()).toBe('');
    expect(disk.rawText()).not.toMatch(/Assunta|Niccolò/);
  });
});

test('a record runs the migrations from its own version on, in order', () => {
  const {records} = coldStart().files;
  const step =
    name =>
    ({steps}) => ({steps: steps + name});
  const at = (...migrations) => ({
    key: 'record',
    schema: v.object({steps: v.string()}),
    migrations,
  });
  const latest = at(step('a'), step('b'));
  for (const [format, steps] of [
    [at(), 'ab'],
    [at(step('a')), 'b'],
    [latest, ''],
  ]) {
    writeRecord(records, format, {steps: ''});
    expect(readRecord(records, latest)).toEqual({data: {steps}});
  }
  expect(readRecord(records, at()).data).toBeUndefined();
});

describe.each([
  ['cut short', '{"version":1,"data":{"entr'],
  ['of the wrong shape', '{"version":1,"data":{"entries":7}}'],
  ['from a later release', JSON.stringify({...release1.calendar, version: 99})],
])('a record that is %s', (_, text) => {
  function startWith(key: string) {
    coldStart().stores.profile.actions.setName('Assunta');
    storedRecords().set(key, text);
    return coldStart().stores;
  }

  test('is left as it is, and harms no other', () => {
    const {favourites, profile} = startWith('favourites');
    expect(favourites.isUnreadable()).toBe(true);
    favourites.actions.add({targetType: 'content', targetId: 'a', title: 'A'});
    expect(onFailure.mock.calls).toEqual([['unreadable']]);
    expect(storedRecords().get('favourites')).toBe(text);
    expect(profile.getState().displayName).toBe('Assunta');
  });

  test('is not replaced by what the app notes for itself', () => {
    startWith('calendar').calendar.actions.setNotificationIds(['reminder-1']);
    expect(storedRecords().get('calendar')).toBe(text);
  });

  test('is copied aside once when the resident replaces it', () => {
    const {calendar} = startWith('calendar');
    expect(calendar.actions.savePlan(planOf({}, '19:00'))).toBe(true);
    expect(calendar.actions.savePlan(planOf({}, '19:30'))).toBe(true);
    expect(calendar.isUnreadable()).toBe(false);
    expect(
      [...storedRecords()].filter(([key]) =>
        key.startsWith('calendar.damaged.'),
      ),
    ).toEqual([[expect.any(String), text]]);
    expect(coldStart().stores.calendar.getState().time).toBe('19:30');
  });

  test('is not replaced if there is no room for the copy', () => {
    const {calendar} = startWith('calendar');
    disk.capacity = disk.used();
    expect(calendar.actions.savePlan(planOf({}, '19:30'))).toBe(false);
    expect(storedRecords().get('calendar')).toBe(text);
  });
});

describe('a full disk', () => {
  test('reports a failed write and keeps what was stored', () => {
    const {files, stores} = coldStart();
    stores.profile.actions.setName('Ciro');
    disk.capacity = disk.used();
    expect(stores.profile.actions.setName('Assunta')).toBe(false);
    expect(files.caches.set('feed', 'x')).toBe(false);
    expect(stores.profile.getState().displayName).toBe('Ciro');
    expect(storedName()).toBe('Ciro');
  });
});

// Residents hold this data. Never edit a released fixture: add the next one, and keep opening them all.
function openFixture(fixture: object) {
  coldStart();
  for (const [key, record] of Object.entries(fixture)) {
    storedRecords().set(key, JSON.stringify(record));
  }
  const {history, ...stores} = coldStart().stores;
  return {...stores, prompts: history};
}

test.each(Object.keys(release1))('format 1: %s opens whole', key => {
  const {data} = release1[key];
  const migrated = {
    calendar: {...data, leaflet: 'unknown'},
    draft: {plan: {...data.plan, leaflet: 'unknown'}},
  };
  const store = openFixture(release1)[key];
  expect(store.isUnreadable()).toBe(false);
  expect(store.getState()).toEqual(migrated[key] ?? data);
});

test('format 1: having no unsaved edits is still none', () => {
  const {draft} = openFixture({draft: {version: 1, data: {plan: null}}});
  expect([draft.isUnreadable(), draft.getState()]).toEqual([
    false,
    {plan: null},
  ]);
});

test('format 2 is every record, as this release reads and writes it', () => {
  const stores = openFixture(release2);
  storedRecords().clear();
  for (const store of Object.values(stores)) store.startAfresh();
  expect(
    Object.fromEntries(
      [...storedRecords()].map(([key, text]) => [key, JSON.parse(text)]),
    ),
  ).toEqual(release2);
});
