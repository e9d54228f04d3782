import {expectText, moveIn, pullToRefresh, restart} from './support/app';

import {alert} from '../services/sampleFeed';
import {notifications} from './support/memoryNotifier';
import {aversa, feedWith, replies} from './support/servers';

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
