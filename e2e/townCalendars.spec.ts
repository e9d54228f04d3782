import {expect, test} from './support/app';
import {CALENDARS, CUSTOM_LABEL} from './support/calendars';

const FORTNIGHT = Array.from({length: 14}, (_, day) =>
  new Date(2027, 2, 22 + day).toDateString().slice(0, 10),
);

for (const {town, week, evenings} of CALENDARS) {
  test(`the week of ${town} survives a restart and reminds for a fortnight`, async ({
    app,
    page,
  }) => {
    const entries = Object.entries(week).flatMap(([day, names]) =>
      names.map(name => ({day, name})),
    );
    await app.start(town);
    await app.openTab('Waste');
    for (const {day, name} of entries) {
      if (name === CUSTOM_LABEL) {
        await app.button(`${day}: Other`).click();
        await page.getByLabel('What is collected?').fill(name);
        await app.button(/Add$/).click();
      } else {
        await app.tile(`${day}: ${name}`).click();
      }
    }
    await app.save();

    await page.reload();
    await app.openTab('Waste');
    for (const {day, name} of entries) {
      await expect(app.tile(`${day}: ${name}`)).toBeChecked();
    }
    await expect(page.getByRole('checkbox', {checked: true})).toHaveCount(
      entries.length,
    );

    await app.liveThrough(FORTNIGHT.length);
    expect(await app.notifications()).toEqual(
      FORTNIGHT.flatMap((date, day) => {
        const due = evenings[day % 7];
        return due ? [`${date} 20:00 Tomorrow: ${due}`] : [];
      }),
    );
  });
}
