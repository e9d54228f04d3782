import * as v from 'valibot';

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

/** "HH:MM" */
export const TIME_OF_DAY = /^([01]\d|2[0-3]):[0-5]\d$/;

const entrySchema = v.pipe(
  v.object({
    id: v.string(),
    /** The day of the collection, not of the reminder. */
    weekday: v.picklist(WEEKDAYS),
    wasteType: v.picklist(WASTE_TYPES),
    customLabel: v.optional(v.string()),
  }),
  v.check(
    ({wasteType, customLabel}) => (wasteType === 'other') === !!customLabel,
  ),
);
export type WasteEntry = v.InferOutput<typeof entrySchema>;
export type WasteKind = Pick<WasteEntry, 'wasteType' | 'customLabel'>;

/** What the resident edits. */
export const planSchema = v.object({
  entries: v.array(entrySchema),
  enabled: v.boolean(),
  time: v.pipe(v.string(), v.regex(TIME_OF_DAY)),
});
export type WastePlan = v.InferOutput<typeof planSchema>;
