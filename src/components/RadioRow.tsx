import type {ReactElement} from 'react';

import {colors} from '../lib/theme';
import {ListRow} from './ListRow';

type Props = {title: string; isOn: boolean; onPress: () => void};

export function RadioRow({isOn, ...rest}: Props): ReactElement {
  return (
    <ListRow
      role="radio"
      aria-checked={isOn}
      icon={isOn ? 'radio-button-checked' : 'radio-button-unchecked'}
      tint={isOn ? colors.blue : undefined}
      {...rest}
    />
  );
}
