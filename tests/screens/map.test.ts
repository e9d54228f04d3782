import {
  expectNoText,
  expectText,
  leaveAndReturn,
  moveIn,
  openTab,
  restart,
  settle,
  tap,
} from './support/app';

import {fireEvent, screen} from '@testing-library/react-native';
import {openSettings, openURL} from 'expo-linking';

import {phone} from './support/phone';
import {aversa, replies} from './support/servers';
import {animateToRegion} from './support/views';

const LOCATION_OFF = 'Location off — showing area centre';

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
