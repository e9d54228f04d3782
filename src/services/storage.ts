import {createMMKV, deleteMMKV, type MMKV} from 'react-native-mmkv';

export type KeyValueStore = {
  get: (key: string) => string | undefined;
  /** False if the value was not stored. */
  set: (key: string, value: string) => boolean;
};

/** The storage as it stands between two deletions. Once deleted it refuses every write. */
export type StorageFiles = {
  records: KeyValueStore;
  caches: KeyValueStore;
  isDeleted: () => boolean;
  deleteAll: () => void;
};

export type Storage = {open: () => StorageFiles};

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
 * process has opened can crash it. So a deletion clears the files and moves on
 * to the next generation, and the old files are deleted here, at a cold start.
 */
export function createStorage(): Storage {
  const index = openFile('index');
  const currentGeneration = (): number => index.getNumber('generation') ?? 0;
  for (let old = 0; old < currentGeneration(); old++) {
    deleteMMKV(`records-${old}`);
    deleteMMKV(`caches-${old}`);
  }

  function open(): StorageFiles {
    const generation = currentGeneration();
    const records = openFile(`records-${generation}`);
    const caches = openFile(`caches-${generation}`);
    let isDeleted = false;

    function writeRecord(key: string, value: string): boolean {
      if (trySet(records, key, value)) return true;
      caches.clearAll();
      return trySet(records, key, value);
    }

    return {
      records: {
        get: key => records.getString(key),
        set: (key, value) => !isDeleted && writeRecord(key, value),
      },
      caches: {
        get: key => caches.getString(key),
        set: (key, value) => !isDeleted && trySet(caches, key, value),
      },
      isDeleted: () => isDeleted,
      deleteAll() {
        isDeleted = true;
        records.clearAll();
        caches.clearAll();
        trySet(index, 'generation', generation + 1);
      },
    };
  }

  return {open};
}
