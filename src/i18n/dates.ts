import type {IntlShape} from 'react-intl';

import {hasTimeOfDay, ROME, romeDate} from '../lib/rome';
import {timeOf} from '../lib/time';

// The feed's dates are shown in Rome's time, wherever the phone is.

export function feedDate(intl: IntlShape, iso: string): string {
  return intl.formatDate(iso, {
    day: 'numeric',
    month: 'long',
    year: 'numeric',
    timeZone: ROME,
  });
}

function feedTime(intl: IntlShape, iso: string): string | undefined {
  return hasTimeOfDay(Date.parse(iso))
    ? intl.formatTime(iso, {
        hour: '2-digit',
        minute: '2-digit',
        hourCycle: 'h23',
        timeZone: ROME,
      })
    : undefined;
}

/** "25 January 2027, 18:30", or the date alone if the feed gave no time. */
export function feedMoment(intl: IntlShape, iso: string): string {
  return [feedDate(intl, iso), feedTime(intl, iso)].filter(Boolean).join(', ');
}

export function feedRange(
  intl: IntlShape,
  start: string,
  end?: string,
): string {
  const isOneDay =
    end && romeDate(Date.parse(start)) === romeDate(Date.parse(end));
  const until = end && (isOneDay ? feedTime(intl, end) : feedMoment(intl, end));
  return [feedMoment(intl, start), until].filter(Boolean).join(' – ');
}

/** When something happened on this phone, by its own clock. */
export function phoneMoment(intl: IntlShape, instant: number): string {
  const day = intl.formatDate(instant, {day: 'numeric', month: 'long'});
  return `${day}, ${timeOf(new Date(instant))}`;
}
