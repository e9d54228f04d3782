import {defineMessages, type IntlShape} from 'react-intl';

import {hasTimeOfDay, ROME, romeDate} from '../lib/rome';
import {timeOf} from '../lib/time';

const phrases = defineMessages<{until: {date: string; time: string}}>({
  until: {id: 'dates.until', defaultMessage: '{date}, until {time}'},
});

// The feed's dates are shown in Rome's time, wherever the phone is.

export function feedDate(intl: IntlShape, when: string | number): string {
  return intl.formatDate(when, {
    day: 'numeric',
    month: 'long',
    year: 'numeric',
    timeZone: ROME,
  });
}

/** An instant on its day, and its time unless the feed gave only a date. */
type Moment = {day: number; time?: string};

function startOf(intl: IntlShape, instant: number): Moment {
  if (!hasTimeOfDay(instant)) return {day: instant};
  const time = intl.formatTime(instant, {
    hour: '2-digit',
    minute: '2-digit',
    hourCycle: 'h23',
    timeZone: ROME,
  });
  return {day: instant, time};
}

/** What ends at midnight ends at 24:00 of the day before. */
function endOf(intl: IntlShape, instant: number): Moment {
  return romeDate(instant - 1) === romeDate(instant)
    ? startOf(intl, instant)
    : {day: instant - 1, time: '24:00'};
}

function inWords(intl: IntlShape, {day, time}: Moment): string {
  return [feedDate(intl, day), time].filter(Boolean).join(', ');
}

/** "25 January 2027, 18:30", or the date alone if the feed gave no time. */
export function feedEnd(intl: IntlShape, iso: string): string {
  return inWords(intl, endOf(intl, Date.parse(iso)));
}

export function feedRange(
  intl: IntlShape,
  startsAt: string,
  endsAt = startsAt,
): string {
  const start = startOf(intl, Date.parse(startsAt));
  const from = inWords(intl, start);
  if (endsAt === startsAt) return from;
  const end = endOf(intl, Date.parse(endsAt));
  if (romeDate(start.day) !== romeDate(end.day)) {
    return `${from} – ${inWords(intl, end)}`;
  }
  if (!end.time) return from;
  return start.time
    ? `${from} – ${end.time}`
    : intl.formatMessage(phrases.until, {date: from, time: end.time});
}

/** When something happened on this phone, by its own clock. */
export function phoneMoment(intl: IntlShape, instant: number): string {
  const day = intl.formatDate(instant, {day: 'numeric', month: 'long'});
  return `${day}, ${timeOf(new Date(instant))}`;
}
