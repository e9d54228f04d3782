import {createStore, type StoreApi} from 'zustand';

import type {KeyValueStore} from '../services/storage';
import {readRecord, writeRecord, type RecordFormat} from './record';

export type SaveFailure = 'diskFull' | 'unreadable';

/** Each write says whether it was stored. They differ in what happens if it was not. */
type Access<Data> = {
  get: () => Data;
  /** Nothing changes, and the resident is told. */
  save: (change: Partial<Data>) => boolean;
  /** Like `save`, but an unreadable record is copied aside and replaced. */
  replace: (change: Partial<Data>) => boolean;
  /** The change lasts until the app closes, and the resident is not told. */
  note: (change: Partial<Data>) => boolean;
};

export type RecordStore<Data, Actions> = Omit<StoreApi<Data>, 'setState'> & {
  actions: Actions;
  isUnreadable: () => boolean;
  /** Gives up on an unreadable record. */
  startAfresh: () => boolean;
};

type Definition<Data, Actions> = RecordFormat<Data> & {
  initial: NoInfer<Data>;
  actions: (access: Access<Data>) => Actions;
};

/**
 * A zustand store for one stored record. A record that cannot be read gives
 * `initial` and stays where it is, for a release that can read it.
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

    const write = (change: Partial<Data>): boolean =>
      writeRecord(storage, format, {...store.getState(), ...change});

    function replace(change: Partial<Data>): boolean {
      const isSafe =
        unreadable === undefined ||
        storage.set(`${format.key}.damaged.${Date.now()}`, unreadable);
      if (!isSafe || !write(change)) {
        onFailure('diskFull');
        return false;
      }
      unreadable = undefined;
      setState(change);
      return true;
    }

    function save(change: Partial<Data>): boolean {
      if (unreadable === undefined) return replace(change);
      onFailure('unreadable');
      return false;
    }

    function note(change: Partial<Data>): boolean {
      const isWritten = unreadable === undefined && write(change);
      setState(change);
      return isWritten;
    }

    return {
      ...store,
      actions: actions({get: store.getState, save, replace, note}),
      isUnreadable: () => unreadable !== undefined,
      startAfresh: () => replace({}),
    };
  };
}
