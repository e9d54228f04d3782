import {expect, test} from './support/app';

test.beforeEach(async ({app}) => {
  await app.start();
  await app.saveCalendar('Tuesday: Paper', 'Tuesday: Glass');
});

test('a Tuesday collection is announced every Monday at 20:00', async ({
  app,
}) => {
  await app.liveThrough(8);
  expect(await app.notifications()).toEqual([
    'Mon Mar 22 20:00 Tomorrow: Paper, Glass',
    'Mon Mar 29 20:00 Tomorrow: Paper, Glass',
  ]);
});

test('a new time replaces the old reminder', async ({app, page}) => {
  await page.getByLabel('Reminder time').fill('19:30');
  await app.liveThrough(7, '19:30');
  expect(await app.notifications()).toEqual([
    'Mon Mar 22 19:30 Tomorrow: Paper, Glass',
  ]);
});

test('the switch stops the reminders', async ({app, page}) => {
  await page.getByRole('switch', {name: 'Reminders'}).click();
  await app.liveThrough(2);
  expect(await app.notifications()).toEqual([]);
});

test.describe('with notifications denied', () => {
  test.use({promptAnswer: 'denied'});

  test('the calendar is saved and a banner says reminders are off', async ({
    app,
    page,
  }) => {
    await expect(app.text('Reminders are off')).toBeVisible();
    await page.reload();
    await app.openTab('Waste');
    await expect(app.button(/Tuesday.*Paper.*Glass/)).toBeVisible();
    await expect(app.text('Reminders are off')).toBeVisible();
    await app.liveThrough(1);
    expect(await app.notifications()).toEqual([]);
  });
});
