import {later} from './clock';
import {setup} from './engine';
import {Emitter, nothing} from './standIn';

type Body = {text: string; bytes: Uint8Array};
type Reply = {address: string; content: Body};

// Encoded before launch, as no step should pay for it.
const bodies = Object.entries(setup.replies).map(([part, text]) => ({
  part,
  text,
  bytes: new TextEncoder().encode(text),
}));
const waiting: (() => void)[] = [];
let isConnected = false;

export function connect(): void {
  isConnected = true;
  waiting.splice(0).forEach(answer => later(answer));
}

function NativeResponse(): void {}
NativeResponse.prototype = Object.setPrototypeOf(
  {
    status: 200,
    statusText: 'OK',
    redirected: false,
    get url() {
      return this.address;
    },
    get _rawHeaders() {
      return [
        ['content-type', 'application/json'],
        ['content-length', String(this.content.bytes.length)],
      ];
    },
    async text() {
      return this.content.text;
    },
    async arrayBuffer() {
      return this.content.bytes.buffer;
    },
    /** A body that has already arrived is streamed as one chunk. */
    async startStreaming() {
      return this.content.bytes;
    },
    cancelStreaming: nothing,
  } satisfies ThisType<Reply> & Record<string, unknown>,
  Emitter.prototype,
);

class NativeRequest {
  cancel = nothing;

  constructor(private readonly response: Reply) {}

  start(address: string): Promise<void> {
    return new Promise((resolve, reject) => {
      const answer = (): void => {
        const content = bodies.find(({part}) => address.includes(part));
        if (!content) return reject(new Error(`No reply for ${address}`));
        Object.assign(this.response, {address, content});
        resolve();
      };
      if (isConnected) later(answer);
      else waiting.push(answer);
    });
  }
}

export const ExpoFetchModule = {NativeRequest, NativeResponse};
