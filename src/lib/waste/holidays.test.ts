import {holidayOn} from './holidays';

const on = (date: string) => holidayOn(new Date(`${date}T20:00`));

test('2027 has these thirteen, and no other', () => {
  const days = Array.from(
    {length: 365},
    (_, day) => new Date(2027, 0, 1 + day),
  );
  expect(
    days
      .filter(holidayOn)
      .map(day => `${day.getDate()}/${day.getMonth() + 1}`)
      .join(' '),
  ).toBe('1/1 6/1 28/3 29/3 25/4 1/5 2/6 15/8 4/10 1/11 8/12 25/12 26/12');
});

test.each([
  '2026-04-05',
  '2028-04-16',
  '2029-04-01',
  '2035-03-25',
  '2038-04-25',
  '2049-04-18',
  '2076-04-19',
])('Easter is on %s', date => expect(on(date)).toBe('easter'));
