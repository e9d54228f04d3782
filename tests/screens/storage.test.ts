import {
  expectNoText,
  expectText,
  launch,
  moveIn,
  openFromMore,
  openTab,
  restart,
  saveCalendar,
  takePhoto,
  tap,
} from './support/app';

import {screen} from '@testing-library/react-native';
import {openURL} from 'expo-linking';

import {alert, contact, item} from '../services/sampleFeed';
import {disk} from '../storage/disk';
import {files} from './support/camera';
import {notifications} from './support/memoryNotifier';
import {phone} from './support/phone';
import {feedWith, replies} from './support/servers';

/** Makes a record look like a later release's. Returns how to bring that release back. */
function fromLaterRelease(key: string) {
  const {values} = disk.files.get('records-0');
  const original = values.get(key);
  const later = JSON.stringify({...JSON.parse(original), version: 99});
  values.set(key, later);
  return () => {
    expect(values.get(key)).toBe(later);
    values.set(key, original);
    return restart();
  };
}

describe('a record from a later release', () => {
  test('the calendar’s reminders go on, and it opens again later', async () => {
    await moveIn();
    await saveCalendar('Thursday: Paper');
    const upgrade = fromLaterRelease('calendar');
    await restart();
    expectText('Your calendar could not be read');
    expectNoText('Set up your calendar');
    expect(notifications.scheduled).toHaveLength(1);
    await upgrade();
    expectText('Tomorrow: Paper');
  });

  test('favourites are reported, and a new star does not replace them', async () => {
    await moveIn();
    await tap(item.title);
    await tap('Add to favourites');
    const upgrade = fromLaterRelease('favourites');
    await restart();
    expectText('Your favourites could not be read');
    await tap(item.title);
    await tap('Add to favourites');
    expectText(/^Could not save over data/);
    await restart();
    await openFromMore('Favourites');
    expectText('Your favourites could not be read');
    expectNoText('Tap the star to save items here.');
    await upgrade();
    await openFromMore('Favourites');
    expectText(item.title);
  });

  test('the profile keeps its photo file until the resident starts afresh', async () => {
    await moveIn();
    await takePhoto();
    fromLaterRelease('profile');
    await restart();
    await restart();
    expectText('Your profile could not be read');
    expect(files.size).toBe(1);
    await tap('Start afresh');
    expectNoText('Your profile could not be read');
  });

  test('settings do not pass for a first launch', async () => {
    await moveIn();
    const upgrade = fromLaterRelease('settings');
    await restart();
    expectNoText('Continue');
    expect(
      screen.getByText('Your settings could not be read', {
        includeHiddenElements: true,
      }),
    ).toBeTruthy();
    await upgrade();
    expectText('Weather: Pozzuoli');
  });

  test('alerts that were notified are not notified again', async () => {
    replies['feed.test'] = feedWith({alerts: [alert]});
    await moveIn();
    fromLaterRelease('notifiedAlerts');
    await restart();
    expect(notifications.shown).toHaveLength(1);
  });
});

describe('on a full disk', () => {
  test('a tap on a tile says so, and the offline directory stays', async () => {
    await moveIn();
    await openTab('Waste');
    disk.capacity = 0;
    await tap('Friday: Glass', 'checkbox');
    expectText(/^Could not save/);
    phone.isOnline = false;
    await restart();
    await openTab('Contacts');
    expectText(contact.name);
  });

  test('an alert is shown on Home, and does not notify at every launch', async () => {
    await moveIn();
    disk.capacity = 0;
    replies['feed.test'] = feedWith({alerts: [alert]});
    await restart();
    await restart();
    expectText(alert.text);
    expect(notifications.shown).toEqual([]);
    disk.capacity = Infinity;
    await restart();
    await restart();
    expect(notifications.shown).toHaveLength(1);
  });

  test('Continue still leads to 112', async () => {
    disk.capacity = 0;
    await launch();
    await tap('Pozzuoli', 'radio');
    await tap('Continue');
    expectText(/^Could not save/);
    await openTab('Contacts');
    await tap(/^112/);
    expect(openURL).toHaveBeenCalledWith('tel:112');
  });
});
