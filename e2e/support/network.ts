import type {BrowserContext, Route} from '@playwright/test';

import {FEED_URL, HOST, ORIGIN, PLACES_URL, WEATHER_URL} from './addresses';
import {FEED, FORECAST, PLACES} from './replies';

/** Answers for the three services, and refuses and records anything else. */
export class Network {
  feed = structuredClone(FEED);
  isReachable = true;
  isOverpassDown = false;
  readonly violations: string[] = [];

  async attach(context: BrowserContext): Promise<void> {
    // Without a cookie to send, a request that sends cookies would pass.
    await context.addCookies([
      {name: 'visitor', value: '1', domain: HOST, path: '/feed.json'},
    ]);
    await context.route('**/*', route => this.answer(route));
  }

  private async answer(route: Route): Promise<void> {
    const request = route.request();
    const {origin, pathname} = new URL(request.url());
    const replies: Record<string, object> = {
      [`GET ${FEED_URL}`]: this.feed,
      [`GET ${WEATHER_URL}`]: FORECAST,
      [`POST ${PLACES_URL}`]: PLACES,
    };
    const name = `${request.method()} ${origin}${pathname}`;
    const json = replies[name];
    if (!json && origin === ORIGIN) return route.continue();
    if (!json || (await request.headerValue('cookie'))) {
      this.violations.push(json ? `${name} with a cookie` : name);
      return route.abort();
    }
    if (!this.isReachable) return route.abort('internetdisconnected');
    const status = json === PLACES && this.isOverpassDown ? 504 : 200;
    return route.fulfill({
      json,
      status,
      headers: {'Access-Control-Allow-Origin': '*'},
    });
  }
}
