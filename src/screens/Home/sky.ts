import {defineMessages, type MessageDescriptor} from 'react-intl';

import type {IconName} from '../../components/Icon';

const m = defineMessages({
  clear: {id: 'sky.clear', defaultMessage: 'Clear'},
  partly: {id: 'sky.partly', defaultMessage: 'Partly cloudy'},
  overcast: {id: 'sky.overcast', defaultMessage: 'Overcast'},
  fog: {id: 'sky.fog', defaultMessage: 'Fog'},
  drizzle: {id: 'sky.drizzle', defaultMessage: 'Drizzle'},
  rain: {id: 'sky.rain', defaultMessage: 'Rain'},
  heavyRain: {id: 'sky.heavyRain', defaultMessage: 'Heavy rain'},
  freezing: {id: 'sky.freezing', defaultMessage: 'Freezing rain'},
  snow: {id: 'sky.snow', defaultMessage: 'Snow'},
  showers: {id: 'sky.showers', defaultMessage: 'Showers'},
  storm: {id: 'sky.storm', defaultMessage: 'Thunderstorm'},
  heavyStorm: {id: 'sky.heavyStorm', defaultMessage: 'Heavy thunderstorm'},
  unknown: {id: 'sky.unknown', defaultMessage: 'Conditions unknown'},
});

const SKIES: [codes: number[], MessageDescriptor, IconName][] = [
  [[0, 1], m.clear, 'wb-sunny'],
  [[2], m.partly, 'cloud-queue'],
  [[3], m.overcast, 'cloud'],
  [[45, 48], m.fog, 'foggy'],
  [[51, 53, 55], m.drizzle, 'grain'],
  [[61, 63], m.rain, 'water-drop'],
  [[65, 82], m.heavyRain, 'water-drop'],
  [[56, 57, 66, 67], m.freezing, 'severe-cold'],
  [[71, 73, 75, 77, 85, 86], m.snow, 'ac-unit'],
  [[80, 81], m.showers, 'water-drop'],
  [[95], m.storm, 'thunderstorm'],
  [[96, 99], m.heavyStorm, 'thunderstorm'],
];

/** A WMO weather code in words and an icon. */
export function skyOf(code: number | null): {
  name: MessageDescriptor;
  icon: IconName;
} {
  const sky = SKIES.find(([codes]) => codes.some(known => known === code));
  return {name: sky?.[1] ?? m.unknown, icon: sky?.[2] ?? 'help-outline'};
}
