import {createStore, type StoreApi} from 'zustand';

import type {KeyValueStore} from '../services/storage';
import {readRecord, writeRecord, type RecordFormat} from './record';

export type SaveFailure = 'diskFull';

/** Each write says whether it was stored. They differ in what happens if it was not. */
type Access<Data> = {
  get: () => Data;
  /** Nothing changes, and the resident is told. */
  save: (change: Partial<Data>) => boolean;
  /** The change lasts until the app closes, and the resident is not told. */
  note: (change: Partial<Data>) => boolean;
};

export type RecordStore<Data, Actions> = Omit<StoreApi<Data>, 'setState'> & {
  actions: Actions;
  isUnreadable: () => boolean;
};

type Definition<Data, Actions> = RecordFormat<Data> & {
  initial: NoInfer<Data>;
  actions: (access: Access<Data>) => Actions;
};

/**
 * A zustand store for one stored record. A record that cannot be read gives
 * `initial`, and is copied aside before anything is written in its place.
 */
export function defineStore<Data extends object, Actions>({
  initial,
  actions,
  ...format
}: Definition<Data, Actions>): (
  storage: KeyValueStore,
  onFailure: (failure: SaveFailure) => void,
) => RecordStore<Data, Actions> {
  return (storage, onFailure) => {
    let {data = initial, unreadable} = readRecord(storage, format);
    const {setState, ...store} = createStore<Data>(() => data);

    function write(change: Partial<Data>): boolean {
      const isWritten =
        (unreadable === undefined ||
          storage.set(`${format.key}.damaged.${Date.now()}`, unreadable)) &&
        writeRecord(storage, format, {...store.getState(), ...change});
      if (isWritten) unreadable = undefined;
      return isWritten;
    }

    function save(change: Partial<Data>): boolean {
      const isWritten = write(change);
      if (isWritten) setState(change);
      else onFailure('diskFull');
      return isWritten;
    }

    function note(change: Partial<Data>): boolean {
      const isWritten = write(change);
      setState(change);
      return isWritten;
    }

    return {
      ...store,
      actions: actions({get: store.getState, save, note}),
      isUnreadable: () => unreadable !== undefined,
    };
  };
}
