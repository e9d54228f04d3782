import {
  expectNoText,
  expectText,
  leaveAndReturn,
  moveIn,
  openTab,
  restart,
  settle,
  tap,
  wait,
} from './support/app';

import {act, fireEvent, screen} from '@testing-library/react-native';
import {setStringAsync} from 'expo-clipboard';
import {openSettings, openURL} from 'expo-linking';
import {AccessibilityInfo} from 'react-native';

import {item} from '../services/sampleFeed';
import {phone} from './support/phone';
import {aversa, feedWith, replies} from './support/servers';
import {animateToRegion, paintedPins} from './support/views';

const LOCATION_OFF = 'Location off — showing area centre';

const HOSPITAL = 'Ospedale di Pozzuoli';

async function tapPin(name: string) {
  fireEvent.press(screen.getByLabelText(name));
  await settle();
}

const expectCentre = ({lat, lon}: {lat: number; lon: number}) =>
  expect(animateToRegion).toHaveBeenLastCalledWith(
    expect.objectContaining({latitude: lat, longitude: lon}),
  );

describe('the map', () => {
  test('check 5: a hospital’s pin gives its name, distance and driving directions', async () => {
    await moveIn();
    await openTab('Map');
    expect(screen.getByTestId('map')).toHaveProp('showsUserLocation', true);
    await tapPin(HOSPITAL);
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
    expectCentre(aversa);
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

test('places are fetched again after seven days, and not before', async () => {
  const reopenAfter = async (days: number) => {
    jest.setSystemTime(Date.now() + days * 86_400_000);
    await restart();
    await openTab('Map');
  };
  await moveIn();
  await openTab('Map');
  replies['overpass.test'].elements[1].tags.name = 'Nuovo Municipio';
  await reopenAfter(6.9);
  expect(screen.queryByLabelText('Nuovo Municipio')).toBeNull();
  await reopenAfter(0.2);
  expect(screen.getByLabelText('Nuovo Municipio')).toBeOnTheScreen();
});

describe('the pins', () => {
  test('go when their category is turned off, on and off again', async () => {
    await moveIn();
    await openTab('Map');
    for (const pins of [
      ['Municipio'],
      ['Municipio', HOSPITAL],
      ['Municipio'],
    ]) {
      await tap('Hospitals', 'checkbox');
      expect(paintedPins()).toEqual(pins);
    }
    await tap('Town halls', 'checkbox');
    expect(paintedPins()).toEqual([]);
  });

  test('go too if they arrived while the location prompt had the app paused', async () => {
    const become = (state: string) =>
      act(async () =>
        phone.appStateListeners.forEach(listener => listener(state)),
      );
    const answer = globalThis.fetch;
    await moveIn();
    globalThis.fetch = async (...request) => {
      await new Promise(resolve => setTimeout(resolve, 2000));
      return answer(...request);
    };
    await openTab('Map');
    await become('background');
    await wait(2000);
    await settle();
    await become('active');
    await settle();
    expect(paintedPins()).toEqual(['Municipio', HOSPITAL]);
    await tap('Hospitals', 'checkbox');
    expect(paintedPins()).toEqual(['Municipio']);
  });

  test('give way to a sentence when there are none to show', async () => {
    await moveIn();
    await openTab('Map');
    await tap('Hospitals', 'checkbox');
    await tap('Town halls', 'checkbox');
    expectText('No places of this kind are listed for the area.');
    await tap('Recycling centres', 'checkbox');
    expectText('Choose a category above to see its places.');
    expect(paintedPins()).toEqual([]);
  });

  test('of places with no name are told apart by the nearest town', async () => {
    replies['overpass.test'] = {
      elements: [phone.position, aversa].map(({lat, lon}, id) => ({
        type: 'node',
        id,
        lat,
        lon,
        tags: {amenity: 'townhall'},
      })),
    };
    await moveIn();
    await openTab('Map');
    expect(paintedPins()).toEqual([
      'Town hall near Aversa',
      'Town hall near Pozzuoli',
    ]);
  });
});

describe('"Open on map"', () => {
  const spot = {lat: 40.9, lon: 14.2};

  async function openOnMap() {
    replies['feed.test'] = feedWith({content: [{...item, ...spot}]});
    await moveIn('Aversa');
    await tap(new RegExp(item.title));
    await tap('Open on map');
    expectCentre(spot);
    await tap('Close');
  }

  test('stays on the spot when the position is found', async () => {
    phone.location = 'undetermined';
    await openOnMap();
    expectCentre(spot);
    expect(paintedPins()).toHaveLength(3);
  });

  test('lasts for one visit, and can be asked for again', async () => {
    phone.location = 'denied';
    await openOnMap();
    await openTab('Home');
    await openTab('Map');
    expectCentre(aversa);
    expectNoText('Directions');
    await leaveAndReturn(() => (phone.location = 'granted'));
    expectCentre(phone.position);
    expect(paintedPins()).toHaveLength(2);
    await openTab('Home');
    await tap(new RegExp(item.title));
    await tap('Open on map');
    expectCentre(spot);
    expectText('Directions');
  });

  test('gives way to the resident who goes to turn location on', async () => {
    phone.location = 'denied';
    await openOnMap();
    await tap('Settings');
    await leaveAndReturn(() => (phone.location = 'granted'));
    expectCentre(phone.position);
  });
});

test('location is asked for again when "Allow Once" has expired', async () => {
  phone.location = 'undetermined';
  await moveIn();
  await openTab('Map');
  await leaveAndReturn(() => undefined);
  expect(phone.locationPrompts).toBe(1);
  await leaveAndReturn(() => (phone.location = 'undetermined'));
  expect(phone.locationPrompts).toBe(2);
  expectNoText(/^Position not found/);
  expect(screen.getByTestId('map')).toHaveProp('showsUserLocation', true);
});

describe('a place’s sheet', () => {
  async function openHospital(tags: object) {
    Object.assign(replies['overpass.test'].elements[0].tags, tags);
    await moveIn();
    await openTab('Map');
    await tapPin(HOSPITAL);
  }

  test('gives the opening hours in words', async () => {
    await openHospital({opening_hours: 'Apr-Oct Mo-Sa 7:00 - 19:00; Su off'});
    expectText(/April–October Monday–Saturday 7:00–19:00\sSunday closed$/);
    expectNoText(/^Call/);
  });

  test('calls its number', async () => {
    await openHospital({phone: '081 000 0009'});
    await tap('Call 081 0000009');
    expect(openURL).toHaveBeenCalledWith('tel:+390810000009');
  });

  test('offers Copy on a device that cannot call, and announces it once', async () => {
    const announce = jest.spyOn(AccessibilityInfo, 'announceForAccessibility');
    jest.mocked(openURL).mockRejectedValueOnce(new Error('No dialler'));
    await openHospital({phone: '081 000 0009'});
    await tap('Call 081 0000009');
    await tap('Copy 081 0000009');
    expect(setStringAsync).toHaveBeenCalledWith('+390810000009');
    expect(announce.mock.calls).toEqual([['Copied']]);
    expect(screen.getAllByText('Copied')).toHaveLength(1);
  });

  test('closes with Android’s back button', async () => {
    await openHospital({});
    fireEvent(screen.getByText('Directions'), 'requestClose');
    await settle();
    expectNoText('Directions');
  });
});
