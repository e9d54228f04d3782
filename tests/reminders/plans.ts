import type {WastePlan, WasteType, Weekday} from '../../src/types/waste';

export const DAYS = ['mon', 'tue', 'wed', 'thu', 'fri', 'sat', 'sun'] as const;
export type Week = Partial<Record<(typeof DAYS)[number], WasteType[]>>;

export const CUSTOM_LABEL = 'Nappies';

export function planOf(week: Week, time = '20:00', enabled = true): WastePlan {
  const entries = DAYS.flatMap((day, index) =>
    (week[day] ?? []).map(wasteType => ({
      id: `${day}-${wasteType}`,
      weekday: (index + 1) as Weekday,
      wasteType,
      ...(wasteType === 'other' && {customLabel: CUSTOM_LABEL}),
    })),
  );
  return {entries, enabled, time};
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
