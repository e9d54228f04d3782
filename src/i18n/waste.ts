import {defineMessages, type IntlShape} from 'react-intl';

import {capitalise} from '../lib/text';
import type {Collection} from '../lib/waste/collections';
import type {WasteKind, Weekday} from '../types/waste';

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
  saved: {id: 'waste.saved', defaultMessage: 'Calendar saved'},
  unsaved: {id: 'waste.unsaved', defaultMessage: 'Unsaved changes'},
  help: {id: 'waste.help', defaultMessage: 'Reminder late or missing?'},
});

const phrases = defineMessages<{collectionOn: {weekday: string}}>({
  collectionOn: {
    id: 'waste.collectionOn',
    defaultMessage: '{weekday} collection',
  },
});

/** As it is written inside a sentence, which in Italian is lower case. */
export function weekdayName(intl: IntlShape, weekday: Weekday): string {
  return intl.formatMessage(weekdays[weekday]);
}

export function wasteName(intl: IntlShape, kind: WasteKind): string {
  return kind.customLabel ?? intl.formatMessage(types[kind.wasteType]);
}

/** "Tuesday: Paper, Glass" */
export function wasteLine(
  intl: IntlShape,
  when: Weekday | 'today' | 'tomorrow',
  kinds: WasteKind[],
): string {
  const day =
    typeof when === 'number'
      ? capitalise(weekdayName(intl, when))
      : intl.formatMessage(wasteMessages[when]);
  return `${day}: ${kinds.map(kind => wasteName(intl, kind)).join(', ')}`;
}

/** Names the weekday, because a late "Tomorrow" can arrive after midnight. */
export function collectionTitle(intl: IntlShape, weekday: Weekday): string {
  return intl.formatMessage(phrases.collectionOn, {
    weekday: weekdayName(intl, weekday),
  });
}

export function reminderText(
  intl: IntlShape,
  {weekday, entries}: Collection,
): {title: string; body: string} {
  return {
    title: collectionTitle(intl, weekday),
    body: wasteLine(intl, 'tomorrow', entries),
  };
}
