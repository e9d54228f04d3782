import {expect, test} from './support/app';

test('deleting everything returns to first launch with no reminder left', async ({
  app,
}) => {
  await app.start();
  await app.saveCalendar('Tuesday: Paper');
  await app.openFromMore('Settings and About');
  await app.button('Delete all my data').click();
  await app.button(/Delete$/).click();
  await expect(app.button('Continue')).toBeVisible();

  await app.liveThrough(7);
  expect(await app.notifications()).toEqual([]);

  await app.start();
  await app.openTab('Waste');
  await expect(app.tile('Tuesday: Paper')).not.toBeChecked();
});
