import {createMMKV, deleteMMKV, existsMMKV, type MMKV} from 'react-native-mmkv';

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

/** Far more deletions than one install will see. */
const MAX_GENERATIONS = 100;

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

/** MMKV cannot list its files, so each id is tried. */
function generationsOnDisk(): number[] {
  return Array.from({length: MAX_GENERATIONS}, (_, n) => n).filter(n =>
    existsMMKV(`records-${n}`),
  );
}

/** For a lost index. A deletion clears what it leaves behind, so only the live file has keys. */
function findGeneration(): number {
  const found = generationsOnDisk();
  const isLive = (n: number): boolean =>
    openFile(`records-${n}`).getAllKeys().length > 0;
  return found.find(isLive) ?? Math.max(-1, ...found) + 1;
}

/**
 * Clearing an MMKV file leaves its text on disk, and deleting one that this
 * process has opened can crash it. So a deletion clears the files and moves on
 * to the next generation, and the old files are deleted here, at a cold start.
 */
export function createStorage(): Storage {
  const index = openFile('index');
  const indexed = index.getNumber('generation');
  for (let old = 0; old < (indexed ?? 0); old++) {
    deleteMMKV(`records-${old}`);
    deleteMMKV(`caches-${old}`);
  }
  let generation = indexed ?? findGeneration();
  if (indexed === undefined) trySet(index, 'generation', generation);

  function open(): StorageFiles {
    let isDeleted = false;
    function keyValueStore(name: string): KeyValueStore {
      const file = openFile(`${name}-${generation}`);
      return {
        get: key => file.getString(key),
        set: (key, value) => !isDeleted && trySet(file, key, value),
      };
    }
    return {
      records: keyValueStore('records'),
      caches: keyValueStore('caches'),
      isDeleted: () => isDeleted,
      deleteAll() {
        isDeleted = true;
        const all = [generation, ...generationsOnDisk()];
        for (const n of all) {
          openFile(`records-${n}`).clearAll();
          openFile(`caches-${n}`).clearAll();
        }
        const next = Math.max(...all) + 1;
        if (trySet(index, 'generation', next)) generation = next;
      },
    };
  }

  return {open};
}
