import type {Locator, Page} from '@playwright/test';

import {PLACES_URL} from './support/addresses';
import {expect, test} from './support/app';
import {HOSPITAL} from './support/replies';

/** Its sheet is taller than the smallest screen. */
const TALL_PLACE = {
  elements: [
    {
      type: 'node',
      id: 1,
      lat: 40.85,
      lon: 14.075,
      tags: {
        amenity: 'hospital',
        name: HOSPITAL,
        'addr:street': 'Via di Prova',
        phone: '081 0000001',
        opening_hours: 'Mo-Fr 08:00-12:00,15:00-17:00; Sa 08:00-12:00; Su off',
      },
    },
  ],
};

const serveTallPlace = (page: Page) =>
  page.route(PLACES_URL, route =>
    route.fulfill({
      json: TALL_PLACE,
      headers: {'Access-Control-Allow-Origin': '*'},
    }),
  );

/** The unluckiest double tap: the second lands on `next`, wherever this layout puts it. */
async function tapThenAt(first: Locator, next: Locator) {
  const page = first.page();
  await first.click({trial: true});
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 5000);
  await first.click({force: true});
  for (let frame = 0; frame < 9; frame++) await page.clock.runFor(50);
  await expect(next).toBeInViewport({ratio: 0.5});
  await next.click({force: true});
  await page.clock.resume();
}

/** Waits until the sheet has slid in, without the scrolling that a click would do. */
async function expectSheet(page: Page, action: string | RegExp) {
  const sheet = page.getByRole('dialog');
  await expect(sheet.getByRole('heading')).toBeInViewport({ratio: 1});
  await expect(sheet.getByRole('button', {name: action})).toBeInViewport({
    ratio: 1,
  });
  await expect(page.getByTestId('tapShield')).toHaveCount(0);
}

for (const viewport of [
  {width: 320, height: 568},
  {width: 360, height: 740},
]) {
  test.describe(`at ${viewport.width}×${viewport.height}`, () => {
    test.use({viewport});

    test('each list of towns is in view, on a second visit too', async ({
      app,
      page,
    }) => {
      async function chooseTwice(opener: RegExp) {
        for (const name of ['Aversa', 'Pozzuoli']) {
          await app.button(opener).click();
          const town = page.getByRole('radio', {name, exact: true});
          await expect(town).toBeInViewport({ratio: 1});
          await town.click();
          await expect(app.button(opener)).toContainText(name);
        }
      }
      await app.start();
      await app.button('See all').click();
      await chooseTwice(/^Municipality:/);
      await app.goBack();
      await app.openTab('Contacts');
      await chooseTwice(/^Municipality:/);
      await app.openFromMore('Settings and About');
      await chooseTwice(/^Home municipality/);
    });

    test('each sheet is in view, on a second open too', async ({app, page}) => {
      async function openTwice(
        opener: string,
        action: string | RegExp,
        exit: string,
      ) {
        for (let round = 0; round < 2; round++) {
          await app.button(opener).click();
          await expectSheet(page, action);
          await app.button(exit).click();
          await expect(page.getByRole('dialog')).toBeHidden();
        }
      }
      await serveTallPlace(page);
      await app.start();
      await app.openTab('Map');
      await openTwice(HOSPITAL, 'Directions', 'Close');
      await app.openTab('Contacts');
      await openTwice('Centralino del Comune', 'Copy', 'Close');
      await app.openFromMore('Settings and About');
      await openTwice('Delete all my data', /Delete$/, 'Cancel');
    });

    test('a sheet drags shut, and holds the focus while it is open', async ({
      app,
      page,
    }) => {
      const sheet = page.getByRole('dialog');
      await app.start();
      await app.openTab('Map');
      await app.button(HOSPITAL).click();
      await expectSheet(page, 'Close');
      for (let stop = 0; stop < 6; stop++) {
        await page.keyboard.press('Tab');
        expect(
          await sheet.evaluate(node =>
            node.parentElement!.contains(document.activeElement),
          ),
        ).toBe(true);
      }
      await sheet.getByRole('heading').hover();
      await page.mouse.down();
      await page.mouse.move(viewport.width / 2, viewport.height - 10, {
        steps: 12,
      });
      await page.mouse.up();
      await expect(sheet).toBeHidden();
      await app.button(HOSPITAL).click();
      await expectSheet(page, 'Directions');
    });

    test('a double tap on "Delete all my data" leaves the question waiting', async ({
      app,
      page,
    }) => {
      await app.start();
      await app.openFromMore('Settings and About');
      await tapThenAt(app.button('Delete all my data'), app.button(/Delete$/));
      await expectSheet(page, /Delete$/);
      await app.doubleTap(app.button(/Delete$/));
      await expect(app.button('Continue')).toBeVisible();
      await expect(page.getByRole('radio', {checked: true})).toHaveCount(0);
    });

    test('a double tap on a place only opens it', async ({app, page}) => {
      await app.start();
      await app.openTab('Map');
      for (const name of ['Municipio di Pozzuoli', HOSPITAL]) {
        await app.doubleTap(app.button(name));
        await expectSheet(page, 'Add to favourites');
        await app.doubleTap(app.button('Close'));
        await expect(page.getByRole('dialog')).toBeHidden();
      }
      await tapThenAt(app.button(HOSPITAL), app.button('Directions'));
      await expectSheet(page, 'Directions');
      expect(await app.outbox('opened')).toEqual([]);
    });

    test('a double tap on "Add" changes no bin on the page beneath', async ({
      app,
      page,
    }) => {
      await app.start();
      await app.openTab('Waste');
      await app.button('Tuesday: Other').click();
      await page.getByLabel('What is collected?').fill('Nappies');
      await tapThenAt(app.button(/^Add$/), app.tile('Tuesday: Paper'));
      await expect(app.tile('Tuesday: Nappies')).toBeChecked();
      await expect(page.getByRole('checkbox', {checked: true})).toHaveCount(1);
    });
  });
}

test.describe('on a short touch screen', () => {
  test.use({
    viewport: {width: 320, height: 440},
    hasTouch: true,
    isMobile: true,
  });

  test('a finger scrolls a tall sheet to its last button', async ({
    app,
    context,
    page,
  }) => {
    await serveTallPlace(page);
    await app.start();
    await app.openTab('Map');
    await app.button(HOSPITAL).click();
    await expectSheet(page, 'Directions');
    await expect(app.button('Close')).not.toBeInViewport();
    const browser = await context.newCDPSession(page);
    const touch = (type: 'touchStart' | 'touchMove' | 'touchEnd', y?: number) =>
      browser.send('Input.dispatchTouchEvent', {
        type,
        touchPoints: y ? [{x: 10, y}] : [],
      });
    await touch('touchStart', 420);
    for (let y = 400; y > 60; y -= 20) await touch('touchMove', y);
    await touch('touchEnd');
    await expect(app.button('Close')).toBeInViewport({ratio: 1});
  });
});
