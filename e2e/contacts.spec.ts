import {expect, test} from './support/app';
import {HOSPITAL} from './support/replies';

test.beforeEach(async ({app, page}) => {
  await app.start();
  await app.openTab('Contacts');
  await expect(app.button('Centralino del Comune')).toBeVisible();
  await page.getByRole('textbox', {name: 'Search'}).fill('ospedale');
  await expect(app.button('Centralino del Comune')).toBeHidden();
});

test.describe('on a desktop', () => {
  test.use({permissions: ['clipboard-read', 'clipboard-write']});

  test('a contact shows its number to copy', async ({app, page}) => {
    await app.button(HOSPITAL).click();
    await app.button(/Copy$/).click();
    await expect(app.text('Copied')).toBeVisible();
    expect(await page.evaluate(() => navigator.clipboard.readText())).toBe(
      '+390810000001',
    );
    expect(await app.outbox('opened')).toEqual([]);
  });
});

test.describe('on a phone', () => {
  test.use({hasTouch: true, isMobile: true});

  test('a contact opens the dialler', async ({app}) => {
    await app.button(HOSPITAL).tap();
    await expect
      .poll(() => app.outbox('opened'))
      .toEqual(['tel:+390810000001']);
  });
});
