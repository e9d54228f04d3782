import MaterialIcons from '@expo/vector-icons/MaterialIcons';
import type {ReactElement} from 'react';
import {View} from 'react-native';

import {colors} from '../lib/theme';
import type {ContentCategory} from '../types/feed';
import type {PlaceKind} from '../types/places';
import type {WasteType} from '../types/waste';

export type IconName = keyof typeof MaterialIcons.glyphMap;

export const icons: Record<WasteType | PlaceKind | ContentCategory, IconName> =
  {
    organic: 'compost',
    paper: 'newspaper',
    plastic_metal: 'local-drink',
    glass: 'wine-bar',
    residual: 'delete',
    other: 'label',
    townhall: 'account-balance',
    hospital: 'local-hospital',
    recycling: 'recycling',
    events: 'event',
    politics: 'how-to-vote',
    sport: 'sports-soccer',
    work: 'work',
    culture: 'museum',
  };

type Props = {name: IconName; size?: number; color?: string; ground?: string};

/** Decorative: the words beside it carry the meaning. It holds its place while the font loads. */
export function Icon({
  name,
  size = 24,
  color = colors.muted,
  ground,
}: Props): ReactElement {
  return (
    <View
      aria-hidden
      style={
        ground
          ? {padding: 3, borderRadius: 6, backgroundColor: ground}
          : {width: size, height: size}
      }>
      <MaterialIcons name={name} size={size} color={color} />
    </View>
  );
}
