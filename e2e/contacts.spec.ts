import shipped from '../feed/feed.json';
import {expect, test} from './support/app';
import {HOSPITAL} from './support/replies';

async function search(app, page, town?: string) {
  await app.start(town);
  await app.openTab('Contacts');
  await page.getByRole('textbox', {name: 'Search'}).fill('ospedale');
}

test.describe('on a desktop', () => {
  test.use({permissions: ['clipboard-read', 'clipboard-write']});

  test('a contact shows its number to copy', async ({app, page}) => {
    await search(app, page);
    await expect(app.button('Centralino del Comune')).toBeHidden();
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

  test.beforeEach(({network}) => {
    network.feed = shipped;
    network.isOverpassDown = true;
  });

  test('a hospital is found above the keyboard, and opens the dialler', async ({
    app,
    page,
  }) => {
    await search(app, page, 'Bacoli');
    // What a keyboard leaves of a 320 × 568 screen, with the tab bar that it covers.
    await page.setViewportSize({width: 320, height: 568 - 253 + 58});
    await expect(app.text(HOSPITAL)).toBeInViewport({ratio: 1});
    await expect(app.text('081 8552265')).toBeInViewport({ratio: 1});
    await app.text(HOSPITAL).tap();
    await expect
      .poll(() => app.outbox('opened'))
      .toEqual(['tel:+390818552265']);
  });

  test('the emergency numbers are one even row that does not scroll away', async ({
    app,
    page,
  }) => {
    await page.setViewportSize({width: 320, height: 568});
    await app.start('Cesa');
    await app.openTab('Contacts');
    await expect(app.button(/^Comune di Cesa/)).toBeInViewport();
    await app.button(/^Centro antiveleni/).scrollIntoViewIfNeeded();
    await expect(app.button(/^Comune di Cesa/)).not.toBeInViewport();
    const rows = new Set();
    for (const number of [/^112/, /^113/, /^115/, /^118/]) {
      await expect(app.button(number)).toBeInViewport({ratio: 1});
      const {y, width, height} = await app.button(number).boundingBox();
      rows.add([y, width, height].map(Math.round).join());
    }
    expect(rows.size).toBe(1);
  });
});
