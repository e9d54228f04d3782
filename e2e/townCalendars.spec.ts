import {expect, test} from './support/app';
import {CALENDARS} from './support/calendars';

const TILES = ['Organic', 'Paper', 'Plastic/Metal', 'Glass', 'Residual'];

for (const {town, week, answer, rhythm, evenings, exceptions} of CALENDARS) {
  const weeks = rhythm ? 10 : 2;

  test(`the leaflet of ${town}, copied as printed, reminds rightly for ${weeks} weeks`, async ({
    app,
    page,
  }) => {
    await app.start();
    await app.openTab('Waste');
    for (const [day, names] of Object.entries(week)) {
      for (const name of names) {
        if (TILES.includes(name)) {
          await app.tile(`${day}: ${name}`).click();
        } else {
          await app.button(`${day}: Other`).click();
          await page.getByLabel('What is collected?').fill(name);
          await app.button(/Add$/).click();
        }
      }
    }
    if (rhythm) {
      const [bin, ...choices] = rhythm;
      await app.button('Not every week?').click();
      await app.button(bin).click();
      for (const name of choices) {
        await page.getByRole('radio', {name}).or(app.tile(name)).click();
      }
      await app.button('Done').click();
    }
    await app.save();
    await page.getByRole('button', {name: answer, exact: true}).click();

    await page.reload();
    await app.openTab('Waste');
    for (const [day, names] of Object.entries(week)) {
      for (const name of names) {
        await expect(app.button(new RegExp(`^${day}.*${name}`))).toBeVisible();
      }
    }

    await app.liveThrough(weeks * 7);
    expect(await app.notifications()).toEqual(
      Array.from({length: weeks * 7}).flatMap((_, day) => {
        const date = new Date(2027, 2, 22 + day).toDateString().slice(0, 10);
        const due = exceptions?.[date.slice(4)] ?? evenings[day % 7];
        return due ? [`${date} 20:00 Tomorrow: ${due}`] : [];
      }),
    );
  });
}
