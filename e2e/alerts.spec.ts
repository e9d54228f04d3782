import {expect, test} from './support/app';
import {alertFor, AVERSA, POZZUOLI} from './support/replies';

test('from a fresh install, each alert for the home town is notified once', async ({
  app,
  network,
  page,
}) => {
  const titles = async () =>
    (await app.outbox('shown')).map(({title}) => title);
  network.feed.alerts.push(
    alertFor(POZZUOLI, 'Acqua sospesa'),
    alertFor(AVERSA, 'Mercato chiuso'),
  );
  await app.start();
  await expect(app.text('Acqua sospesa')).toBeInViewport();
  await expect(app.button('Allow notifications')).toBeInViewport();
  await app.doubleTap(app.button('Allow notifications'));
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

test('a tapped notification brings its alert into view, each time', async ({
  app,
  network,
  page,
}) => {
  await page.setViewportSize({width: 320, height: 568});
  for (let n = 0; n < 5; n++) {
    network.feed.alerts.push(alertFor(POZZUOLI, `Avviso ${n}`));
  }
  await app.start();
  // Keeps what the app shows, so that the test can tap it.
  await page.evaluate(() => {
    window.held = {};
    window.Notification = new Proxy(Notification, {
      construct: (Real, args) => (window.held[args[0]] = new Real(...args)),
    });
  });
  await app.button('Allow notifications').click();
  await expect.poll(() => app.outbox('shown')).toHaveLength(5);
  await expect(app.text('Avviso 0')).toBeHidden();

  for (const tab of ['Home', 'Contacts']) {
    await app.button('See all').scrollIntoViewIfNeeded();
    await app.openTab(tab);
    await page.evaluate(() => window.held['Avviso 0'].onclick());
    await expect(app.text('Avviso 0')).toBeInViewport();
    await expect(app.text('Until 23 March 2027, 08:00')).toBeInViewport();
  }
});
