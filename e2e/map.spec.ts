import {expect, test} from './support/app';
import {HOSPITAL} from './support/replies';

// A browser shows the places as a list, nearest first.

test.describe('with location allowed', () => {
  test.use({
    permissions: ['geolocation'],
    geolocation: {latitude: 40.83, longitude: 14.075},
  });

  test('a hospital shows its distance and opens driving directions', async ({
    app,
    page,
  }) => {
    await app.start();
    await app.openTab('Map');
    await app.button(HOSPITAL).click();
    await expect(page.getByRole('dialog')).toContainText(HOSPITAL);
    await expect(page.getByRole('dialog')).toContainText('2.2 km');
    await app.button('Directions').click();
    await expect
      .poll(() => app.outbox('opened'))
      .toEqual([
        'https://www.google.com/maps/dir/?api=1&destination=40.85,14.075&travelmode=driving',
      ]);
  });
});

test.describe('with location denied', () => {
  test.use({permissions: []});

  test('a banner shows and the places start from the home town', async ({
    app,
  }) => {
    await app.start('Aversa');
    await app.openTab('Map');
    await expect(app.text('Location off — showing area centre')).toBeVisible();
    await expect(app.button(/Municipio|Ospedale/).first()).toContainText(
      'Municipio di Aversa',
    );
  });
});
