import {isLoadable} from '../lib/links';
import {REQUEST_HEADERS} from './requestHeaders';

export class HttpError extends Error {
  constructor(readonly status: number) {
    super(`The server answered ${status}`);
  }
}

export type JsonRequest = {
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

async function readText(response: Response, maxBytes: number): Promise<string> {
  const reader = response.body?.getReader();
  const decoder = new TextDecoder('utf-8', {fatal: true});
  let text = '';
  let bytes = 0;
  for (;;) {
    const chunk = (await reader?.read())?.value;
    if (!chunk) return text + decoder.decode();
    bytes += chunk.byteLength;
    if (bytes > maxBytes)
      throw new Error(`The reply is over ${maxBytes} bytes`);
    text += decoder.decode(chunk, {stream: true});
  }
}

/** An anonymous request that gives up at a deadline or a size. */
export async function fetchJson(
  url: string,
  {deadline, maxBytes, signal, form}: JsonRequest,
): Promise<unknown> {
  requireLoadable(url);
  const controller = new AbortController();
  const abort = (): void => controller.abort();
  const timer = setTimeout(abort, deadline);
  signal?.addEventListener('abort', abort);
  if (signal?.aborted) abort();
  try {
    const response = await fetch(url, {
      credentials: 'omit',
      cache: 'no-store',
      signal: controller.signal,
      method: form ? 'POST' : 'GET',
      headers: {
        ...REQUEST_HEADERS,
        ...(form && {'Content-Type': 'application/x-www-form-urlencoded'}),
      },
      body: form && new URLSearchParams(form).toString(),
    });
    if (response.redirected) requireLoadable(response.url);
    if (!response.ok) throw new HttpError(response.status);
    return JSON.parse(await readText(response, maxBytes));
  } catch (error) {
    abort();
    throw error;
  } finally {
    clearTimeout(timer);
    signal?.removeEventListener('abort', abort);
  }
}
