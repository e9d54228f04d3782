import {expect, test} from './support/app';
import {reportLargeText} from './support/audit';
import {readFileSync} from 'node:fs';
const dbl = readFileSync('e2e/support/audit.ts', 'utf8')
  .match(/function doubleText[\s\S]*?\n}\n/)[0]
  .replace(': void', '')
  .replace('<HTMLElement>', '');
for (const [n, width, height, large] of [
  ['a', 320, 568, false],
  ['b', 360, 740, false],
  ['c', 360, 740, true],
])
  test.describe(n, () => {
    test.use({locale: 'it-IT', viewport: {width, height}});
    test('shots ' + n, async ({app, page}) => {
      if (large) await reportLargeText(page);
      let i = 0;
      const shot = async (w = 700) => {
        await page.waitForTimeout(w);
        if (large) await page.evaluate(`(${dbl})()`);
        await page.screenshot({
          path: `/tmp/shots/${n}${String(++i).padStart(2, '0')}.png`,
        });
      };
      const b = x => app.button(x).click();
      const hide = () => page.clock.fastForward(8000);
      await page.goto('/');
      await page.getByRole('radio', {name: 'Pozzuoli'}).click();
      await b('Continua');
      await shot();
      await app.openTab('Rifiuti');
      await shot();
      for (const t of [
        'Lunedì: Indifferenziato',
        'Martedì: Umido',
        'Martedì: Vetro',
        'Mercoledì: Carta',
        'Mercoledì: Plastica/Metalli',
        'Giovedì: Indifferenziato',
        'Venerdì: Umido',
        'Domenica: Umido',
        'Domenica: Plastica/Metalli',
      ])
        await app.tile(t).click();
      await shot();
      await b(/Salva$/);
      await shot();
      await hide();
      await app.openTab('Home');
      await shot();
      await app.openTab('Rifiuti');
      await page
        .getByRole('button', {name: 'Lunedì sera', exact: true})
        .click();
      await hide();
      await page
        .getByText('Da mettere fuori stasera')
        .last()
        .scrollIntoViewIfNeeded();
      await shot();
      await app.button(/arriva tardi/).scrollIntoViewIfNeeded();
      await shot();
      await b(/^Giovedì/);
      await shot();
      await b(/Non tutte/);
      await shot();
      await b('Giovedì sera: Indiff');
      await page.getByRole('radio', {name: 'alterne'}).click();
      await page.getByRole('radio', {name: '1 aprile'}).click();
      await shot();
      await page.getByRole('radio', {name: 'Alcune'}).click();
      await app.tile('1°').click();
      await app.tile('3°').click();
      await shot();
      await b('Fatto');
      await shot();
      await b(/Salva$/);
      await hide();
      await page.clock.setSystemTime(new Date('2027-03-25T19:00:00+01:00'));
      await page.reload();
      await app.openTab('Rifiuti');
      await shot();
      await page.clock.setSystemTime(new Date('2027-03-28T19:00:00+02:00'));
      await page.reload();
      await shot();
    });
  });
