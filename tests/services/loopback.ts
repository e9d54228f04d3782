import {createServer, type RequestListener} from 'node:http';
import type {AddressInfo} from 'node:net';

export type Loopback = {url: string; answer: RequestListener};

/** A real HTTP server, and Node's `fetch`, for the tests of one file. */
export function serveOnLoopback(): Loopback {
  const loopback: Loopback = {url: '', answer: (_, reply) => reply.end()};
  const server = createServer((request, reply) =>
    loopback.answer(request, reply),
  );
  beforeAll(async () => {
    global.fetch = (global as unknown as {nodeFetch: typeof fetch}).nodeFetch;
    await new Promise<void>(resolve => server.listen(0, '127.0.0.1', resolve));
    loopback.url = `http://127.0.0.1:${(server.address() as AddressInfo).port}/`;
  });
  afterAll(async () => {
    server.closeAllConnections();
    await new Promise(resolve => server.close(resolve));
  });
  return loopback;
}

/** Lets a test move the app's timeouts on while the sockets stay real. */
export function fakeTimeouts(): void {
  jest.useFakeTimers({
    doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'],
  });
}
