import catalogue from '../messages/it.json';
import {expect, test} from './support/app';
import {audit, reportLargeText} from './support/audit';
import {alertFor, EVENT, HOSPITAL, POZZUOLI} from './support/replies';

// Italian is the longer language, and 320 px the narrowest phone.
test.use({locale: 'it-IT', viewport: {width: 320, height: 568}});

/** The Italian of an English message, up to its first placeholder. */
function it(english: string): string {
  const found = Object.values(catalogue).find(({en}) => en.startsWith(english));
  const exact = Object.values(catalogue).find(({en}) => en === english);
  return (exact ?? found).it.split('{')[0].trim();
}

for (const isLarge of [false, true]) {
  test.describe(
    isLarge
      ? 'nothing is clipped at 200% text'
      : 'axe finds nothing serious, and nothing is clipped',
    () => {
      let check: (text: string) => Promise<void>;
      let tap: (english: string) => Promise<void>;

      test.beforeEach(async ({app, page}) => {
        check = text => audit(page, text, isLarge);
        tap = english => app.button(it(english)).first().click();
        if (isLarge) await reportLargeText(page);
        await page.goto('/');
        await page.getByRole('radio', {name: 'Pozzuoli'}).click();
        if (test.info().title.startsWith('first launch'))
          await check('Pozzuoli');
        await tap('Continue');
      });

      test('first launch, Home and the news', async ({app, network, page}) => {
        await check('23°');
        network.feed.alerts.push(alertFor(POZZUOLI, 'Acqua sospesa'));
        await tap('Refresh');
        await check('Acqua sospesa');
        await tap('See all');
        await check(it('Politics'));
        await tap('Municipality');
        await check('Trentola Ducenta');
        await app.goBack();
        await app.button(EVENT).click();
        await check(it('Add to favourites'));
        network.isReachable = false;
        await page.reload();
        await check(it('Offline'));
      });

      test('the waste screens', async ({app, page}) => {
        await app.openTab('Rifiuti');
        for (const bin of [
          'Indifferenziato',
          'Umido',
          'Carta',
          'Plastica/Metalli',
          'Vetro',
        ]) {
          await app.tile(`Lunedì: ${bin}`).click();
        }
        await check(it('Add the days'));
        await app.button('Lunedì: Aggiungi altro').click();
        await tap('Add');
        await check(it('Write a name'));
        await app.goBack();
        await tap('Not every week?');
        await check(it('Which one is not'));
        await app.button('Lunedì: Vetro').click();
        await page.getByRole('radio', {name: it('Every other week')}).click();
        await check(it('Which is the next date'));
        await page
          .getByRole('radio', {name: it('Some weeks of the month')})
          .click();
        await app.tile('1°').click();
        await check(it('Next dates'));
        await tap('Done');
        await tap('Save');
        await check('Domenica sera');
        await app.openTab('Home');
        await check(it('Tap here to answer'));
        await app.openTab('Rifiuti');
        await app.button('Domenica sera').last().click();
        await check(it('Your week'));
        await tap('Edit');
        await check(it('Goes out on'));
        await app.goBack();
        await tap('Is every reminder a day out?');
        await check(it('Some leaflets'));
        await app.goBack();
        await tap('Reminder late or missing?');
        await check(it('Keep this tab open'));

        await page.clock.setSystemTime(new Date('2027-03-28T20:10:00+02:00'));
        await page.reload();
        await check('Pasquetta');
      });

      test('places, contacts and their sheets', async ({app}) => {
        await app.openTab('Mappa');
        await check('Municipio di Pozzuoli');
        await app.button(HOSPITAL).click();
        await check(it('Directions'));
        await tap('Close');
        await app.openTab('Contatti');
        await check(it('Ambulance'));
        await app.button(/^112/).click();
        await check(it('Copy'));
      });

      test('the screens under More', async ({app}) => {
        await app.openTab('Altro');
        await check(it('Settings and About'));
        await tap('Favourites');
        await check(it('Tap the star'));
        await app.goBack();
        await tap('Profile');
        await tap('Change photo');
        await check(it('Gallery'));
        await app.goBack();
        await tap('Settings and About');
        await check(it('Share the app'));
        await tap('Home municipality');
        await check('Giugliano in Campania');
        await app.goBack();
        await tap('Delete all my data');
        await check(it('Your calendar, reminders'));
      });

      test('a favourite, and one that has vanished', async ({app, network}) => {
        await app.button(EVENT).click();
        await tap('Add to favourites');
        await app.goBack();
        network.feed.content = [];
        await tap('Refresh');
        await app.openTab('Altro');
        await tap('Favourites');
        await check(EVENT);
        await app.button(EVENT).click();
        await check(it('No longer available'));
      });

      test('an unreadable record, and the crash screen', async ({
        app,
        page,
      }) => {
        await page.evaluate(() => {
          const key = Object.keys(localStorage).find(name =>
            name.endsWith('settings'),
          );
          localStorage.setItem(key.replace('settings', 'favourites'), '{');
        });
        await page.reload();
        await check(it('Your favourites could not be read'));
        await page.evaluate(() => {
          Object.assign(Date.prototype, {
            getHours() {
              throw new Error('Broken on purpose');
            },
          });
        });
        await app.openTab('Rifiuti');
        await check(it('Something went wrong'));
        await expect(page.getByRole('button')).toBeInViewport();
      });
    },
  );
}
