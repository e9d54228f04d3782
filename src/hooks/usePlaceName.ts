import {useCallback} from 'react';
import {useIntl} from 'react-intl';

import {placeName} from '../i18n/places';
import type {Place} from '../types/places';
import {useFeed} from './queries/feed';

export function usePlaceName(): (place: Place) => string {
  const intl = useIntl();
  const towns = useFeed().feed?.municipalities;
  return useCallback(
    place => placeName(intl, place, towns ?? []),
    [intl, towns],
  );
}
