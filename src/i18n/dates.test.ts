import {item, sampleFeed} from '../../tests/services/sampleFeed';
import {usableFeed} from '../lib/feed/readFeed';
import {intlFor} from './catalogue';
import {feedRange} from './dates';

test.each([
  ['25', null, '25 January 2027'],
  ['25', '25', '25 January 2027'],
  ['25', '25T00:00', '25 January 2027'],
  ['25', '25T18:00', '25 January 2027, until 18:00'],
  ['25', '26', '25 January 2027 – 26 January 2027'],
  ['25T18:00', '25', '25 January 2027, 18:00'],
  ['25T18:00', '25T20:30', '25 January 2027, 18:00 – 20:30'],
  ['25T21:00', '25T24:00', '25 January 2027, 21:00 – 24:00'],
  ['25T21:00', '26T00:00', '25 January 2027, 21:00 – 24:00'],
  ['25T21:00', '26T01:00', '25 January 2027, 21:00 – 26 January 2027, 01:00'],
  ['25T21:00', '26T24:00', '25 January 2027, 21:00 – 26 January 2027, 24:00'],
])('from %s to %s reads "%s"', (start, end, words) => {
  const times = {startsAt: `2027-01-${start}`, endsAt: end && `2027-01-${end}`};
  const [{startsAt, endsAt}] = usableFeed(
    sampleFeed({content: [{...item, ...times}]}),
  ).content;
  expect(feedRange(intlFor('en'), startsAt, endsAt)).toBe(words);
});
