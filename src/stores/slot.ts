import * as v from 'valibot';

import type {Shelf} from '../services/storage';

export type SlotFormat<Data> = {
  key: string;
  version: number;
  schema: v.GenericSchema<unknown, Data>;
};

/** `data` is missing if nothing was stored, or if what was stored is `damagedText`. */
export function readSlot<Data>(
  shelf: Shelf,
  {key, version, schema}: SlotFormat<Data>,
): {data?: Data; damagedText?: string} {
  const text = shelf.read(key);
  if (text === undefined) return {};
  try {
    const envelope = v.object({version: v.literal(version), data: schema});
    return {data: v.parse(envelope, JSON.parse(text)).data as Data};
  } catch {
    return {damagedText: text};
  }
}

export function writeSlot<Data>(
  shelf: Shelf,
  {key, version}: SlotFormat<Data>,
  data: Data,
): boolean {
  return shelf.write(key, JSON.stringify({version, data}));
}
