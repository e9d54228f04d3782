import {expect, test} from './support/app';
import {EVENT} from './support/replies';

test.use({hasTouch: true, isMobile: true});

test('cached news and 112 work offline', async ({app, network, page}) => {
  await app.start();
  await expect(app.text(EVENT)).toBeVisible();
  network.isReachable = false;
  await page.reload();

  await expect(app.text('Offline — last updated')).toBeVisible();
  await expect(app.text(EVENT)).toBeVisible();
  await app.openTab('Contacts');
  await app.button(/^112/).tap();
  await expect.poll(() => app.outbox('opened')).toEqual(['tel:112']);

  network.isReachable = true;
  await app.button('Retry').tap();
  await expect(app.text('Offline — last updated')).toBeHidden();
});

test('the calendar works on a first launch with no network', async ({
  app,
  network,
  page,
}) => {
  network.isReachable = false;
  await page.goto('/');
  await expect(app.text('Connect to load local information')).toBeVisible();
  await app.button('Continue').click();
  await app.saveCalendar('Tuesday: Paper');
  await app.liveThrough(1);
  expect(await app.notifications()).toEqual([
    'Mon Mar 22 20:00 Tomorrow: Paper',
  ]);
});
