import {expect, test} from './support/app';

for (const viewport of [
  {width: 320, height: 568},
  {width: 360, height: 740},
]) {
  test.describe(`at ${viewport.width}×${viewport.height}`, () => {
    test.use({viewport});

    test('each list of towns is in view, on a second visit too', async ({
      app,
      page,
    }) => {
      async function chooseTwice(opener: RegExp) {
        for (const name of ['Aversa', 'Pozzuoli']) {
          await app.button(opener).click();
          const town = page.getByRole('radio', {name, exact: true});
          await expect(town).toBeInViewport({ratio: 1});
          await town.click();
          await expect(app.button(opener)).toContainText(name);
        }
      }
      await app.start();
      await app.button('See all').click();
      await chooseTwice(/^Municipality:/);
      await app.goBack();
      await app.openTab('Contacts');
      await chooseTwice(/^Municipality:/);
      await app.openFromMore('Settings and About');
      await chooseTwice(/^Home municipality/);
    });
  });
}
