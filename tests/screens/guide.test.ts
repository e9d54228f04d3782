import {
  expectNoText,
  expectText,
  launch,
  leaveAndReturn,
  moveIn,
  openFromMore,
  openTab,
  pullToRefresh,
  restart,
  saveCalendar,
  settle,
  tap,
  type,
} from './support/app';

import {fireEvent, screen} from '@testing-library/react-native';
import {setStringAsync} from 'expo-clipboard';
import {openSettings, openURL} from 'expo-linking';

import {alert, item} from '../services/sampleFeed';
import {camera, files} from './support/camera';
import {notifications} from './support/memoryNotifier';
import {phone} from './support/phone';
import {aversa, feedWith, replies} from './support/servers';
import {animateToRegion} from './support/views';

const DISCLAIMER = /^This is not an official app of any municipality/;
const CONNECT = 'Connect to load local information';
const LOCATION_OFF = 'Location off — showing area centre';
const NO_FAVOURITES = 'Tap the star to save items here.';

async function takePhoto() {
  await openFromMore('Profile');
  await tap('Change photo');
  await tap('Camera');
}

describe('first launch', () => {
  test('check 1: the disclaimer and a town lead to Home, with weather and no calendar', async () => {
    await launch();
    expectText(DISCLAIMER);
    await tap('Continue');
    expectText(DISCLAIMER);
    await tap('Pozzuoli', 'radio');
    await tap('Continue');
    expectText('Weather: Pozzuoli');
    expectText('5° / 12°');
    expect(screen.getAllByText(/^\d+° \/ \d+°$/)).toHaveLength(6);
    expectText('Set up your calendar');
    await restart();
    expectNoText(DISCLAIMER);
    expectText('Weather: Pozzuoli');
  });

  test('offline, the calendar and 112 work, and the town is asked for later', async () => {
    phone.isOnline = false;
    await launch();
    await tap('Continue');
    expectText(CONNECT);
    await saveCalendar('Tuesday: Paper');
    expect(notifications.scheduled).toHaveLength(1);
    await tap('Not now');
    await openTab('Map');
    expectText(CONNECT);
    await openTab('Contacts');
    expectText(CONNECT);
    await tap(/^112/);
    expect(openURL).toHaveBeenCalledWith('tel:112');
    phone.isOnline = true;
    await tap('Retry');
    await tap('Pozzuoli', 'radio');
    expectText('Comune di Pozzuoli');
  });
});

describe('the map', () => {
  test('check 5: a hospital’s pin gives its name, distance and driving directions', async () => {
    await moveIn();
    await openTab('Map');
    expect(screen.getByTestId('map')).toHaveProp('showsUserLocation', true);
    fireEvent.press(screen.getByLabelText('Ospedale di Pozzuoli'));
    await settle();
    expectText('Ospedale di Pozzuoli');
    expectText('3.0 km');
    await tap('Directions');
    expect(openURL).toHaveBeenCalledWith(
      'https://www.google.com/maps/dir/?api=1&destination=40.85,14.12&travelmode=driving',
    );
  });

  test('check 6: with location denied it centres on the home town and links to Settings', async () => {
    phone.location = 'denied';
    await moveIn('Aversa');
    await openTab('Map');
    expect(animateToRegion).toHaveBeenLastCalledWith(
      expect.objectContaining({latitude: aversa.lat, longitude: aversa.lon}),
    );
    expect(screen.getByTestId('map')).toHaveProp('showsUserLocation', false);
    expectText(LOCATION_OFF);
    await tap('Settings');
    expect(openSettings).toHaveBeenCalled();
    await leaveAndReturn(() => (phone.location = 'granted'));
    expectNoText(LOCATION_OFF);
  });

  test('Retry loads the places that failed, and a toggle hides its own kind', async () => {
    const places = replies['overpass.test'];
    replies['overpass.test'] = undefined;
    await moveIn();
    await openTab('Map');
    expectText("Couldn't load places");
    replies['overpass.test'] = places;
    await tap('Retry');
    await tap('Hospitals', 'checkbox');
    expect(screen.getByLabelText('Municipio')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Ospedale di Pozzuoli')).toBeNull();
  });
});

describe('contacts', () => {
  test('check 7: a result of searching "ospedale" opens the dialler', async () => {
    await moveIn();
    await openTab('Contacts');
    expectText('Comune di Pozzuoli');
    await type('Search', 'ospedale');
    expectNoText('Comune di Pozzuoli');
    await tap('Ospedale Santa Maria');
    expect(openURL).toHaveBeenCalledWith('tel:+390810000001');
  });

  test('a device that cannot call offers to copy the number', async () => {
    jest.mocked(openURL).mockRejectedValueOnce(new Error('No dialler'));
    await moveIn();
    await openTab('Contacts');
    await tap(/^118/);
    await tap('Copy');
    expect(setStringAsync).toHaveBeenCalledWith('118');
  });
});

describe('favourites', () => {
  async function starEvent() {
    await moveIn();
    await tap(item.title);
    await tap('Add to favourites');
  }

  test('check 8: a starred event is listed until it is swiped away', async () => {
    await starEvent();
    await restart();
    await openFromMore('Favourites');
    expectNoText(NO_FAVOURITES);
    fireEvent(screen.getByText(item.title), 'swipeableOpen');
    await settle();
    expectNoText(item.title);
    expectText(NO_FAVOURITES);
  });

  test('one that has left the feed keeps its title', async () => {
    await starEvent();
    replies['feed.test'] = feedWith({content: []});
    await restart();
    await openFromMore('Favourites');
    await tap(item.title);
    expectText(item.title);
    expectText('No longer available');
  });
});

test('check 9: offline, Home shows the cached feed and 112 can be called', async () => {
  await moveIn();
  expectNoText(/^Offline/);
  phone.isOnline = false;
  await restart();
  expectText(item.title);
  expectText(/^Offline — last updated .*10:00/);
  await openTab('Contacts');
  await tap(/^112/);
  expect(openURL).toHaveBeenCalledWith('tel:112');
});

describe('the profile photo', () => {
  test('check 10: a camera photo is kept as a 512 px JPEG and survives a restart', async () => {
    await moveIn();
    await takePhoto();
    const {source} = screen.getByLabelText('Profile photo').props;
    expect(source.uri).toMatch(/^file:\/\/\/documents\//);
    await restart();
    await openFromMore('Profile');
    expect(screen.getByLabelText('Profile photo')).toHaveProp('source', source);
    expect([...files]).toEqual([
      [source.uri, {width: 512, height: 512, format: 'jpeg'}],
    ]);
  });

  test('a denied camera is explained, with a link to Settings', async () => {
    camera.isAllowed = false;
    await moveIn();
    await takePhoto();
    expectText('To take a photo, allow the camera in Settings.');
    await tap('Open Settings');
    expect(openSettings).toHaveBeenCalled();
  });
});

test('check 11: a new alert for the home town is notified exactly once', async () => {
  await moveIn();
  const elsewhere = {
    ...alert,
    id: 'road',
    title: 'Strada',
    municipalityId: aversa.id,
  };
  replies['feed.test'] = feedWith({alerts: [alert, elsewhere]});
  const once = [{title: alert.title, body: alert.text}];
  await pullToRefresh();
  expectText(alert.title);
  expect(notifications.shown).toEqual(once);
  await pullToRefresh();
  await restart();
  expect(notifications.shown).toEqual(once);
});

test('check 12: deleting all data returns to first launch with nothing scheduled', async () => {
  await moveIn();
  await saveCalendar('Tuesday: Paper');
  await tap('Not now');
  await takePhoto();
  await restart();
  await openFromMore('Settings and About');
  await tap('Delete all my data');
  await tap('Cancel');
  expect(notifications.scheduled).toHaveLength(1);
  expect(files.size).toBe(1);
  await tap('Delete all my data');
  await tap('Delete');
  expectText(DISCLAIMER);
  expect(notifications.scheduled).toEqual([]);
  expect(files.size).toBe(0);
  await restart();
  await tap('Pozzuoli', 'radio');
  await tap('Continue');
  expectText('Set up your calendar');
});
