import type {Locator} from '@playwright/test';

import {expect, test} from './support/app';
import {EVENT, HOSPITAL} from './support/replies';

async function swipe(row: Locator) {
  const {mouse} = row.page();
  await row.hover();
  const {x, y, width, height} = (await row.boundingBox())!;
  await mouse.move(x + width - 20, y + height / 2);
  await mouse.down();
  await mouse.move(x + 20, y + height / 2, {steps: 12});
  await mouse.up();
}

test('a starred event is listed until it is swiped away', async ({
  app,
  page,
}) => {
  await app.start();
  await app.button(EVENT).click();
  await app.button('Add to favourites').click();
  await expect(app.button('Remove from favourites')).toBeVisible();
  await page.reload();
  await app.openFromMore('Favourites');

  await swipe(app.button(EVENT));

  await expect(app.text('Tap the star to save items here.')).toBeVisible();
  await expect(app.button(EVENT)).toBeHidden();
});

test('after a swipe the other rows open, and the swipe can be undone', async ({
  app,
  page,
}) => {
  await app.start();
  await app.button(EVENT).click();
  await app.button('Add to favourites').click();
  await app.goBack();
  await app.openTab('Map');
  await app.button(HOSPITAL).click();
  await app.button('Add to favourites').click();
  await app.button('Close').click();
  await app.openFromMore('Favourites');

  await swipe(app.button(HOSPITAL));
  await expect(app.button('Undo')).toBeInViewport({ratio: 1});
  await app.button(EVENT).click();
  await expect(app.button('Open on map')).toBeVisible();
  await app.goBack();

  await app.button('Undo').click();
  await app.button(HOSPITAL).click();
  await expect(page.getByRole('dialog').getByText(HOSPITAL)).toBeInViewport();
});
