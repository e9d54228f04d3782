import * as fc from 'fast-check';

import {displayPhone, normalisePhone} from './phone';

const RUNS = {seed: 2027, numRuns: 5000};

test.each([
  ['081 8551111', '+390818551111'],
  ['081/855.11.11', '+390818551111'],
  ['0039 081 8551111', '+390818551111'],
  ['+39 (0)81 8551111', '+390818551111'],
  ['(081) 8551111', '+390818551111'],
  ['Tel. 081–8551111', '+390818551111'],
  ['081\u00A08551111', '+390818551111'],
  ['390818551111', '+390818551111'],
  ['081/18894400', '+3908118894400'],
  ['0823 769381', '+390823769381'],
  ['393 1234567', '+393931234567'],
  ['+39 393 1234567', '+393931234567'],
  ['112', '112'],
  ['+39 112', '112'],
  ['1522', '1522'],
  ['116117', '116117'],
  ['800.90.36.26', '800903626'],
  ['+39 800 232525', '800232525'],
])('%s is dialled as %s', (written, dialled) => {
  expect(normalisePhone(written)).toBe(dialled);
});

test.each([
  '',
  '081 8551111/2',
  '081 8551111-2',
  '0823 769381/2',
  '081 855111/12',
  '081 8551111 int. 23',
  '081 8551111 (23)',
  '081 8551111 - 081 8551112',
  '081 8551111; 081 8551112',
  '112/113',
  '116 117',
  '08185511112',
  '818551111',
  '8551111',
  '+44 20 7946 0000',
  '*21*0818551111#',
  '8.18551E+8',
])('"%s" is refused', written => {
  expect(normalisePhone(written)).toBeUndefined();
});

const number = fc.stringMatching(
  /^(08[1-9][2-9]\d{5,6}|0811\d{7}|3\d{8,9}|800\d{6}|1\d{2,3})$/,
);
const spelling = fc
  .tuple(
    number,
    fc.constantFrom('', '+39 ', '0039'),
    fc.constantFrom('', ' ', '/', '.', '-'),
  )
  .map(([digits, prefix, mark]) => ({
    digits,
    written:
      prefix +
      (digits.length > 4
        ? digits.slice(0, 3) + mark + digits.slice(3)
        : digits),
  }));

test('a number keeps its digits however it is spelt', () => {
  fc.assert(
    fc.property(spelling, ({digits, written}) => {
      expect(normalisePhone(written)).toBe(
        /^[03]/.test(digits) ? `+39${digits}` : digits,
      );
    }),
    RUNS,
  );
});

test('normalising is stable, also through the printed form', () => {
  const text = fc.oneof(
    spelling.map(({written}) => written),
    fc.stringMatching(/^[0138+][\d\d\d ./()-]{2,14}$/),
    fc.string(),
  );
  fc.assert(
    fc.property(text, written => {
      const phone = normalisePhone(written);
      if (!phone) return;
      expect(normalisePhone(phone)).toBe(phone);
      expect(normalisePhone(displayPhone(phone))).toBe(phone);
    }),
    RUNS,
  );
});

test('a second number or an extension is never joined on', () => {
  const joint = fc.constantFrom(
    ' ',
    '/',
    ' / ',
    '-',
    ' - ',
    '.',
    ',',
    '; ',
    ' o ',
    ' int. ',
    '\n',
  );
  const more = fc.oneof(
    spelling.map(({written}) => written),
    fc.stringMatching(/^\d{1,3}$/),
  );
  fc.assert(
    fc.property(spelling, joint, more, ({written}, mark, second) => {
      expect(normalisePhone(written + mark + second)).toBeUndefined();
    }),
    RUNS,
  );
});

test.each([
  ['+390818551111', '081 8551111'],
  ['+390823769381', '0823 769381'],
  ['800232525', '800 232525'],
  ['1522', '1522'],
])('%s is printed as %s', (phone, printed) => {
  expect(displayPhone(phone)).toBe(printed);
});
