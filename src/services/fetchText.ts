import {isLoadable} from '../lib/links';
import {REQUEST_HEADERS} from './requestHeaders';

export class HttpError extends Error {
  constructor(readonly status: number) {
    super(`The server answered ${status}`);
  }
}

export type TextRequest = {
  /** For the whole reply, body included. */
  deadline: number;
  maxBytes: number;
  signal?: AbortSignal;
  /** Sent as a POST when given. */
  form?: Record<string, string>;
};

function requireLoadable(url: string): void {
  if (!isLoadable(url)) throw new Error(`Only https is loaded, not ${url}`);
}

/** A UTF-16 unit takes one to three bytes, so most texts need no counting. */
function isOver(maxBytes: number, text: string): boolean {
  if (text.length * 3 <= maxBytes) return false;
  return (
    text.length > maxBytes || new TextEncoder().encode(text).length > maxBytes
  );
}

async function download(
  url: string,
  {maxBytes, form}: TextRequest,
  signal: AbortSignal,
): Promise<string> {
  requireLoadable(url);
  const response = await fetch(url, {
    credentials: 'omit',
    cache: 'no-store',
    signal,
    method: form ? 'POST' : 'GET',
    headers: {
      ...REQUEST_HEADERS,
      ...(form && {'Content-Type': 'application/x-www-form-urlencoded'}),
    },
    body: form && new URLSearchParams(form).toString(),
  });
  // Android never sets `redirected`.
  requireLoadable(response.url);
  if (!response.ok) throw new HttpError(response.status);
  const text =
    Number(response.headers.get('Content-Length')) > maxBytes
      ? undefined
      : await response.text();
  if (text === undefined || isOver(maxBytes, text)) {
    throw new Error(`The reply is over ${maxBytes} bytes`);
  }
  // A browser drops the byte order mark, and a phone keeps it.
  return text.startsWith('\uFEFF') ? text.slice(1) : text;
}

/**
 * An anonymous request that gives up at a deadline or a size. A byte that is
 * not UTF-8 comes back as U+FFFD.
 */
export async function fetchText(
  url: string,
  request: TextRequest,
): Promise<string> {
  const {deadline, signal} = request;
  const controller = new AbortController();
  const abort = (): void => controller.abort();
  // On a phone, the read of a body may not hear the abort.
  const givenUp = new Promise<never>((_, reject) =>
    controller.signal.addEventListener('abort', () =>
      reject(new Error('The request was given up')),
    ),
  );
  const timer = setTimeout(abort, deadline);
  signal?.addEventListener('abort', abort);
  if (signal?.aborted) abort();
  try {
    return await Promise.race([
      givenUp,
      download(url, request, controller.signal),
    ]);
  } catch (error) {
    abort();
    throw error;
  } finally {
    clearTimeout(timer);
    signal?.removeEventListener('abort', abort);
  }
}
