import {createStore, type StoreApi} from 'zustand';

import type {Shelf} from '../services/storage';
import {readSlot, writeSlot, type SlotFormat} from './slot';

export type RecordStore<Data> = Omit<StoreApi<Data>, 'setState'> & {
  /** Changes the state only if the change was stored, and says whether it was. */
  save: (change: Partial<Data>) => boolean;
  /** Changes the state even if it cannot be stored. */
  hold: (change: Partial<Data>) => void;
  /** True while what is stored cannot be read. */
  isDamaged: () => boolean;
};

/**
 * A zustand store kept on a shelf. A record that cannot be read gives
 * `initial`, and is copied aside before anything is written in its place.
 */
export function openRecordStore<Data extends object>(
  shelf: Shelf,
  format: SlotFormat<Data>,
  initial: Data,
): RecordStore<Data> {
  const stored = readSlot(shelf, format);
  const {setState, ...store} = createStore<Data>(() => stored.data ?? initial);
  let {damagedText} = stored;

  function write(change: Partial<Data>): boolean {
    const isSafe =
      damagedText === undefined ||
      shelf.write(`${format.key}.damaged.${Date.now()}`, damagedText);
    const isWritten =
      isSafe && writeSlot(shelf, format, {...store.getState(), ...change});
    if (isWritten) damagedText = undefined;
    return isWritten;
  }

  return {
    ...store,
    save(change) {
      const isWritten = write(change);
      if (isWritten) setState(change);
      return isWritten;
    },
    hold(change) {
      write(change);
      setState(change);
    },
    isDamaged: () => damagedText !== undefined,
  };
}
