import type {Weekday} from '../../types/waste';

export type HoursMessages = {
  weekday: (weekday: Weekday) => string;
  /** January is 1. */
  month: (month: number) => string;
  holidays: string;
  open: string;
  closed: string;
  always: string;
};

const DAYS = 'Mo Tu We Th Fr Sa Su'.split(' ');
const MONTHS = 'Jan Feb Mar Apr May Jun Jul Aug Sep Oct Nov Dec'.split(' ');
/** Among Italian words, these are Tuesday and the start of "Su appuntamento". */
const FALSE_FRIEND = /^(?:Mar|Su (?!off|closed|open)[a-z])/;
const MARKS = new Map([
  ['-', '–'],
  [',', ', '],
  [';', '\n'],
]);

/** A remark, a word, or a mark with the spaces around it. */
const PART = /"[^"]*"?|24\/7|[A-Za-zÀ-ÿ]+|\s*[-,;]\s*/g;

function translate(code: string, words: HoursMessages): string | undefined {
  if (DAYS.includes(code))
    return words.weekday((DAYS.indexOf(code) + 1) as Weekday);
  if (MONTHS.includes(code)) return words.month(MONTHS.indexOf(code) + 1);
  if (code === 'off' || code === 'closed') return words.closed;
  if (code === 'open') return words.open;
  if (code === 'PH') return words.holidays;
  return code === '24/7' ? words.always : undefined;
}

/**
 * OpenStreetMap's `opening_hours` in the resident's words, a rule a line. A
 * quoted remark, and any word that is not a known code, stays as written.
 */
export function describeHours(written: string, words: HoursMessages): string {
  const reword = (part: string): string | undefined =>
    part.startsWith('"')
      ? part
      : (MARKS.get(part.trim()) ?? translate(part, words));
  const hasProse = written.match(PART)?.some(part => !reword(part));
  return written
    .replace(PART, (part, at: number) => {
      const isItalian = hasProse && FALSE_FRIEND.test(written.slice(at));
      return isItalian ? part : (reword(part) ?? part);
    })
    .trim();
}
