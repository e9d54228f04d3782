/** 1 is Monday. */
export const WEEKDAYS = [1, 2, 3, 4, 5, 6, 7] as const;
export type Weekday = (typeof WEEKDAYS)[number];

/** In the order in which a reminder lists them. */
export const WASTE_TYPES = [
  'organic',
  'paper',
  'plastic_metal',
  'glass',
  'residual',
  'other',
] as const;
export type WasteType = (typeof WASTE_TYPES)[number];

export type WasteKind = {wasteType: WasteType; customLabel?: string};

/** `weekday` is the day of the collection, not of the reminder. */
export type WasteEntry = WasteKind & {id: string; weekday: Weekday};

/** What the resident edits on the Waste screen. `time` is "HH:MM". */
export type WastePlan = {entries: WasteEntry[]; enabled: boolean; time: string};

export type WasteCalendar = WastePlan & {notificationIds: string[]};
