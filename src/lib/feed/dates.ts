import {romeInstants} from '../rome';
import {DAY, HOUR, MINUTE} from '../time';

/** Which end of the day a date with no time stands for. */
export type DayEdge = 'start' | 'end';
export type DateReading = {iso: string} | {problem: string};

const MONTHS = [
  /^(gen(naio)?|jan(uary)?)$/,
  /^feb(braio|ruary)?$/,
  /^mar(zo|ch)?$/,
  /^apr(ile?)?$/,
  /^(mag(gio)?|may)$/,
  /^(giu(gno)?|june?)$/,
  /^(lug(lio)?|july?)$/,
  /^(ago(sto)?|aug(ust)?)$/,
  /^(set(tembre)?|sep(t|tember)?)$/,
  /^(ott(obre)?|oct(ober)?)$/,
  /^nov(embre|ember)?$/,
  /^(dic(embre)?|dec(ember)?)$/,
];
const DATE =
  /^(\d{1,4}|[a-z]{3,9})[-/. ]+(\d{1,2}|[a-z]{3,9})[-/., ]+(\d{1,4})(?!\d)(.*)$/;
const TIME =
  /^(?:t|,? (?:ore )?)(\d\d?)[:.](\d\d)(?:[:.](\d\d)(?:[.,](\d+))?)? ?([ap]m)? ?(z|utc|[+-](?:0\d|1[0-4])(?::?[0-5]\d)?)?$/;
/** "10:00-12:00" is a start and an end, not a time twelve hours behind UTC. */
const TIME_RANGE = /^(?:t|,? (?:ore )?)\d\d?[:.]\d\d ?-/;
const UNREADABLE = {
  problem: 'is not a date: write it like 2027-01-25 or 2027-01-25T18:30',
};

function monthNumber(part: string): number {
  return Number(part) || MONTHS.findIndex(name => name.test(part)) + 1;
}

/** Year, month and day, or nothing if day and month could be either way round. */
function order(a: string, b: string, c: string): number[] | undefined {
  if (/^\d{4}$/.test(a)) return [Number(a), monthNumber(b), Number(c)];
  const year = Number(c);
  if (Number.isNaN(Number(b)) || Number(a) > 12) {
    return [year, monthNumber(b), Number(a)];
  }
  if (Number.isNaN(Number(a)) || Number(b) > 12 || Number(a) === Number(b)) {
    return [year, monthNumber(a), Number(b)];
  }
  return undefined;
}

function inRome(wallClock: number): DateReading {
  const [instant, repeat] = romeInstants(wallClock);
  return instant === undefined || repeat !== undefined
    ? {problem: 'is ambiguous, as the clocks change then: add +01:00 or +02:00'}
    : {iso: new Date(instant).toISOString()};
}

function withTime(midnight: number, written: string): DateReading {
  const match = TIME.exec(written);
  if (!match || TIME_RANGE.test(written)) return UNREADABLE;
  const [, h, minute, second = '0', fraction = '', half, zone] = match;
  const hour = half ? (Number(h) % 12) + (half === 'pm' ? 12 : 0) : Number(h);
  const sinceMidnight =
    hour * HOUR +
    Number(minute) * MINUTE +
    Number(second) * 1000 +
    Number(fraction.padEnd(3, '0').slice(0, 3));
  if (
    sinceMidnight > DAY ||
    (half && Number(h) > 12) ||
    Number(minute) > 59 ||
    Number(second) > 59
  ) {
    return {problem: 'has a time that does not exist'};
  }
  if (!zone) return inRome(midnight + sinceMidnight);
  const digits = zone.replace(/\D/g, '');
  const offset =
    (Number(digits.slice(0, 2)) * HOUR + Number(digits.slice(2)) * MINUTE) *
    (zone.startsWith('-') ? -1 : 1);
  return {iso: new Date(midnight + sinceMidnight - offset).toISOString()};
}

/** A date as a maintainer may type it. A time with no offset is Rome's. */
export function readDate(written: string, edge: DayEdge): DateReading {
  const match = DATE.exec(written.toLowerCase().replace(/\s+/g, ' '));
  if (!match) return UNREADABLE;
  const [, a = '', b = '', c = '', time] = match;
  const parts = order(a, b, c);
  if (!parts) {
    return {
      problem:
        'is ambiguous, as day and month could be swapped: write it year first, like 2027-01-25',
    };
  }
  const [year = 0, month = 0, day = 0] = parts;
  if (!(year >= 1900 && year <= 2999)) {
    return {problem: 'needs a four-digit year between 1900 and 2999'};
  }
  const midnight = new Date(Date.UTC(year, month - 1, day));
  if (midnight.getUTCMonth() !== month - 1 || midnight.getUTCDate() !== day) {
    return {problem: 'is a day that does not exist'};
  }
  if (time) return withTime(midnight.getTime(), time);
  return inRome(midnight.getTime() + (edge === 'end' ? DAY - 1 : 0));
}
