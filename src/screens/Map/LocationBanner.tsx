import type {ReactElement} from 'react';
import {defineMessages, useIntl} from 'react-intl';

import {Banner} from '../../components/Banner';
import {Button} from '../../components/Button';
import {useHandOff} from '../../hooks/useHandOff';
import {common} from '../../i18n/common';
import type {LocationProblem} from './usePosition';

const m = defineMessages({
  off: {
    id: 'location.off',
    defaultMessage: 'Location off — showing area centre',
  },
  noFix: {
    id: 'location.noFix',
    defaultMessage: 'Position not found yet — showing area centre',
  },
});

type Props = {
  problem: LocationProblem;
  /** The resident goes to turn location on, so wants to see where they are. */
  onLocate: () => void;
};

export function LocationBanner({problem, onLocate}: Props): ReactElement {
  const {formatMessage: t} = useIntl();
  const {openSettings} = useHandOff();
  return (
    <Banner icon="location-off" text={t(problem === 'noFix' ? m.noFix : m.off)}>
      {openSettings && problem !== 'noFix' && (
        <Button
          look="outlined"
          label={common.settings}
          onPress={() => {
            onLocate();
            void openSettings(problem === 'denied' ? 'app' : 'location');
          }}
        />
      )}
    </Banner>
  );
}
