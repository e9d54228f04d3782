import bundled from '../../../feed/feed.json';
import {findContacts, indexContacts} from './contactSearch';
import {usableFeed} from './readFeed';

const index = indexContacts(usableFeed(bundled).contacts, () => '');
const find = (query: string) => findContacts(index, query).map(({id}) => id);

test.each([
  ['SANT’ANTIMO', 'comune-di-sant-antimo'],
  [' antimo  sant ', 'comune-di-sant-antimo'],
  ['municipi bacoli', 'comune-di-bacoli'],
  ['ospedali giugliano', 'ospedale-giugliano'],
  ['vigile urbano', 'polizia-municipale-pozzuoli'],
  ['spazzatura bacoli', 'ingombranti-bacoli'],
  ['bradisismo pozzuoli', 'protezione-civile-pozzuoli'],
  ['081 855.11', 'comune-di-pozzuoli'],
  ['8551111', 'comune-di-pozzuoli'],
  ['+39 800 23', 'protezione-civile-campania-verde'],
])('"%s" finds %s', (query, id) => {
  expect(find(query)).toEqual([id]);
});

test.each(['118', '112', '51111'])(
  '%s is not found in the middle of a number',
  digits => {
    expect(find(digits)).toEqual([]);
  },
);
