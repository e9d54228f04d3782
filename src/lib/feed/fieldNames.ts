export type Fields = Record<string, unknown>;

export function isObject(value: unknown): value is Fields {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

/** The same for "startsAt", "StartsAt" and "starts_at". */
export function plainName(name: string): string {
  return name.toLowerCase().replace(/[\s_-]/g, '');
}

/** The one of `names` that `key` is a spelling of. */
export function fieldName(key: string, names: string[]): string | undefined {
  return names.includes(key)
    ? key
    : names.find(name => plainName(name) === plainName(key));
}

/** The fields of `raw` under their proper names. An exact spelling wins over any other. */
export function knownFields(raw: Fields, names: string[]): Fields {
  const fields: Fields = {};
  for (const key of Object.keys(raw)) {
    const name = fieldName(key, names);
    if (name && (name === key || !(name in raw))) fields[name] = raw[key];
  }
  return fields;
}
