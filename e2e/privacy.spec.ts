import {FEED_URL, ORIGIN, PLACES_URL, WEATHER_URL} from './support/addresses';
import {expect, test} from './support/app';
import {EVENT, HOSPITAL} from './support/replies';

const IMAGE = 'https://images.test/concert.png';
const NAME = 'Segretissima';
const LABEL = 'Pannolini';
const POSITION = {latitude: 40.8377, longitude: 14.0751};

test.use({permissions: ['geolocation'], geolocation: POSITION});

test('no screen sends a cookie, or anything about the resident', async ({
  app,
  context,
  network,
  page,
}) => {
  Object.assign(network.feed.content[0], {imageUrl: IMAGE});
  await context.addCookies(
    [IMAGE, WEATHER_URL, PLACES_URL].map(url => ({
      url,
      name: 'visitor',
      value: '1',
      sameSite: 'None',
      secure: true,
    })),
  );
  await page.route(IMAGE, route =>
    route.fulfill({
      path: 'assets/favicon.png',
      headers: {'Access-Control-Allow-Origin': '*'},
    }),
  );
  const requests = [];
  page.on('request', request => requests.push(request));

  await app.start();
  await app.openFromMore('Profile');
  await page.getByRole('textbox').fill(NAME);
  await app.goBack();
  await app.openTab('Waste');
  await app.button('Monday: Other').click();
  await page.getByRole('textbox').fill(LABEL);
  await app.button('Add').click();
  await app.save();
  await app.button('Reminder late or missing?').click();
  await app.goBack();
  await app.openTab('Map');
  await app.button(HOSPITAL).click();
  await app.button('Add to favourites').click();
  await app.button('Close').click();
  await app.openTab('Contacts');
  await page.getByRole('textbox').fill(NAME);
  await app.openTab('Home');
  await app.button('Refresh').click();
  await app.button('See all').click();
  await app.button(EVENT).click();
  await expect(page.locator(`img[src="${IMAGE}"]`)).toBeVisible();
  await app.goBack();
  await app.goBack();
  for (const screen of ['Favourites', 'Settings and About']) {
    await app.openFromMore(screen);
    await app.goBack();
  }

  const outside = requests.filter(
    request => request.url() === FEED_URL || !request.url().startsWith(ORIGIN),
  );
  expect(new Set(outside.map(request => request.url().split('?')[0]))).toEqual(
    new Set([FEED_URL, WEATHER_URL, PLACES_URL, IMAGE]),
  );
  for (const request of outside) {
    const headers = await request.allHeaders();
    expect(headers).not.toHaveProperty('cookie');
    const sent = JSON.stringify([request.url(), request.postData(), headers]);
    for (const secret of [NAME, LABEL, ...Object.values(POSITION)]) {
      expect(sent).not.toContain(String(secret));
    }
  }
});
