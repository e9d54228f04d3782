import {
  expectNoText,
  expectText,
  leaveAndReturn,
  moveIn,
  openFromMore,
  openTab,
  pullToRefresh,
  restart,
  tap,
  wait,
} from './support/app';

import {screen} from '@testing-library/react-native';
import {Share} from 'react-native';

import {HOUR, MINUTE} from '../../src/lib/time';
import {alert, item} from '../services/sampleFeed';
import {phone} from './support/phone';
import {feedWith, replies, requests} from './support/servers';
import {animateToRegion} from './support/views';

const WEATHER = 'api.open-meteo.com';
const FORECAST = '5° / 12°';
const returnAfter = time =>
  leaveAndReturn(() => jest.setSystemTime(Date.now() + time));

describe('weather', () => {
  test('offline, it shows with its age for a day and then is unavailable', async () => {
    await moveIn();
    phone.isOnline = false;
    await returnAfter(3 * HOUR + MINUTE);
    expectText(FORECAST);
    expectText('Updated 3 h ago');
    await returnAfter(21 * HOUR);
    expectText('Weather unavailable');
  });

  test('days with no weather code keep their temperatures', async () => {
    replies[WEATHER].daily.weather_code.fill(null);
    await moveIn();
    expectText(FORECAST);
    expect(screen.getAllByText('Conditions unknown')).toHaveLength(6);
  });

  test('a new town never shows the old one’s', async () => {
    await moveIn();
    phone.isOnline = false;
    await openFromMore('Settings and About');
    await tap(/^Home municipality/);
    await tap('Aversa', 'radio');
    await restart();
    expectText('Weather: Aversa');
    expectNoText(FORECAST);
  });
});

describe.each([
  [WEATHER, 'Home', 503],
  [WEATHER, 'Home', 429],
  ['overpass.test', 'Map', 504],
  ['overpass.test', 'Map', 429],
])('%s, used by %s, after a %d', (host, tab, status) => {
  const asked = () => requests.filter(name => name === host).length;

  test('is left alone for a while, unless the resident asks', async () => {
    replies[host] = status;
    await moveIn();
    await openTab(tab);
    for (let times = 0; times < 10; times++) await returnAfter(MINUTE);
    expect(asked()).toBe(1);
    await tap('Retry');
    await wait(MINUTE);
    expect(asked()).toBe(2);
    await returnAfter(15 * MINUTE);
    expect(asked()).toBe(3);
  });
});

test('a pull asks for the weather even after a 503', async () => {
  const forecast = replies[WEATHER];
  replies[WEATHER] = 503;
  await moveIn();
  replies[WEATHER] = forecast;
  await pullToRefresh();
  expectText(FORECAST);
});

describe('the feed', () => {
  test('an unchanged one moves "Last updated"', async () => {
    await moveIn();
    await wait(5 * MINUTE);
    expectText(/^Last updated .*10:00/);
    await pullToRefresh();
    expectText(/^Last updated .*10:05/);
  });

  test('the offline banner’s Retry works at the second try too', async () => {
    await moveIn();
    replies['feed.test'] = 503;
    await restart();
    await tap('Retry');
    expectText(/^Offline/);
    replies['feed.test'] = feedWith({content: [{...item, title: 'Nuovo'}]});
    await tap('Retry');
    expectText('Nuovo');
    expectNoText(/^Offline/);
  });

  test('refreshes on foreground only after six hours', async () => {
    await moveIn();
    replies['feed.test'] = feedWith({content: [{...item, title: 'Nuovo'}]});
    await returnAfter(5 * HOUR);
    expectNoText('Nuovo');
    await returnAfter(HOUR + MINUTE);
    expectText('Nuovo');
  });

  test('an alert vanishes when it expires, with no refresh', async () => {
    replies['feed.test'] = feedWith({
      alerts: [{...alert, validTo: '2027-01-06T10:02'}],
    });
    await moveIn();
    expectText(alert.text);
    await wait(2 * MINUTE);
    expectNoText(alert.text);
  });

  test('asks for a town again when the home town leaves it', async () => {
    await moveIn('Aversa');
    replies['feed.test'] = feedWith({
      municipalities: feedWith({}).municipalities.filter(
        ({name}) => name !== 'Aversa',
      ),
    });
    await pullToRefresh();
    await tap('Pozzuoli', 'radio');
    expectText('Weather: Pozzuoli');
  });
});

describe('content', () => {
  test('each row and article names its town', async () => {
    const local = {title: 'Locale', category: 'sport', startsAt: null};
    replies['feed.test'] = feedWith({
      content: [item, {...item, ...local, id: 'b', municipalityId: '061005'}],
    });
    await moveIn();
    expectText('Events · Whole area 25 January 2027, 18:30');
    await tap('See all');
    await tap('Sport · Aversa 6 January 2027');
    expectText('Sport · Aversa');
  });

  test('a town keeps the area-wide items, and an empty category says so', async () => {
    replies['feed.test'] = feedWith({
      content: [
        item,
        {...item, id: 'local', title: 'Locale', municipalityId: '063060'},
      ],
    });
    await moveIn();
    await tap('See all');
    expectText('Locale');
    await tap('Municipality: All towns');
    await tap('Aversa', 'radio');
    expectText(item.title);
    expectNoText('Locale');
    await tap('Sport', 'radio');
    expectText('No items in this category.');
  });

  test('an item is shared with its link, and opens on its spot', async () => {
    const share = jest
      .spyOn(Share, 'share')
      .mockResolvedValue({action: 'sharedAction'});
    replies['feed.test'] = feedWith({
      content: [{...item, lat: 40.9, lon: 14.2}],
    });
    await moveIn();
    await tap(new RegExp(item.title));
    expectText('25 January 2027, 18:30');
    await tap('Share');
    expect(share).toHaveBeenCalledWith({
      title: item.title,
      message: `${item.title}\n${item.summary}\n${item.sourceUrl}`,
    });
    await tap('Open on map');
    expect(animateToRegion).toHaveBeenLastCalledWith(
      expect.objectContaining({latitude: 40.9, longitude: 14.2}),
    );
  });
});

test('Home lists the latest ten items', async () => {
  replies['feed.test'] = feedWith({
    content: Array.from({length: 11}, (_, day) => ({
      ...item,
      id: `item-${day}`,
      title: `Notizia ${day + 1}`,
      publishedAt: `2026-12-${day + 1}`,
    })),
  });
  await moveIn();
  expect(screen.getAllByText(/^Notizia/)).toHaveLength(10);
  expectNoText('Notizia 1');
});
