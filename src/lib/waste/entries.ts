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

export function toggleEntry(
  entries: WasteEntry[],
  weekday: Weekday,
  kind: WasteKind,
): WasteEntry[] {
  const id = entryId(weekday, kind);
  return hasEntry(entries, weekday, kind)
    ? entries.filter(entry => entry.id !== id)
    : [...entries, {...kind, id, weekday}];
}

/** A day's entries in the order of the types, whatever order they were tapped in. */
export function entriesOn(
  entries: WasteEntry[],
  weekday: Weekday,
): WasteEntry[] {
  return WASTE_TYPES.flatMap(wasteType =>
    entries.filter(
      entry => entry.weekday === weekday && entry.wasteType === wasteType,
    ),
  );
}

/** Equal for two lists that hold the same entries in any order. */
export function entriesKey(entries: WasteEntry[]): string {
  return entries
    .map(entry => `${entry.id}\t${entry.customLabel ?? ''}`)
    .sort()
    .join('\n');
}

export function samePlan(a: WastePlan, b: WastePlan): boolean {
  return (
    a.enabled === b.enabled &&
    a.time === b.time &&
    entriesKey(a.entries) === entriesKey(b.entries)
  );
}
