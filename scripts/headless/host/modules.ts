type Factory = (...args: unknown[]) => void;

const metro = globalThis as unknown as {
  __d: (factory: Factory, id: number, dependencies: unknown) => void;
};

/** The indexes of the bundle's modules that have run. */
export const evaluated: number[] = [];

export function defineWatched(
  index: number,
  factory: Factory,
  id: number,
  dependencies: unknown,
): void {
  const watched: Factory = (...args) => {
    evaluated.push(index);
    factory(...args);
  };
  metro.__d(watched, id, dependencies);
}
