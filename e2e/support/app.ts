import {test as base, expect, type Locator, type Page} from '@playwright/test';

import {standInForSystem, type Outbox} from './browser';
import {Network} from './network';
import {START} from './replies';

const MINUTE = 60_000;

/** The app as a resident handles it. */
export class App {
  constructor(private readonly page: Page) {}

  text(text: string | RegExp) {
    return this.page.getByText(text).filter({visible: true}).first();
  }

  button(name: string | RegExp) {
    return this.page.getByRole('button', {name});
  }

  tile(name: string) {
    return this.page.getByRole('checkbox', {name, exact: true});
  }

  async start(town = 'Pozzuoli'): Promise<void> {
    await this.page.goto('/');
    await this.page.getByRole('radio', {name: town}).click();
    await this.button('Continue').click();
    await expect(this.text('Set up your calendar')).toBeVisible();
  }

  /** Two real clicks on one spot, whatever has come under it in between. */
  async doubleTap(target: Locator): Promise<void> {
    await target.click({trial: true});
    const {x, y, width, height} = (await target.boundingBox())!;
    const spot = [x + width / 2, y + height / 2] as const;
    // The page's clock is held, so that a busy machine cannot stretch the gap.
    const now = await this.page.evaluate(() => Date.now());
    await this.page.clock.pauseAt(now + 5000);
    await this.page.mouse.click(...spot);
    await this.page.clock.runFor(350);
    await this.page.mouse.click(...spot);
    await this.page.clock.resume();
  }

  async openTab(name: string): Promise<void> {
    await this.page.getByRole('tab', {name}).click();
  }

  async openFromMore(name: string): Promise<void> {
    await this.openTab('More');
    await this.button(name).click();
  }

  async goBack(): Promise<void> {
    await this.page.getByLabel(/back$/i).filter({visible: true}).click();
  }

  async save(): Promise<void> {
    await this.button(/Save$/).click();
    await expect(this.text('Your week')).toBeVisible();
  }

  async saveCalendar(...tiles: string[]): Promise<void> {
    await this.openTab('Waste');
    for (const name of tiles) await this.tile(name).click();
    await this.save();
  }

  outbox<Key extends keyof Outbox>(key: Key): Promise<Outbox[Key]> {
    return this.page.evaluate(
      name => JSON.parse(sessionStorage.getItem(name) ?? '[]'),
      key,
    );
  }

  /** Each notification so far, as "Mon Mar 22 20:00 Tomorrow: Paper". */
  async notifications(): Promise<string[]> {
    return (await this.outbox('shown')).map(({at, body}) => `${at} ${body}`);
  }

  /**
   * Jumps to a minute before `time` each day and runs through it. A notification
   * due at any other time is delivered by a jump, and so shows the wrong time.
   */
  async liveThrough(days: number, time = '20:00'): Promise<void> {
    for (let day = 0; day < days; day++) {
      const due = await this.page.evaluate(at => {
        const next = new Date();
        const [hours, minutes] = at.split(':').map(Number);
        next.setHours(hours, minutes, 0, 0);
        if (next.getTime() <= Date.now()) next.setDate(next.getDate() + 1);
        return next.getTime();
      }, time);
      await this.page.clock.pauseAt(due - MINUTE);
      await this.page.clock.runFor(2 * MINUTE);
    }
    await this.page.clock.resume();
  }
}

type Fixtures = {
  promptAnswer: NotificationPermission;
  network: Network;
  app: App;
};

export const test = base.extend<Fixtures>({
  promptAnswer: ['granted', {option: true}],
  network: [
    async ({context}, provide) => {
      const network = new Network();
      await network.attach(context);
      await provide(network);
      expect(network.violations, 'forbidden requests').toEqual([]);
    },
    {auto: true},
  ],
  async app({page, promptAnswer}, provide) {
    const errors: string[] = [];
    page.on('pageerror', error => errors.push(error.message));
    await page.clock.install({time: new Date(START)});
    await page.addInitScript(standInForSystem, promptAnswer);
    await provide(new App(page));
    expect(errors, 'uncaught errors').toEqual([]);
  },
});

export {expect};
