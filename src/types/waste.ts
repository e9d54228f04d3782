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

export const WEEKS_OF_MONTH = [1, 2, 3, 4, 5] as const;

const rhythmSchema = v.variant('type', [
  v.object({
    type: v.literal('fortnightly'),
    /** Any one collection's date. Odd and even week numbers break in a year of 53 weeks. */
    anchor: v.pipe(v.string(), v.isoDate()),
  }),
  v.object({
    type: v.literal('monthly'),
    /** Counted on the day that the leaflet prints. */
    weeks: v.pipe(v.array(v.picklist(WEEKS_OF_MONTH)), v.nonEmpty()),
  }),
]);
export type Rhythm = v.InferOutput<typeof rhythmSchema>;

const entrySchema = v.pipe(
  v.object({
    id: v.string(),
    /** The day of the collection, not of the reminder. */
    weekday: v.picklist(WEEKDAYS),
    wasteType: v.picklist(WASTE_TYPES),
    customLabel: v.optional(v.string()),
    /** Missing for every week. */
    rhythm: v.optional(rhythmSchema),
  }),
  v.check(
    ({wasteType, customLabel}) => (wasteType === 'other') === !!customLabel,
  ),
);
export type WasteEntry = v.InferOutput<typeof entrySchema>;
export type WasteKind = Pick<WasteEntry, 'wasteType' | 'customLabel'>;

/** What the resident edits. */
export const planSchema = v.object({
  /** In the order in which they were ticked. */
  entries: v.array(entrySchema),
  /** What the days on the resident's leaflet mean. Until they say, collection days. */
  leaflet: v.picklist(['unknown', 'collectionDays', 'evenings']),
  enabled: v.boolean(),
  time: v.pipe(v.string(), v.regex(TIME_OF_DAY)),
});
export type WastePlan = v.InferOutput<typeof planSchema>;
export type Leaflet = WastePlan['leaflet'];
export type PlanChange = (plan: WastePlan) => Partial<WastePlan>;
