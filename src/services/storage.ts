import {createMMKV, deleteMMKV, type MMKV} from 'react-native-mmkv';

export type Shelf = {
  read: (key: string) => string | undefined;
  /** False if the value was not stored. */
  write: (key: string, value: string) => boolean;
};

/** The storage as it stands between two wipes. Once wiped it refuses every write. */
export type Shelves = {
  records: Shelf;
  caches: Shelf;
  isWiped: () => boolean;
  wipe: () => void;
};

export type Storage = {open: () => Shelves};

function openFile(id: string): MMKV {
  return createMMKV({id, recoveryStrategy: 'recover-on-error'});
}

function trySet(file: MMKV, key: string, value: string | number): boolean {
  try {
    file.set(key, value);
    return true;
  } catch {
    return false;
  }
}

/**
 * Clearing an MMKV file leaves its text on disk, and deleting one that this
 * process has opened can crash it. So a wipe clears the files and moves on to
 * the next generation, and the old files are deleted here, at a cold start.
 */
export function createStorage(): Storage {
  const index = openFile('index');
  const currentGeneration = (): number => index.getNumber('generation') ?? 0;
  for (let old = 0; old < currentGeneration(); old++) {
    deleteMMKV(`records-${old}`);
    deleteMMKV(`caches-${old}`);
  }

  function open(): Shelves {
    const generation = currentGeneration();
    const records = openFile(`records-${generation}`);
    const caches = openFile(`caches-${generation}`);
    let wiped = false;

    function writeRecord(key: string, value: string): boolean {
      if (trySet(records, key, value)) return true;
      // Out of room: the caches can be fetched again, the resident's records cannot.
      caches.clearAll();
      return trySet(records, key, value);
    }

    return {
      records: {
        read: key => records.getString(key),
        write: (key, value) => !wiped && writeRecord(key, value),
      },
      caches: {
        read: key => caches.getString(key),
        write: (key, value) => !wiped && trySet(caches, key, value),
      },
      isWiped: () => wiped,
      wipe() {
        wiped = true;
        records.clearAll();
        caches.clearAll();
        trySet(index, 'generation', generation + 1);
      },
    };
  }

  return {open};
}
