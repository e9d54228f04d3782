import {QueryClient} from '@tanstack/react-query';
import type {RequestListener} from 'node:http';
import {gzipSync} from 'node:zlib';

import {feedQuery} from '../../src/stores/feedQuery';
import {createFeedSource} from '../../src/services/feedSource';
import type {KeyValueStore} from '../../src/services/storage';
import {fakeTimeouts, serveOnLoopback} from './loopback';
import {contact, sampleFeed} from './sampleFeed';

const server = serveOnLoopback();
const next = JSON.stringify(sampleFeed({feedVersion: 'two'}));
const huge = next.padEnd(10_000_001);

const serve =
  (feed: object): RequestListener =>
  (_, reply) =>
    reply.end(JSON.stringify(feed));

afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

function launch(caches: KeyValueStore) {
  const client = new QueryClient({
    defaultOptions: {queries: {retry: false, gcTime: Infinity}},
  });
  const query = feedQuery(createFeedSource(server.url), caches);
  const state = client
    .getQueryCache()
    .build(client, client.defaultQueryOptions(query));
  return {
    shown: () => state.state.data,
    refresh(answer: RequestListener) {
      server.answer = answer;
      return client.fetchQuery({...query, staleTime: 0});
    },
  };
}

async function withCache() {
  const stored = new Map<string, string>();
  const caches: KeyValueStore = {
    get: key => stored.get(key),
    set: (key, value) => Boolean(stored.set(key, value)),
  };
  const app = launch(caches);
  const cached = await app.refresh(serve(sampleFeed()));
  return {
    ...app,
    caches,
    stored,
    cached,
    expectCacheIntact() {
      expect(app.shown()).toEqual(cached);
      expect(launch(caches).shown()).toMatchObject(cached);
    },
  };
}

test.each<[string, RequestListener, RegExp]>([
  ['an error', (_, reply) => reply.writeHead(503).end(next), /503/],
  ['a captive portal', (_, reply) => reply.end('<html>Sign in</html>'), /JSON/],
  ['an empty reply', (_, reply) => reply.end(), /JSON/],
  ['a cut-off file', (_, reply) => reply.end(next.slice(0, -9)), /JSON/],
  [
    'a dropped connection',
    (_, reply) => reply.write(next.slice(0, 99), () => reply.destroy()),
    /terminated|fetch failed/,
  ],
  ['a file over 10 MB', (_, reply) => reply.end(huge), /over 10000000/],
  [
    'a file that unpacks to over 10 MB',
    (_, reply) =>
      reply.writeHead(200, {'Content-Encoding': 'gzip'}).end(gzipSync(huge)),
    /over 10000000/,
  ],
  [
    'a file that is over 10 MB in bytes but not in characters',
    (_, reply) => {
      reply.write(next.slice(0, -1));
      reply.end(`,"pad":"${'à'.repeat(5_000_000)}"}`);
    },
    /over 10000000/,
  ],
  [
    'a length over 10 MB, whose body is not waited for,',
    (_, reply) =>
      reply.writeHead(200, {'Content-Length': 10_000_001}).write('{'),
    /over 10000000/,
  ],
  [
    'UTF-16',
    (_, reply) => reply.end(Buffer.from(`\uFEFF${next}`, 'utf16le')),
    /not UTF-8/,
  ],
  [
    'Latin-1',
    (_, reply) => reply.end(Buffer.from(next, 'latin1')),
    /not UTF-8/,
  ],
  [
    'a feed with no town',
    (_, reply) => reply.end(JSON.stringify(sampleFeed({municipalities: []}))),
    /no usable town/,
  ],
])('%s keeps the cache', async (_, answer, reason) => {
  const app = await withCache();
  await expect(app.refresh(answer)).rejects.toMatchObject({
    message: expect.stringMatching(reason),
  });
  app.expectCacheIntact();
});

test.each([
  ['before its headers', ''],
  ['in its body', next.slice(0, 99)],
])(
  'a reply that stalls %s is given up at 10 s and keeps the cache',
  async (_, start) => {
    const app = await withCache();
    fakeTimeouts();
    const failed = jest.fn();
    let refresh;
    await new Promise(stalled => {
      refresh = app
        .refresh((_request, reply) =>
          start ? reply.write(start, stalled) : stalled(null),
        )
        .catch(failed);
    });
    await jest.advanceTimersByTimeAsync(9_999);
    expect(failed).not.toHaveBeenCalled();
    await jest.advanceTimersByTimeAsync(1);
    await refresh;
    expect(failed).toHaveBeenCalledWith(new Error('The request was given up'));
    app.expectCacheIntact();
  },
);

test('a good file replaces the cache, without its one bad record', async () => {
  const app = await withCache();
  const feed = sampleFeed({
    feedVersion: 'two',
    contacts: [{id: 'bad'}, contact],
  });
  await app.refresh((_, reply) => reply.end(`\uFEFF${JSON.stringify(feed)}`));
  expect(launch(app.caches).shown()?.value).toMatchObject({
    feedVersion: 'two',
    contacts: [{id: 'hall'}],
  });
});

test('an accent split between two packets is read whole', async () => {
  const app = await withCache();
  const bytes = Buffer.from(next);
  const middle = bytes.indexOf('à') + 1;
  const {value} = await app.refresh((_, reply) => {
    reply.write(bytes.subarray(0, middle));
    setTimeout(() => reply.end(bytes.subarray(middle)), 20);
  });
  expect(value.content[0].title).toBe('Fiera in città');
});

test('a cache that cannot be written still shows the feed', async () => {
  const app = launch({get: () => undefined, set: () => false});
  await app.refresh((_, reply) => reply.end(next));
  expect(app.shown()?.value.feedVersion).toBe('two');
});

describe('an unchanged file', () => {
  test('is not parsed or stored again, even after a restart, but moves the time', async () => {
    const {caches, cached} = await withCache();
    const app = launch(caches);
    const before = app.shown();
    const later = cached.fetchedAt + 60_000;
    jest.spyOn(Date, 'now').mockReturnValue(later);
    const parse = jest.spyOn(JSON, 'parse');
    const write = jest.spyOn(caches, 'set');

    const after = await app.refresh(serve(sampleFeed()));
    expect(after.value).toBe(before?.value);
    expect(parse).not.toHaveBeenCalledWith(expect.stringContaining('Pozzuoli'));
    expect(write.mock.calls).toEqual([['feedReply', expect.any(String)]]);
    expect(launch(caches).shown()).toEqual({...cached, fetchedAt: later});
  });

  test('is told from an edit of the same length and version', async () => {
    const app = await withCache();
    const contacts = [{...contact, phone: '081 8551112'}];
    await app.refresh(serve(sampleFeed({contacts})));
    expect(launch(app.caches).shown()?.value.contacts[0].phone).toBe(
      '+390818551112',
    );
  });

  test.each(['feed', 'feedText', 'feedReply'])(
    'is never mistaken when the write of %s fails',
    async key => {
      const {caches} = await withCache();
      const set = caches.set;
      caches.set = (name, value) => name !== key && set(name, value);
      let time = Date.now();
      jest.spyOn(Date, 'now').mockImplementation(() => ++time);
      for (const feedVersion of ['two', 'two', 'one', 'one', 'two']) {
        const {value} = await launch(caches).refresh(
          serve(sampleFeed({feedVersion})),
        );
        expect(value.feedVersion).toBe(feedVersion);
      }
    },
  );
});

test('the cache of release 1 is shown, and then replaced', async () => {
  const {caches, stored, cached} = await withCache();
  const data = {subject: '', value: cached.value, fetchedAt: 1_799_000_000_000};
  stored.clear();
  stored.set('feed', JSON.stringify({version: 1, data}));
  const app = launch(caches);
  expect(app.shown()).toMatchObject({
    value: data.value,
    fetchedAt: data.fetchedAt,
  });
  await app.refresh((_, reply) => reply.end(next));
  expect(launch(caches).shown()?.value.feedVersion).toBe('two');
});
