import {expect, test} from './support/app';
import {alertFor, AVERSA, POZZUOLI} from './support/replies';

test('each alert for the home town is notified once', async ({
  app,
  network,
  page,
}) => {
  const titles = async () =>
    (await app.outbox('shown')).map(({title}) => title);
  await app.start();
  await app.openFromMore('Settings and About');
  await page.getByRole('switch', {name: 'Civic alerts'}).check();
  await app.button('Allow notifications').click();
  await app.goBack();
  await app.openTab('Home');

  network.feed.alerts.push(
    alertFor(POZZUOLI, 'Acqua sospesa'),
    alertFor(AVERSA, 'Mercato chiuso'),
  );
  await app.button('Refresh').click();
  await expect(app.text('Acqua sospesa')).toBeVisible();
  await expect.poll(titles).toEqual(['Acqua sospesa']);

  // Each later alert proves that its refresh has finished.
  network.feed.alerts.push(alertFor(POZZUOLI, 'Strada chiusa'));
  await app.button('Refresh').click();
  await expect.poll(titles).toEqual(['Acqua sospesa', 'Strada chiusa']);

  network.feed.alerts.push(alertFor(POZZUOLI, 'Vento forte'));
  await page.reload();
  await expect
    .poll(titles)
    .toEqual(['Acqua sospesa', 'Strada chiusa', 'Vento forte']);
});
