import * as v from 'valibot';

import type {KeyValueStore} from '../services/storage';

export type RecordFormat<Data> = {
  key: string;
  schema: v.GenericSchema<unknown, Data>;
  /** The first turns version 1 into version 2, and so on. Only ever add to it. */
  migrations?: ((older: object) => object)[];
};

const envelope = v.object({version: v.number(), data: v.looseObject({})});

/** `data` is missing if nothing was stored, or if what was stored is `unreadable`. */
export function readRecord<Data>(
  storage: KeyValueStore,
  {key, schema, migrations = []}: RecordFormat<Data>,
): {data?: Data; unreadable?: string} {
  const text = storage.get(key);
  if (text === undefined) return {};
  try {
    const {version, data} = v.parse(envelope, JSON.parse(text));
    if (version < 1 || version > migrations.length + 1) {
      return {unreadable: text};
    }
    const migrated = migrations
      .slice(version - 1)
      .reduce<object>((older, migrate) => migrate(older), data);
    return {data: v.parse(schema, migrated)};
  } catch {
    return {unreadable: text};
  }
}

export function writeRecord<Data>(
  storage: KeyValueStore,
  {key, migrations = []}: RecordFormat<Data>,
  data: Data,
): boolean {
  const version = migrations.length + 1;
  return storage.set(key, JSON.stringify({version, data}));
}
