import {openStores, type Stores} from '../../src/stores';
import {createStorage} from '../../src/services/storage';
import release1 from '../fixtures/storage-1.json';
import {disk} from './disk';

jest.mock('react-native-mmkv', () => jest.requireActual('./disk'));

function coldStart() {
  disk.endProcess();
  const storage = createStorage();
  const shelves = storage.open();
  return {storage, shelves, stores: openStores(shelves.records)};
}

const storedRecords = () => disk.files.get('records-0')!.values;
const storedName = () => coldStart().stores.profile.getState().displayName;

beforeEach(disk.format);

describe('a wipe', () => {
  test('empties records and caches at once', () => {
    const {storage, shelves, stores} = coldStart();
    stores.profile.save({displayName: 'Assunta'});
    shelves.caches.write('weather', 'Pozzuoli');
    shelves.wipe();
    for (const {records, caches} of [shelves, storage.open()]) {
      expect(records.read('profile')).toBeUndefined();
      expect(caches.read('weather')).toBeUndefined();
    }
  });

  test('deletes the old files at the next cold start, and not before', () => {
    const {storage, shelves, stores} = coldStart();
    stores.profile.save({displayName: 'Assunta'});
    shelves.caches.write('weather', 'Pozzuoli');
    shelves.wipe();
    const second = storage.open();
    openStores(second.records).profile.save({displayName: 'Gennaro'});
    second.wipe();
    openStores(storage.open().records).profile.save({displayName: 'Ciro'});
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
    const {shelves, stores} = coldStart();
    shelves.wipe();
    expect(shelves.isWiped()).toBe(true);
    expect(stores.profile.save({displayName: 'Assunta'})).toBe(false);
    expect(shelves.caches.write('weather', 'Pozzuoli')).toBe(false);
    expect(disk.rawText()).not.toMatch(/Assunta|Pozzuoli/);
  });
});

describe('a damaged record', () => {
  function startWithCalendar(text: string) {
    coldStart().stores.profile.save({displayName: 'Assunta'});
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
    expect(calendar.isDamaged()).toBe(true);
    expect(calendar.getState().entries).toEqual([]);
    expect(profile.getState().displayName).toBe('Assunta');
    expect(storedRecords().get('calendar')).toBe(text);

    expect(calendar.save({time: '19:00'})).toBe(true);
    expect(calendar.save({time: '19:30'})).toBe(true);
    expect(calendar.isDamaged()).toBe(false);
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
    expect(calendar.save({time: '19:30'})).toBe(false);
    expect(storedRecords().get('calendar')).toBe(text);
  });
});

describe('a full disk', () => {
  test('gives up the caches to store a record', () => {
    const {shelves, stores} = coldStart();
    shelves.caches.write('feed', 'x'.repeat(500));
    disk.capacity = disk.used();
    expect(stores.profile.save({displayName: 'Assunta'})).toBe(true);
    expect(shelves.caches.read('feed')).toBeUndefined();
    expect(storedName()).toBe('Assunta');
  });

  test('reports a failed write and keeps what was stored', () => {
    const {shelves, stores} = coldStart();
    stores.profile.save({displayName: 'Ciro'});
    disk.capacity = disk.used();
    expect(stores.profile.save({displayName: 'Assunta'})).toBe(false);
    expect(shelves.caches.write('feed', 'x')).toBe(false);
    expect(stores.profile.getState().displayName).toBe('Ciro');
    expect(storedName()).toBe('Ciro');
  });
});

// Residents hold this data. Never edit a released fixture: add the next one, and keep opening both.
describe('the records of release 1', () => {
  const keys = Object.keys(release1) as (keyof Stores &
    keyof typeof release1)[];

  test.each(keys)('%s opens whole', key => {
    coldStart();
    for (const [name, record] of Object.entries(release1)) {
      storedRecords().set(name, JSON.stringify(record));
    }
    const store = coldStart().stores[key];
    expect(store.isDamaged()).toBe(false);
    expect(store.getState()).toEqual(release1[key].data);
  });

  test('are every record, as this release writes it', () => {
    const {stores} = coldStart();
    expect(Object.keys(stores).sort()).toEqual([...keys].sort());
    for (const key of keys) stores[key].save(release1[key].data as never);
    expect(
      Object.fromEntries(
        [...storedRecords()].map(([key, text]) => [
          key,
          JSON.parse(String(text)),
        ]),
      ),
    ).toEqual(release1);
  });
});
