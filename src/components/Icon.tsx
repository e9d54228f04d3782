import glyphs from '@expo/vector-icons/build/vendor/react-native-vector-icons/glyphmaps/MaterialIcons.json';
import {memo, type ReactElement} from 'react';
import {StyleSheet, Text} from 'react-native';

import {colors} from '../lib/theme';
import type {ContentCategory} from '../types/feed';
import type {PlaceKind} from '../types/places';
import type {WasteType} from '../types/waste';
import {ICON_FONT} from './fonts';

export type IconName = keyof typeof glyphs;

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

/**
 * Decorative: the words beside it carry the meaning. It is one piece of text in
 * the embedded font, where the library's component loads the font at each launch.
 */
export const Icon = memo(function Icon({
  name,
  size = 24,
  color = colors.muted,
  ground,
}: Props): ReactElement {
  const side = ground ? size + 6 : size;
  return (
    <Text
      aria-hidden
      allowFontScaling={false}
      style={[
        styles.icon,
        ground && styles.grounded,
        {
          color,
          backgroundColor: ground,
          fontSize: size,
          lineHeight: side,
          width: side,
          height: side,
        },
      ]}>
      {String.fromCodePoint(glyphs[name])}
    </Text>
  );
});

const styles = StyleSheet.create({
  icon: {
    fontFamily: ICON_FONT,
    textAlign: 'center',
    includeFontPadding: false,
    flexShrink: 0,
  },
  grounded: {borderRadius: 6, overflow: 'hidden'},
});
