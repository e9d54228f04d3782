import * as v from 'valibot';

import {isLoadable, isWebLink} from '../links';
import {normalisePhone} from '../phone';
import {readDate, type DayEdge} from './dates';

type Field<Value> = v.GenericSchema<unknown, Value>;

const MAX_LINE = 2000;
const MAX_BODY = 100_000;

function isBlank(value: unknown): boolean {
  return typeof value === 'string' && value.trim() === '';
}

class Refusal {
  constructor(readonly message: string) {}
}

/** A field that is read from trimmed text. One step, not a pipe of many: every record has a dozen. */
function fromText<Value>(
  read: (text: string) => Value | Refusal,
  limit = MAX_LINE,
): Field<Value> {
  function readAny(value: unknown): Value | Refusal {
    const given = typeof value === 'number' ? String(value) : value;
    if (typeof given !== 'string') return new Refusal('must be text');
    if (given.length > limit)
      return new Refusal(`is longer than ${limit} characters`);
    const text = given.trim();
    return text === '' ? new Refusal('is empty') : read(text);
  }
  return v.pipe(
    v.unknown(),
    v.rawTransform(({dataset, addIssue, NEVER}) => {
      const reading = readAny(dataset.value);
      if (!(reading instanceof Refusal)) return reading;
      addIssue({message: reading.message});
      return NEVER;
    }),
  );
}

export const line = fromText(text => text);

export const paragraphs = fromText(
  text => (text.includes('\r') ? text.replace(/\r\n?/g, '\n') : text),
  MAX_BODY,
);

const nothing = v.pipe(
  v.unknown(),
  v.transform(() => undefined),
);

/** Missing, null and blank all mean "none". */
export function optional<Value>(
  field: Field<Value>,
): v.OptionalSchema<Field<Value | undefined>, undefined> {
  return v.optional(
    v.lazy(value => (value === null || isBlank(value) ? nothing : field)),
  );
}

export function oneOf<const Option extends string>(
  options: readonly Option[],
): Field<Option> {
  return fromText(text => {
    const given = text.toLowerCase();
    return (
      options.find(option => option === given) ??
      new Refusal(`must be one of ${options.join(', ')}`)
    );
  });
}

export const yesOrNo: Field<boolean> = v.pipe(
  v.unknown(),
  v.transform(value =>
    typeof value === 'string' ? value.trim().toLowerCase() : value,
  ),
  v.custom(
    value => [true, false, 'true', 'false'].includes(value as string),
    'must be true or false',
  ),
  v.transform(value => value === true || value === 'true'),
);

/** A spreadsheet drops the code's leading zero. */
export const istatCode = fromText(text =>
  /^\d{5,6}$/.test(text)
    ? text.padStart(6, '0')
    : new Refusal('must be a six-digit ISTAT code'),
);

const blankTown = v.never('is blank: give a town’s id, or null for every town');

/** Only null means every town, so that a slip cannot send one town's alert to all. */
export const townOrAll: Field<string | null> = v.nullable(
  v.lazy(value => (isBlank(value) ? blankTown : istatCode)),
);

export const degrees = fromText(text =>
  /^[+-]?\d+([.,]\d+)?$/.test(text)
    ? Number(text.replace(',', '.'))
    : new Refusal('must be decimal degrees, like 40.8231'),
);

export const phone = fromText(
  text =>
    normalisePhone(text) ??
    new Refusal(
      'is ambiguous or incomplete: give one Italian number, with its leading 0 and no extension or second number',
    ),
);

export const webLink = fromText(text =>
  isWebLink(text)
    ? text
    : new Refusal('must be an http:// or https:// address with no spaces'),
);

export const imageLink = fromText(text =>
  isLoadable(text)
    ? text
    : new Refusal('must be an https:// address with no spaces'),
);

export function moment(edge: DayEdge): Field<string> {
  return fromText(text => {
    const reading = readDate(text, edge);
    return 'iso' in reading ? reading.iso : new Refusal(reading.problem);
  });
}
