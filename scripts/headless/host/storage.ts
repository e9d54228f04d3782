import {setup} from './engine';
import {standIn} from './standIn';

const {files} = setup.state;

function createMMKV({id}: {id: string}): object {
  const file = (files[id] ??= {});
  const read = (key: string): unknown => file[key];
  const keys = (): string[] => Object.keys(file);
  const remove = (key: string): boolean => key in file && delete file[key];
  return standIn({
    id,
    get length() {
      return keys().length;
    },
    getString: read,
    getNumber: read,
    getBoolean: read,
    getAllKeys: keys,
    contains: (key: string) => key in file,
    set: (key: string, value: string | number | boolean) => (file[key] = value),
    remove,
    clearAll: () => keys().forEach(remove),
  });
}

/** Nitro, through which the app reaches only MMKV. */
export const NitroModulesProxy = {
  version: setup.nitroVersion,
  createHybridObject: () =>
    standIn({
      createMMKV,
      existsMMKV: (id: string) => id in files,
      deleteMMKV: (id: string) => id in files && delete files[id],
    }),
};
