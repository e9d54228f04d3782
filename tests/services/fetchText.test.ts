import {fetchText} from '../../src/services/fetchText';

// These replies behave as Expo's do on a phone, where Node's would not.

const ADDRESS = 'https://feed.test/feed.json';

function fetchWith(reply: object) {
  Object.assign(globalThis, {
    fetch: async () => ({
      ok: true,
      url: ADDRESS,
      redirected: false,
      headers: new Map(),
      text: async () => '{}',
      ...reply,
    }),
  });
  return fetchText(ADDRESS, {deadline: 10_000, maxBytes: 100});
}

afterEach(() => jest.useRealTimers());

test('a redirect to plain http is refused, though the phone does not flag it', async () => {
  await expect(fetchWith({url: 'http://feed.test/'})).rejects.toThrow(
    'Only https',
  );
});

test('a body that ignores the abort is given up at the deadline', async () => {
  jest.useFakeTimers();
  const failed = jest.fn();
  fetchWith({text: () => new Promise(() => {})}).catch(failed);
  await jest.advanceTimersByTimeAsync(9_999);
  expect(failed).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);
  expect(failed).toHaveBeenCalled();
});

test('a byte order mark is dropped', async () => {
  expect(await fetchWith({text: async () => '\uFEFF{}'})).toBe('{}');
});

test('the limit is in bytes', async () => {
  const text = 'à'.repeat(50);
  expect(await fetchWith({text: async () => text})).toBe(text);
  await expect(fetchWith({text: async () => `${text}.`})).rejects.toThrow(
    'over 100 bytes',
  );
});
