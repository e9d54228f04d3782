import {
  expectNoText,
  expectText,
  launch,
  openTab,
  restart,
  saveCalendar,
  tap,
} from './support/app';

import {screen} from '@testing-library/react-native';
import {openURL} from 'expo-linking';

import {notifications} from './support/memoryNotifier';
import {phone} from './support/phone';

const DISCLAIMER = /^This is not an official app of any municipality/;
const CONNECT = 'Connect to load local information';

describe('first launch', () => {
  test('check 1: the disclaimer and a town lead to Home, with weather and no calendar', async () => {
    await launch();
    expectText('This app reminds you each evening which waste to put out.');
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
