import type {Place} from '../../types/places';

/** A place as it was when it was starred or opened. */
export type KnownPlace = {id: string; name: string};

/**
 * Finds it under its own id or as the twin of another. Release 1 cached no
 * twins' ids, so there a name will do, if only one place has it.
 */
export function findPlace(
  places: Place[],
  {id, name}: KnownPlace,
): Place | undefined {
  const byId = places.find(
    place => place.id === id || place.twinIds?.includes(id),
  );
  if (byId) return byId;
  const namesakes = places.filter(
    place => !place.twinIds && place.name === name,
  );
  return namesakes.length === 1 ? namesakes[0] : undefined;
}
