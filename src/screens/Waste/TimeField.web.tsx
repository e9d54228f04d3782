import type {ReactElement} from 'react';

import {colors, radius, spacing, TOUCH_TARGET} from '../../lib/theme';
import {TIME_OF_DAY} from '../../types/waste';

type Props = {label: string; time: string; onChange: (time: string) => void};

export function TimeField({label, time, onChange}: Props): ReactElement {
  return (
    <input
      type="time"
      aria-label={label}
      value={time}
      onChange={({target}) =>
        TIME_OF_DAY.test(target.value) && onChange(target.value)
      }
      style={{
        minHeight: TOUCH_TARGET,
        padding: `0 ${spacing.m}px`,
        border: `1px solid ${colors.outline}`,
        borderRadius: radius.box,
        font: '600 16px system-ui, sans-serif',
        color: colors.text,
      }}
    />
  );
}
