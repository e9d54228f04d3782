import type {Weekday} from '../../types/waste';

export type HoursMessages = {
  weekday: (weekday: Weekday) => string;
  holidays: string;
  closed: string;
  always: string;
};

const DAYS = ['Mo', 'Tu', 'We', 'Th', 'Fr', 'Sa', 'Su'];
const WORD = new RegExp(`${DAYS.join('|')}|PH|off|closed`, 'g');
const CLOCK_RANGE = /\d\d?:\d\d-\d\d?:\d\d/g;

/** The common forms of OpenStreetMap's `opening_hours`, a rule a line; any other as written. */
export function describeHours(written: string, words: HoursMessages): string {
  if (written === '24/7') return words.always;
  if (/[^\s,;-]/.test(written.replace(WORD, '').replace(CLOCK_RANGE, ''))) {
    return written;
  }
  return written
    .replace(/-/g, '–')
    .replace(/,\s*/g, ', ')
    .replace(/\s*;\s*/g, '\n')
    .trim()
    .replace(WORD, word => {
      const day = DAYS.indexOf(word) + 1;
      if (day > 0) return words.weekday(day as Weekday);
      return word === 'PH' ? words.holidays : words.closed;
    });
}
