type Value = string | number;
type DiskFile = {values: Map<string, Value>; text: string};

const sizeOf = (values: Iterable<Value>) => [...values].join('').length;

/**
 * A stand-in for MMKV with its two hazards: a cleared file keeps its old text,
 * and deleting a file that this process has opened is a crash.
 */
export const disk = {
  files: new Map<string, DiskFile>(),
  opened: new Set<string>(),
  capacity: Infinity,

  format() {
    disk.files.clear();
    disk.opened.clear();
    disk.capacity = Infinity;
  },
  endProcess: () => disk.opened.clear(),
  used: (): number =>
    sizeOf([...disk.files.values()].flatMap(file => [...file.values.values()])),
  rawText: (): string => [...disk.files.values()].map(file => file.text).join(),
};

export function createMMKV({id}: {id: string}) {
  const file = disk.files.get(id) ?? {
    values: new Map<string, Value>(),
    text: '',
  };
  disk.files.set(id, file);
  disk.opened.add(id);
  return {
    getString: (key: string) => file.values.get(key),
    getNumber: (key: string) => file.values.get(key),
    getAllKeys: () => [...file.values.keys()],
    clearAll: () => file.values.clear(),
    set(key: string, value: Value) {
      const growth = sizeOf([value]) - sizeOf([file.values.get(key) ?? '']);
      if (disk.used() + growth > disk.capacity) throw new Error('Disk full');
      file.values.set(key, value);
      file.text += value;
    },
  };
}

export const existsMMKV = (id: string) => disk.files.has(id);

export function deleteMMKV(id: string) {
  if (disk.opened.has(id)) throw new Error(`${id} was deleted while open`);
  return disk.files.delete(id);
}
