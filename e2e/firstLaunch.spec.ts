import {expect, test} from './support/app';

test('the disclaimer and a town lead to Home, once', async ({app, page}) => {
  await page.goto('/');
  await expect(app.text('not an official app')).toBeVisible();
  await page.getByRole('radio', {name: 'Pozzuoli'}).click();
  await app.button('Continue').click();

  await expect(app.text('Weather: Pozzuoli')).toBeVisible();
  await expect(app.text('23°')).toBeVisible();
  await expect(app.text('Set up your calendar')).toBeVisible();

  await page.reload();
  await expect(app.text('Weather: Pozzuoli')).toBeVisible();
  await expect(app.text('not an official app')).toBeHidden();
});
