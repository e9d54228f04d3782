import {defineMessages, type IntlShape} from 'react-intl';

import type {ReminderRequest} from '../lib/waste/requests';
import {shiftWeekday} from '../lib/waste/week';
import {tomorrowLine, weekdayName} from './waste';

const m = defineMessages({
  renewalTitle: {
    id: 'renewal.title',
    defaultMessage: 'Open the app to keep your reminders',
  },
  renewalBody: {
    id: 'renewal.body',
    defaultMessage:
      'Some waste reminders will stop in a week. Tap here, and they will go on.',
  },
  testTitle: {id: 'testReminder.title', defaultMessage: 'Test reminder'},
  testBody: {
    id: 'testReminder.body',
    defaultMessage: 'Your waste reminders will arrive like this.',
  },
});

const phrases = defineMessages<{collectionOn: {weekday: string}}>({
  collectionOn: {
    id: 'waste.collectionOn',
    defaultMessage: '{weekday} collection',
  },
});

type Text = {title: string; body: string};

export function reminderText(
  intl: IntlShape,
  {weekday, entries}: ReminderRequest,
): Text {
  const {formatMessage: t} = intl;
  if (!entries) return {title: t(m.renewalTitle), body: t(m.renewalBody)};
  return {
    // It names the weekday, because a late "Tomorrow" can arrive after midnight.
    title: t(phrases.collectionOn, {
      weekday: weekdayName(intl, shiftWeekday(weekday, 1)),
    }),
    body: tomorrowLine(intl, entries),
  };
}

export function testReminderText({formatMessage: t}: IntlShape): Text {
  return {title: t(m.testTitle), body: t(m.testBody)};
}
