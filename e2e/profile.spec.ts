import {expect, test} from './support/app';

test('a photo is kept as a 512 px JPEG after a restart', async ({
  app,
  page,
}) => {
  const photo = page.getByRole('img', {name: 'Profile photo'}).last();
  await app.start();
  await app.openFromMore('Profile');
  await app.button('Change photo').click();
  const chooser = page.waitForEvent('filechooser');
  await app.button('Camera').click();
  await (await chooser).setFiles('assets/icon.png');
  await expect(photo).toBeVisible();

  await page.reload();
  await app.openFromMore('Profile');
  await expect(photo).toHaveAttribute('src', /^data:image\/jpeg/);
  await expect(photo).toHaveJSProperty('naturalWidth', 512);
});
