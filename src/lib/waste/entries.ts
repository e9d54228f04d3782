import {
  WASTE_TYPES,
  type WasteEntry,
  type WasteKind,
  type WastePlan,
  type Weekday,
} from '../../types/waste';

/** Equal ids are what makes two entries duplicates, so a label's case is left out. */
export function entryId(weekday: Weekday, kind: WasteKind): string {
  const label = kind.customLabel ? `:${kind.customLabel.toLowerCase()}` : '';
  return `${weekday}:${kind.wasteType}${label}`;
}

export function hasEntry(
  entries: WasteEntry[],
  weekday: Weekday,
  kind: WasteKind,
): boolean {
  const id = entryId(weekday, kind);
  return entries.some(entry => entry.id === id);
}

export function newEntry(weekday: Weekday, kind: WasteKind): WasteEntry {
  return {...kind, id: entryId(weekday, kind), weekday};
}

export function toggleEntry(
  entries: WasteEntry[],
  entry: WasteEntry,
): WasteEntry[] {
  const others = entries.filter(({id}) => id !== entry.id);
  return others.length < entries.length ? others : [...entries, entry];
}

/** A day's entries in the order of the types, whatever order they were tapped in. */
export function entriesOn(
  entries: WasteEntry[],
  weekday: Weekday,
): WasteEntry[] {
  const ofDay = entries.filter(entry => entry.weekday === weekday);
  return WASTE_TYPES.flatMap(type =>
    ofDay.filter(entry => entry.wasteType === type),
  );
}

/** Equal for two lists that hold the same entries in any order. */
export function entriesKey(entries: WasteEntry[]): string {
  return entries
    .map(({id, customLabel, rhythm}) =>
      JSON.stringify([id, customLabel, rhythm]),
    )
    .sort()
    .join('\n');
}

export function samePlan(a: WastePlan, b: WastePlan): boolean {
  return (
    a.enabled === b.enabled &&
    a.leaflet === b.leaflet &&
    a.time === b.time &&
    entriesKey(a.entries) === entriesKey(b.entries)
  );
}
