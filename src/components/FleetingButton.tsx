import type {ComponentProps, ReactElement} from 'react';

import {useTapGuard} from '../hooks/useTapGuard';
import {Button} from './Button';

/** A button that its own tap removes or moves. A second tap lands nowhere, not on what takes its place. */
export function FleetingButton({
  onPress,
  ...rest
}: ComponentProps<typeof Button>): ReactElement {
  const guard = useTapGuard();
  return (
    <Button
      {...rest}
      onPress={event => {
        guard();
        onPress?.(event);
      }}
    />
  );
}
