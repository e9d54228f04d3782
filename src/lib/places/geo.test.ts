import {
  boxAround,
  isInside,
  metresBetween,
  nearestFirst,
  roundDistance,
} from './geo';

const pozzuoli = {lat: 40.8231, lon: 14.1222};
const giugliano = {lat: 40.9283, lon: 14.2011};
const aversa = {lat: 40.973, lon: 14.2065};

test('distances follow the great circle', () => {
  expect(metresBetween(aversa, aversa)).toBe(0);
  expect(metresBetween({lat: 40, lon: 14}, {lat: 41, lon: 14})).toBeCloseTo(
    111_195,
    0,
  );
  expect(metresBetween({lat: 60, lon: 0}, {lat: 60, lon: 180})).toBeCloseTo(
    (6_371_000 * Math.PI) / 3,
    0,
  );
});

test.each([
  [847, 850, 'm'],
  [994, 990, 'm'],
  [996, 1, 'km'],
  [3249, 3.2, 'km'],
])('%d metres is %d %s', (metres, value, unit) => {
  expect(roundDistance(metres)).toEqual({value, unit});
});

test('the nearest comes first', () => {
  expect(nearestFirst([aversa, pozzuoli, giugliano], pozzuoli)).toEqual([
    pozzuoli,
    giugliano,
    aversa,
  ]);
});

test('the box reaches past the towns’ centres, but not to Salerno', () => {
  const box = boxAround([pozzuoli, aversa]);
  expect(isInside({lat: 40.79, lon: 14.05}, box)).toBe(true);
  expect(isInside({lat: 40.68, lon: 14.77}, box)).toBe(false);
});
