export function nothing(): void {}

export function resolves<Value>(
  value?: Value,
): () => Promise<Value | undefined> {
  return () => Promise.resolve(value);
}

/** `known`, with `fallback` making any other member when it is first asked for. */
export function standIn(
  known: object,
  fallback: () => unknown = () => nothing,
): object {
  return new Proxy(known as Record<string | symbol, unknown>, {
    get(target, key) {
      const isMissing = typeof key === 'string' && !(key in target);
      // With a `then`, it would pass for a promise.
      if (isMissing && key !== 'then') target[key] = fallback();
      return target[key];
    },
  });
}

/** Expo's native base class. It is no `class`, since a bundle may extend it by a plain call. */
export function Emitter(): void {}
Object.assign(Emitter.prototype, {
  addListener: () => ({remove: nothing}),
  removeListener: nothing,
  removeAllListeners: nothing,
  emit: nothing,
});

export function expoModule(members: object = {}): object {
  return standIn(Object.assign(Object.create(Emitter.prototype), members));
}
