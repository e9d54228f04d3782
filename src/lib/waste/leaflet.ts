import {addDays} from 'date-fns/addDays';

import {
  WEEKDAYS,
  type Leaflet,
  type WastePlan,
  type Weekday,
} from '../../types/waste';
import {isoDate, noonOf} from '../time';
import {entryId} from './entries';
import {shiftWeekday} from './week';

/** How many days after the one that the leaflet prints the bin is collected. */
function delayOf(leaflet: Leaflet): number {
  return leaflet === 'evenings' ? 1 : 0;
}

export function printedWeekday(collection: Weekday, leaflet: Leaflet): Weekday {
  return shiftWeekday(collection, -delayOf(leaflet));
}

export function printedDate(collection: Date, leaflet: Leaflet): Date {
  return addDays(collection, -delayOf(leaflet));
}

/** The collection days of the leaflet's rows, from its Monday to its Sunday. */
export function rowsOf(leaflet: Leaflet): Weekday[] {
  return WEEKDAYS.map(printed => shiftWeekday(printed, delayOf(leaflet)));
}

/** The same printed week, read another way: the rows stay, and the collections move. */
export function withLeaflet(
  plan: WastePlan,
  leaflet: Leaflet,
): Pick<WastePlan, 'entries' | 'leaflet'> {
  const days = delayOf(leaflet) - delayOf(plan.leaflet);
  const entries = plan.entries.map(entry => {
    const weekday = shiftWeekday(entry.weekday, days);
    const moved = {...entry, id: entryId(weekday, entry), weekday};
    if (entry.rhythm?.type !== 'fortnightly') return moved;
    const anchor = isoDate(addDays(noonOf(entry.rhythm.anchor), days));
    return {...moved, rhythm: {...entry.rhythm, anchor}};
  });
  return {entries, leaflet};
}
