import {openStores} from '../../src/stores';
import {createStorage} from '../../src/services/storage';
import release1 from '../fixtures/storage-1.json';
import {planOf} from '../reminders/plans';
import {disk} from './disk';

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

beforeEach(disk.format);

describe('a wipe', () => {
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

describe('a damaged record', () => {
  function startWithCalendar(text: string) {
    coldStart().stores.profile.actions.setName('Assunta');
    storedRecords().set('calendar', text);
    return coldStart().stores;
  }

  test.each([
    ['cut short', '{"version":1,"data":{"entr'],
    ['of the wrong shape', '{"version":1,"data":{"entries":7}}'],
    [
      'from a later release',
      JSON.stringify({...release1.calendar, version: 2}),
    ],
  ])('%s is set aside once, and harms no other', (_, text) => {
    const {calendar, profile} = startWithCalendar(text);
    expect(calendar.isUnreadable()).toBe(true);
    expect(calendar.getState().entries).toEqual([]);
    expect(profile.getState().displayName).toBe('Assunta');
    expect(storedRecords().get('calendar')).toBe(text);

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

  test('is not overwritten if there is no room to set it aside', () => {
    const text = 'x'.repeat(500);
    const {calendar} = startWithCalendar(text);
    disk.capacity = disk.used();
    expect(calendar.actions.savePlan(planOf({}, '19:30'))).toBe(false);
    expect(storedRecords().get('calendar')).toBe(text);
  });
});

describe('a full disk', () => {
  test('gives up the caches to store a record', () => {
    const {files, stores} = coldStart();
    files.caches.set('feed', 'x'.repeat(500));
    disk.capacity = disk.used();
    expect(stores.profile.actions.setName('Assunta')).toBe(true);
    expect(files.caches.get('feed')).toBeUndefined();
    expect(storedName()).toBe('Assunta');
  });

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
describe('the records of release 1', () => {
  test.each(Object.keys(release1))('%s opens whole', key => {
    coldStart();
    for (const [name, record] of Object.entries(release1)) {
      storedRecords().set(name, JSON.stringify(record));
    }
    const store = coldStart().stores[key === 'prompts' ? 'history' : key];
    expect(store.isUnreadable()).toBe(false);
    expect(store.getState()).toEqual(release1[key].data);
  });
});
