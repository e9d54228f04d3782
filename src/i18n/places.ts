import {defineMessages, type IntlShape} from 'react-intl';

import {metresBetween, nearestFirst, roundDistance} from '../lib/places/geo';
import {describeHours} from '../lib/places/openingHours';
import type {Point} from '../types/feed';
import type {Place} from '../types/places';
import {weekdayName} from './waste';

export const kindNames = defineMessages({
  townhall: {id: 'place.townhall', defaultMessage: 'Town hall'},
  hospital: {id: 'place.hospital', defaultMessage: 'Hospital'},
  recycling: {id: 'place.recycling', defaultMessage: 'Recycling centre'},
});

const m = defineMessages({
  holidays: {id: 'place.holidays', defaultMessage: 'public holidays'},
  open: {id: 'place.open', defaultMessage: 'open'},
  closed: {id: 'place.closed', defaultMessage: 'closed'},
  always: {id: 'place.always', defaultMessage: 'Open 24 hours'},
});

const phrases = defineMessages<{near: {kind: string; town: string}}>({
  near: {id: 'place.near', defaultMessage: '{kind} near {town}'},
});

/** A place with no name is told apart by the nearest of `towns`. */
export function placeName(
  intl: IntlShape,
  place: Place,
  towns: (Point & {name: string})[],
): string {
  if (place.name) return place.name;
  const kind = intl.formatMessage(kindNames[place.kind]);
  const [town] = nearestFirst(towns, place);
  return town
    ? intl.formatMessage(phrases.near, {kind, town: town.name})
    : kind;
}

export function distanceText(intl: IntlShape, from: Point, to: Point): string {
  const {value, unit} = roundDistance(metresBetween(from, to));
  const minimumFractionDigits = unit === 'km' ? 1 : 0;
  return `${intl.formatNumber(value, {minimumFractionDigits})} ${unit}`;
}

export function hoursText(intl: IntlShape, openingHours: string): string {
  return describeHours(openingHours, {
    weekday: weekday => weekdayName(intl, weekday),
    month: month =>
      intl.formatDate(new Date(2000, month - 1, 15), {month: 'long'}),
    open: intl.formatMessage(m.open),
    holidays: intl.formatMessage(m.holidays),
    closed: intl.formatMessage(m.closed),
    always: intl.formatMessage(m.always),
  });
}
