import {hasTimeOfDay, ROME, romeDate, romeInstants} from './rome';
import {HOUR} from './time';

test('the date agrees with the time zone database at every hour of three years', () => {
  const {format} = new Intl.DateTimeFormat('sv', {timeZone: ROME});
  const hours = Array.from(
    {length: 3 * 366 * 24},
    (_, hour) => Date.UTC(2026, 0) + hour * HOUR,
  );
  expect(
    hours.filter(instant => romeDate(instant) !== format(instant)),
  ).toEqual([]);
});

test('02:30 is skipped in March and comes twice in October', () => {
  expect(romeInstants(Date.UTC(2027, 2, 28, 2, 30))).toEqual([]);
  expect(romeInstants(Date.UTC(2027, 9, 31, 2, 30))).toEqual([
    Date.UTC(2027, 9, 31, 0, 30),
    Date.UTC(2027, 9, 31, 1, 30),
  ]);
});

test('the edges of a day have no time of day', () => {
  const midnight = Date.parse('2027-01-25T00:00+01:00');
  expect([midnight - 1, midnight, midnight + HOUR].map(hasTimeOfDay)).toEqual([
    false,
    false,
    true,
  ]);
});
