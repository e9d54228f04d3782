import {useState, type ReactElement} from 'react';
import {defineMessages, useIntl} from 'react-intl';

import {Button} from '../../components/Button';
import {useHandOff} from '../../hooks/useHandOff';
import {useServices} from '../../hooks/useRuntime';
import {useTapGuard} from '../../hooks/useTapGuard';
import {displayPhone} from '../../lib/phone';

const m = defineMessages<{call: {number: string}; copy: {number: string}}>({
  call: {id: 'placeSheet.call', defaultMessage: 'Call {number}'},
  copy: {id: 'placeSheet.copy', defaultMessage: 'Copy {number}'},
});

/** Turns into Copy on a device that cannot call. */
export function CallButton({phone}: {phone: string}): ReactElement {
  const {formatMessage: t} = useIntl();
  const {device} = useServices();
  const {copy} = useHandOff();
  const guardTaps = useTapGuard();
  const [canCall, setCanCall] = useState(true);

  async function call(): Promise<void> {
    guardTaps();
    setCanCall(await device.dial(phone));
  }

  return (
    <Button
      look="outlined"
      icon={canCall ? 'phone' : 'content-copy'}
      label={t(canCall ? m.call : m.copy, {number: displayPhone(phone)})}
      onPress={canCall ? call : () => copy(phone)}
    />
  );
}
