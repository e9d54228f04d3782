import {daysToShow, readForecast} from './forecast';

test('a day needs its temperatures, but not its weather code', () => {
  const daily = {
    time: ['2027-01-06', '2027-01-07', '2027-01-08', '2027-01-09'],
    temperature_2m_min: [0, null, 3, 4],
    temperature_2m_max: [9.5, 10, 11, 12],
    weather_code: [0, 61, null],
  };
  expect(readForecast({daily})).toEqual([
    {date: '2027-01-06', tMin: 0, tMax: 9.5, code: 0},
    {date: '2027-01-08', tMin: 3, tMax: 11, code: null},
    {date: '2027-01-09', tMin: 4, tMax: 12, code: null},
  ]);
});

test.each([
  {error: true, reason: 'Too many requests'},
  {
    daily: {
      time: [],
      temperature_2m_min: [],
      temperature_2m_max: [],
      weather_code: [],
    },
  },
])('%j is a failure', json => {
  expect(() => readForecast(json)).toThrow();
});

test('six days are shown, starting from today in Rome', () => {
  const week = [1, 2, 3, 4, 5, 6, 7].map(day => ({
    date: `2027-01-0${day}`,
    tMin: 1,
    tMax: 9,
    code: 0,
  }));
  expect(daysToShow(week, new Date('2027-01-01T22:59Z'))).toEqual(
    week.slice(0, 6),
  );
  expect(daysToShow(week, new Date('2027-01-01T23:00Z'))).toEqual(
    week.slice(1),
  );
});
