import {withLeaflet} from '../../src/lib/waste/leaflet';
import type {Rhythm, WastePlan, WasteType} from '../../src/types/waste';

export const DAYS = ['mon', 'tue', 'wed', 'thu', 'fri', 'sat', 'sun'] as const;
type Bin = WasteType | [WasteType, Rhythm];
export type Week = Partial<Record<(typeof DAYS)[number], Bin[]>>;

export const CUSTOM_LABEL = 'Nappies';

export const fortnightly = (anchor: string) => ({type: 'fortnightly', anchor});
export const monthly = (...weeks: number[]) => ({type: 'monthly', weeks});

/** A week as its leaflet prints it. */
export function planOf(week: Week, time = '20:00', enabled = true): WastePlan {
  const entries = DAYS.flatMap((day, index) =>
    (week[day] ?? []).map(bin => {
      const [wasteType, rhythm] = Array.isArray(bin) ? bin : [bin];
      const isOther = wasteType === 'other';
      return {
        id: `${index + 1}:${wasteType}${isOther ? ':nappies' : ''}`,
        weekday: index + 1,
        wasteType,
        ...(isOther && {customLabel: CUSTOM_LABEL}),
        ...(rhythm && {rhythm}),
      };
    }),
  );
  return {entries, enabled, time, leaflet: 'unknown'};
}

/** What the app stores for a week that was copied as printed, once the question is answered. */
export function asStored(printed: WastePlan): WastePlan {
  return {
    ...printed,
    ...withLeaflet({...printed, leaflet: 'unknown'}, printed.leaflet),
  };
}

export const SIX_DAYS: Week = {
  mon: ['organic'],
  tue: ['paper'],
  wed: ['plastic_metal'],
  thu: ['glass'],
  fri: ['residual'],
  sat: ['other'],
};

export const SEVEN_DAYS: Week = {...SIX_DAYS, sun: ['organic', 'glass']};
