import {alert, item, sampleFeed} from '../../../tests/services/sampleFeed';
import {activeAlerts, listContent, type ContentFilter} from './content';
import {readFeed} from './readFeed';

const {content, alerts} = readFeed(
  sampleFeed({
    content: [
      {
        ...item,
        id: 'open',
        publishedAt: '2027-01-03',
        startsAt: '2027-01-25T18:30',
      },
      {
        ...item,
        id: 'timed',
        publishedAt: '2027-01-01',
        startsAt: '2027-01-24',
        endsAt: '2027-01-25T20:00',
      },
      {
        ...item,
        id: 'local',
        publishedAt: '2027-01-02',
        category: 'sport',
        municipalityId: '063060',
      },
    ],
    alerts: [
      {...alert, validFrom: '2027-01-06T08:00Z', validTo: '2027-01-06T12:00Z'},
    ],
  }),
).feed!;

function ids(filter: Partial<ContentFilter>, now = '2027-01-10T12:00Z') {
  return listContent(
    content,
    {category: null, townId: null, ...filter},
    new Date(now),
  ).map(({id}) => id);
}

test('items are newest first, and events on their own soonest first', () => {
  expect(ids({})).toEqual(['open', 'local', 'timed']);
  expect(ids({category: 'events'})).toEqual(['timed', 'open']);
});

test.each([null, 'events'])(
  'among equal dates the later record comes first, in category %s',
  category => {
    const twins = ['first', 'second'].map(id => ({...content[0], id}));
    expect(
      listContent(twins, {category, townId: null}, new Date('2027-01-10')),
    ).toEqual([twins[1], twins[0]]);
  },
);

test('a town filter keeps area-wide items', () => {
  expect(ids({townId: '061005'})).toEqual(['open', 'timed']);
});

test('an event stays until it ends, or to the end of its day in Rome', () => {
  expect(ids({}, '2027-01-25T19:59+01:00')).toEqual(['open', 'local', 'timed']);
  expect(ids({}, '2027-01-25T23:59+01:00')).toEqual(['open', 'local']);
  expect(ids({}, '2027-01-26T00:00+01:00')).toEqual(['local']);
});

test.each([
  ['07:59', '063060', 0],
  ['08:00', '063060', 1],
  ['12:00', '063060', 0],
  ['08:00', '061005', 0],
  ['08:00', null, 0],
])('at %s in town %s, %d alerts are active', (time, townId, count) => {
  expect(
    activeAlerts(alerts, townId, new Date(`2027-01-06T${time}Z`)),
  ).toHaveLength(count);
});
