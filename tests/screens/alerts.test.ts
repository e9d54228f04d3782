import {
  expectText,
  moveIn,
  openFromMore,
  pullToRefresh,
  restart,
  settle,
} from './support/app';

import {alert} from '../services/sampleFeed';
import {notifications} from './support/memoryNotifier';
import {aversa, feedWith, replies} from './support/servers';
import {fireEvent, screen} from '@testing-library/react-native';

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

test('with the alerts switch off, a new alert is not notified', async () => {
  await moveIn();
  await openFromMore('Settings and About');
  fireEvent(screen.getByLabelText('Civic alerts'), 'valueChange', false);
  await settle();
  replies['feed.test'] = feedWith({alerts: [alert]});
  await restart();
  expectText(alert.text);
  expect(notifications.shown).toEqual([]);
});

test('an alert that the phone would not show is notified once it would', async () => {
  notifications.status = 'blocked';
  replies['feed.test'] = feedWith({alerts: [alert]});
  await moveIn();
  expect(notifications.shown).toEqual([]);
  notifications.status = 'allowed';
  await restart();
  expect(notifications.shown).toHaveLength(1);
});
