import {describeHours} from './openingHours';

const words = {
  weekday: (day: number) =>
    ['lun', 'mar', 'mer', 'gio', 'ven', 'sab', 'dom'][day - 1],
  holidays: 'festivi',
  closed: 'chiuso',
  always: 'Sempre aperto',
};

test.each([
  ['24/7', 'Sempre aperto'],
  ['Mo-Fr 08:00-12:00,15:00-17:00', 'lun–ven 08:00–12:00, 15:00–17:00'],
  ['Sa 8:00-12:00; Su,PH off;', 'sab 8:00–12:00\ndom, festivi chiuso'],
])('%s is put into words', (written, described) => {
  expect(describeHours(written, words)).toBe(described);
});

test.each(['Jun-Sep Mo 08:00-12:00', 'Sa[1] 09:00-12:00', 'su appuntamento'])(
  '%s is left as written',
  written => {
    expect(describeHours(written, words)).toBe(written);
  },
);
