import {readDate} from './dates';

test.each([
  ['2027-01-25', '2027-01-24T23:00'],
  ['2027/1/25', '2027-01-24T23:00'],
  ['25/01/2027', '2027-01-24T23:00'],
  ['1/25/2027', '2027-01-24T23:00'],
  ['5 gennaio 2027, ore 18.30', '2027-01-05T17:30'],
  ['Jan 5, 2027 6:30 PM', '2027-01-05T17:30'],
  ['2027-01-25 12:15 am', '2027-01-24T23:15'],
  ['2027-07-25T18:30', '2027-07-25T16:30'],
  ['2027-07-25T24:00', '2027-07-25T22:00'],
  ['2027-07-25T18:30:00.000Z', '2027-07-25T18:30'],
  ['2027-07-25T18:30:00-0330', '2027-07-25T22:00'],
  ['2027-10-31T02:30+01:00', '2027-10-31T01:30'],
])('%s is %s UTC', (written, utc) => {
  expect(readDate(written, 'start')).toEqual({iso: `${utc}:00.000Z`});
});

test('a date that ends something lasts to midnight, also on a 25-hour day', () => {
  expect(readDate('2027-10-31', 'end')).toEqual({
    iso: '2027-10-31T22:59:59.999Z',
  });
});

test.each([
  ['01/02/2027', 'could be swapped'],
  ['25/01/27', 'four-digit year'],
  ['2027-02-29', 'day that does not exist'],
  ['2027-13-01', 'day that does not exist'],
  ['2027-01-25T24:30', 'time that does not exist'],
  ['2027-01-25 18:30 am', 'time that does not exist'],
  ['2027-01-25 18:30-20:00', 'is not a date'],
  ['2027-01-25 10:00-12:00', 'is not a date'],
  ['2027-03-28T02:30', 'clocks change'],
  ['2027-10-31T02:30', 'clocks change'],
  ['domani', 'is not a date'],
])('%s is refused: %s', (written, problem) => {
  expect(readDate(written, 'start')).toEqual({
    problem: expect.stringContaining(problem),
  });
});
