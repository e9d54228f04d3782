import {defineMessages, type IntlShape} from 'react-intl';

import {capitalise} from '../lib/text';
import {printedWeekday} from '../lib/waste/leaflet';
import {weekdayOf} from '../lib/waste/week';
import type {Leaflet, WasteKind, Weekday} from '../types/waste';

const weekdays = defineMessages({
  1: {id: 'weekday.1', defaultMessage: 'Monday'},
  2: {id: 'weekday.2', defaultMessage: 'Tuesday'},
  3: {id: 'weekday.3', defaultMessage: 'Wednesday'},
  4: {id: 'weekday.4', defaultMessage: 'Thursday'},
  5: {id: 'weekday.5', defaultMessage: 'Friday'},
  6: {id: 'weekday.6', defaultMessage: 'Saturday'},
  7: {id: 'weekday.7', defaultMessage: 'Sunday'},
});

const types = defineMessages({
  organic: {id: 'wasteType.organic', defaultMessage: 'Organic'},
  paper: {id: 'wasteType.paper', defaultMessage: 'Paper'},
  plastic_metal: {
    id: 'wasteType.plastic_metal',
    defaultMessage: 'Plastic/Metal',
  },
  glass: {id: 'wasteType.glass', defaultMessage: 'Glass'},
  residual: {id: 'wasteType.residual', defaultMessage: 'Residual'},
  other: {id: 'wasteType.other', defaultMessage: 'Other'},
});

export const wasteMessages = defineMessages({
  today: {id: 'waste.today', defaultMessage: 'Today'},
  tomorrow: {id: 'waste.tomorrow', defaultMessage: 'Tomorrow'},
  switchedOff: {
    id: 'waste.switchedOff',
    defaultMessage: 'You have switched reminders off.',
  },
  rhythms: {id: 'waste.rhythms', defaultMessage: 'Not every week?'},
  unsaved: {id: 'waste.unsaved', defaultMessage: 'Unsaved changes'},
  help: {id: 'waste.help', defaultMessage: 'Reminder late or missing?'},
});

const phrases = defineMessages<{evening: {day: string}}>({
  evening: {id: 'waste.evening', defaultMessage: '{day} evening'},
});

/** As it is written inside a sentence, which in Italian is lower case. */
export function weekdayName(intl: IntlShape, weekday: Weekday): string {
  return intl.formatMessage(weekdays[weekday]);
}

export function wasteName(intl: IntlShape, kind: WasteKind): string {
  return kind.customLabel ?? intl.formatMessage(types[kind.wasteType]);
}

/** "15 January", kept on one line. */
export function dayAndMonth(intl: IntlShape, date: Date): string {
  return intl
    .formatDate(date, {day: 'numeric', month: 'long'})
    .replace(' ', '\u00A0');
}

/** "Friday 15 January" */
export function dateName(intl: IntlShape, date: Date): string {
  return `${weekdayName(intl, weekdayOf(date))} ${dayAndMonth(intl, date)}`;
}

/** "Monday evening" */
export function eveningName(intl: IntlShape, weekday: Weekday): string {
  return intl.formatMessage(phrases.evening, {day: weekdayName(intl, weekday)});
}

/** A collection day as the resident's leaflet heads it: "Tuesday", or "Monday evening". */
export function rowName(
  intl: IntlShape,
  weekday: Weekday,
  leaflet: Leaflet,
): string {
  const name = leaflet === 'evenings' ? eveningName : weekdayName;
  return capitalise(name(intl, printedWeekday(weekday, leaflet)));
}

/** "Tuesday: Paper, Glass" */
export function wasteLine(
  intl: IntlShape,
  when: string,
  kinds: WasteKind[],
): string {
  return `${capitalise(when)}: ${kinds.map(kind => wasteName(intl, kind)).join(', ')}`;
}

/** The spec's line: "Tomorrow: Paper, Glass". */
export function tomorrowLine(intl: IntlShape, kinds: WasteKind[]): string {
  return wasteLine(intl, intl.formatMessage(wasteMessages.tomorrow), kinds);
}
