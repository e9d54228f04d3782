import {useCallback, useState, type ReactElement} from 'react';
import {defineMessages, useIntl} from 'react-intl';

import {Button} from '../../components/Button';
import {Sheet} from '../../components/Sheet';
import type {TappableProps} from '../../components/Tappable';
import {useHandOff} from '../../hooks/useHandOff';
import {useServices} from '../../hooks/useRuntime';
import {common} from '../../i18n/common';
import {displayPhone} from '../../lib/phone';

const m = defineMessages({
  copy: {id: 'calls.copy', defaultMessage: 'Copy'},
  more: {id: 'calls.more', defaultMessage: 'Copy or share'},
});

type Callee = {name: string; phone: string};

export type Calls = {
  /** Tap to call; long press, or a device that cannot call, opens `sheet`. */
  controlFor: (callee: Callee) => TappableProps;
  sheet?: ReactElement;
};

export function useCalls(): Calls {
  const {formatMessage: t} = useIntl();
  const {device} = useServices();
  const {copy, share} = useHandOff();
  const [shown, setShown] = useState<Callee>();
  const controlFor = useCallback<Calls['controlFor']>(
    callee => ({
      async onPress() {
        if (!(await device.dial(callee.phone))) setShown(callee);
      },
      onLongPress: () => setShown(callee),
      accessibilityActions: [{name: 'longpress', label: t(m.more)}],
      onAccessibilityAction: () => setShown(callee),
    }),
    [device, t],
  );
  return {
    controlFor,
    sheet: shown && (
      <Sheet
        icon="phone"
        title={displayPhone(shown.phone)}
        text={shown.name}
        onClose={() => setShown(undefined)}>
        <Button
          icon="content-copy"
          label={m.copy}
          onPress={() => copy(shown.phone)}
        />
        <Button
          look="outlined"
          icon="share"
          label={common.share}
          onPress={() => share(shown.name, shown.phone)}
        />
      </Sheet>
    ),
  };
}
