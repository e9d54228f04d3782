import {defineMessages, type IntlShape} from 'react-intl';

import {metresBetween, roundDistance} from '../lib/places/geo';
import {describeHours} from '../lib/places/openingHours';
import type {Point} from '../types/feed';
import type {Place} from '../types/places';
import {weekdayName} from './waste';

const m = defineMessages({
  townhall: {id: 'place.townhall', defaultMessage: 'Town hall'},
  hospital: {id: 'place.hospital', defaultMessage: 'Hospital'},
  recycling: {id: 'place.recycling', defaultMessage: 'Recycling centre'},
  holidays: {id: 'place.holidays', defaultMessage: 'public holidays'},
  closed: {id: 'place.closed', defaultMessage: 'closed'},
  always: {id: 'place.always', defaultMessage: 'Open 24 hours'},
});

export function placeName(intl: IntlShape, place: Place): string {
  return place.name || intl.formatMessage(m[place.kind]);
}

export function distanceText(intl: IntlShape, from: Point, to: Point): string {
  const {value, unit} = roundDistance(metresBetween(from, to));
  const minimumFractionDigits = unit === 'km' ? 1 : 0;
  return `${intl.formatNumber(value, {minimumFractionDigits})} ${unit}`;
}

export function hoursText(intl: IntlShape, openingHours: string): string {
  return describeHours(openingHours, {
    weekday: weekday => weekdayName(intl, weekday),
    holidays: intl.formatMessage(m.holidays),
    closed: intl.formatMessage(m.closed),
    always: intl.formatMessage(m.always),
  });
}
