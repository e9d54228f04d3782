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

/** One step, not a pipe of six: nearly every field of every record comes through here. */
function textUpTo(limit: number): Field<string> {
  return v.pipe(
    v.unknown(),
    v.rawTransform(({dataset: {value}, addIssue, NEVER}) => {
      const given = typeof value === 'number' ? String(value) : value;
      if (typeof given !== 'string') addIssue({message: 'must be text'});
      else if (given.length > limit) {
        addIssue({message: `is longer than ${limit} characters`});
      } else if (isBlank(given)) addIssue({message: 'is empty'});
      else return given.trim();
      return NEVER;
    }),
  );
}

export const line = textUpTo(MAX_LINE);

export const paragraphs: Field<string> = v.pipe(
  textUpTo(MAX_BODY),
  v.transform(text => text.replace(/\r\n?/g, '\n')),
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
  return v.pipe(
    line,
    v.toLowerCase(),
    v.picklist(options, `must be one of ${options.join(', ')}`),
  );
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
export const istatCode: Field<string> = v.pipe(
  line,
  v.regex(/^\d{5,6}$/, 'must be a six-digit ISTAT code'),
  v.transform(code => code.padStart(6, '0')),
);

const blankTown = v.never('is blank: give a town’s id, or null for every town');

/** Only null means every town, so that a slip cannot send one town's alert to all. */
export const townOrAll: Field<string | null> = v.nullable(
  v.lazy(value => (isBlank(value) ? blankTown : istatCode)),
);

export const degrees: Field<number> = v.pipe(
  line,
  v.regex(/^[+-]?\d+([.,]\d+)?$/, 'must be decimal degrees, like 40.8231'),
  v.transform(text => Number(text.replace(',', '.'))),
);

export const phone: Field<string> = v.pipe(
  line,
  v.transform(normalisePhone),
  v.string(
    'is ambiguous or incomplete: give one Italian number, with its leading 0 and no extension or second number',
  ),
);

export const webLink: Field<string> = v.pipe(
  line,
  v.check(isWebLink, 'must be an http:// or https:// address with no spaces'),
);

export const imageLink: Field<string> = v.pipe(
  line,
  v.check(isLoadable, 'must be an https:// address with no spaces'),
);

export function moment(edge: DayEdge): Field<string> {
  return v.pipe(
    line,
    v.rawTransform(({dataset, addIssue, NEVER}) => {
      const reading = readDate(dataset.value, edge);
      if ('iso' in reading) return reading.iso;
      addIssue({message: reading.problem});
      return NEVER;
    }),
  );
}
