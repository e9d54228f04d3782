import {createFeedSource} from '../../src/services/feedSource';

jest.mock('../../feed/feed.json', () =>
  jest.requireActual('./sampleFeed').sampleFeed(),
);

test('the built-in feed gives its content, and none of its alerts', () => {
  const {content, alerts} = createFeedSource(undefined).read();
  expect(content).toHaveLength(1);
  expect(alerts).toEqual([]);
});
