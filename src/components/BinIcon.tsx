import type {ReactElement} from 'react';

import {binColors} from '../lib/theme';
import type {WasteType} from '../types/waste';
import {Icon, icons} from './Icon';

/** A bin's icon on its colour. The word goes beside it. */
export function BinIcon({
  type,
  size = 20,
}: {
  type: WasteType;
  size?: number;
}): ReactElement {
  const {fill, ink} = binColors[type];
  return <Icon name={icons[type]} size={size} color={ink} ground={fill} />;
}
