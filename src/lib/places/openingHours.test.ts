import {describeHours} from './openingHours';

const words = {
  weekday: (day: number) =>
    ['lun', 'mar', 'mer', 'gio', 'ven', 'sab', 'dom'][day - 1],
  month: (month: number) =>
    'gen feb marzo apr mag giu lug ago set ott nov dic'.split(' ')[month - 1],
  open: 'aperto',
  holidays: 'festivi',
  closed: 'chiuso',
  always: 'Sempre aperto',
};

test.each([
  ['24/7', 'Sempre aperto'],
  ['Mo-Fr 08:00-12:00,15:00-17:00', 'lun–ven 08:00–12:00, 15:00–17:00'],
  ['Sa 8:00-12:00; Su,PH off;', 'sab 8:00–12:00\ndom, festivi chiuso'],
  [
    'Apr-Oct Mo-Sa 7:00 - 19:00; Su off',
    'apr–ott lun–sab 7:00–19:00\ndom chiuso',
  ],
  ['Nov-Mar Mo - Fr 08:00-12:00', 'nov–marzo lun–ven 08:00–12:00'],
  [
    'Tu open "Su richiesta; no-stop"; Su off',
    'mar aperto "Su richiesta; no-stop"\ndom chiuso',
  ],
  [
    'Mo-Fr 9:00-12:00 solo residenti; Su off',
    'lun–ven 9:00–12:00 solo residenti\ndom chiuso',
  ],
  ['24/7 "pronto soccorso"', 'Sempre aperto "pronto soccorso"'],
])('%s is put into words', (written, described) => {
  expect(describeHours(written, words)).toBe(described);
});

test.each([
  'su appuntamento',
  'Su appuntamento',
  'Solo Mar e Gio',
  '"Mo-Fr; off, 24/7"',
  '"Mo off',
  'Sabato e Domenica',
])('%s is left as written', written => {
  expect(describeHours(written, words)).toBe(written);
});
