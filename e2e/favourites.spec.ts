import {expect, test} from './support/app';
import {EVENT} from './support/replies';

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

  await app.button(EVENT).hover();
  const row = (await app.button(EVENT).boundingBox())!;
  const y = row.y + row.height / 2;
  await page.mouse.move(row.x + row.width - 20, y);
  await page.mouse.down();
  await page.mouse.move(row.x + 20, y, {steps: 12});
  await page.mouse.up();

  await expect(app.text('Tap the star to save items here.')).toBeVisible();
  await expect(app.button(EVENT)).toBeHidden();
});
