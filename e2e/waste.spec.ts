import {expect, test} from './support/app';
import {CALENDARS} from './support/calendars';

const DAYS = [
  'Monday',
  'Tuesday',
  'Wednesday',
  'Thursday',
  'Friday',
  'Saturday',
  'Sunday',
];
const TILES = Object.entries(CALENDARS[0].week).flatMap(([day, names]) =>
  names.map(name => `${day}: ${name}`),
);

test.use({viewport: {width: 360, height: 740}});

test.beforeEach(async ({app, page}) => {
  await app.start();
  await app.saveCalendar(...TILES);
  await expect(app.button('Sunday evening')).toBeInViewport({ratio: 1});
  await app.button('Sunday evening').click();
  await expect(page.getByText('When do you put out')).toBeHidden();
});

test('the card and all seven rows fit on the screen, with room for a phone’s own bars', async ({
  app,
  page,
}) => {
  await page.setViewportSize({width: 360, height: 740 - 40});
  await expect(page.getByText('Put it out tonight').last()).toBeInViewport({
    ratio: 1,
  });
  for (const day of DAYS) {
    await expect(app.button(new RegExp(`^${day}`))).toBeInViewport({ratio: 1});
  }
  await expect(app.button(/^Tuesday Tonight/)).toBeVisible();
  await expect(app.button(/^Thursday/).getByText('Paper')).toHaveCSS(
    'font-size',
    '16px',
  );
});

test('a row opens the editor at its day, the second time too', async ({
  app,
}) => {
  for (const day of ['Friday', 'Sunday', 'Monday']) {
    await app.button(new RegExp(`^${day}`)).click();
    await expect(app.tile(`${day}: Organic`)).toBeInViewport({ratio: 1});
    await expect(app.tile(`${day}: Residual`)).toBeInViewport({ratio: 1});
    await app.goBack();
  }
});

test('tiles have one width, and no tick moves anything', async ({
  app,
  page,
}) => {
  await app.button(/Edit$/).click();
  const boxes = () =>
    page
      .getByRole('checkbox')
      .or(app.button('Save'))
      .evaluateAll(all => all.map(one => one.getBoundingClientRect().toJSON()));
  await app.tile('Monday: Glass').click({trial: true});
  const before = await boxes();
  expect(new Set(before.slice(0, -1).map(({width}) => width)).size).toBe(1);
  for (const name of ['Monday: Glass', 'Monday: Organic', 'Monday: Glass']) {
    await app.tile(name).click();
    expect(await boxes()).toEqual(before);
  }
});

test('a double tap on Save stays on Waste, and one on Discard can still be undone', async ({
  app,
  page,
}) => {
  await app.button(/Edit$/).click();
  await app.tile('Sunday: Glass').click();
  await app.doubleTap(app.button('Discard changes'));
  await expect(app.tile('Sunday: Glass')).not.toBeChecked();
  await expect(app.button('Bring them back')).toBeInViewport();
  await app.button('Bring them back').click();
  await app.doubleTap(app.button('Save'));
  await expect(page.getByRole('tab', {name: 'Waste'})).toHaveAttribute(
    'aria-selected',
    'true',
  );
  await expect(app.button(/^Sunday.*Glass/)).toBeVisible();
});
