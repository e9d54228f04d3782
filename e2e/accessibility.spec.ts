import {AxeBuilder} from '@axe-core/playwright';
import type {Page} from '@playwright/test';

import {expect, test} from './support/app';
import {EVENT, HOSPITAL} from './support/replies';

/** Checks the screen once it shows `text`. */
async function audit(page: Page, text: string): Promise<void> {
  await expect(
    page.getByText(text).filter({visible: true}).first(),
  ).toBeVisible();
  const {violations} = await new AxeBuilder({page}).setLegacyMode().analyze();
  const faults = violations
    .filter(({impact}) => impact === 'serious' || impact === 'critical')
    .flatMap(({id, nodes}) => nodes.map(({html}) => `${id}: ${html}`));
  expect.soft(faults, `the screen with "${text}"`).toEqual([]);
}

test('first launch, Home and news are accessible', async ({app, page}) => {
  await page.goto('/');
  await audit(page, 'Pozzuoli');
  await app.start();
  await audit(page, '23°');
  await app.button('See all').click();
  await audit(page, 'Politics');
  await app.button(EVENT).click();
  await audit(page, 'Add to favourites');
});

test('the waste screens are accessible', async ({app, page}) => {
  await app.start();
  await app.saveCalendar(
    ...['Organic', 'Paper', 'Plastic/Metal', 'Glass', 'Residual'].map(
      name => `Monday: ${name}`,
    ),
  );
  await audit(page, 'Calendar saved');
  await app.button('Monday: Other').click();
  await audit(page, 'What is collected?');
  await app.goBack();
  await app.button('Reminder late or missing?').click();
  await audit(page, 'Keep this tab open');
});

test('places, contacts and their sheets are accessible', async ({
  app,
  page,
}) => {
  await app.start();
  await app.openTab('Map');
  await audit(page, 'Municipio di Pozzuoli');
  await app.button(HOSPITAL).click();
  await audit(page, 'Directions');
  await app.button('Close').click();
  await app.openTab('Contacts');
  await audit(page, 'Centralino del Comune');
  await app.button('Centralino del Comune').click();
  await audit(page, 'Copy');
});

test('the screens under More are accessible', async ({app, page}) => {
  await app.start();
  await app.openTab('More');
  await audit(page, 'Settings and About');
  for (const [screen, text] of [
    ['Favourites', 'Tap the star'],
    ['Profile', 'Change photo'],
    ['Settings and About', 'Delete all my data'],
  ]) {
    await app.button(screen).click();
    await audit(page, text);
    await app.goBack();
  }
});

test('the questions and a vanished favourite are accessible', async ({
  app,
  network,
  page,
}) => {
  await app.start();
  await app.button(EVENT).click();
  await app.button('Add to favourites').click();
  await app.goBack();
  network.feed.content = [];
  await app.button('Refresh').click();
  await app.openFromMore('Favourites');
  await app.button(EVENT).click();
  await audit(page, 'No longer available');
  await app.goBack();
  await app.goBack();
  for (const [screen, question, text, exit] of [
    ['Profile', 'Change photo', 'Gallery', 'Cancel'],
    ['Settings and About', 'Delete all my data', 'cannot be undone', 'Cancel'],
  ]) {
    await app.button(screen).click();
    await app.button(question).click();
    await audit(page, text);
    await app.button(exit).click();
    await app.goBack();
  }
  await app.button('Settings and About').click();
  await app.button('Home municipality').click();
  await audit(page, 'Trentola Ducenta');
});
