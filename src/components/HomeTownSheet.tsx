import type {ReactElement} from 'react';
import {useIntl} from 'react-intl';

import {useHomeTown} from '../hooks/queries/feed';
import {useSettingsActions} from '../hooks/useStores';
import {common} from '../i18n/common';
import {Sheet} from './Sheet';
import {TownList} from './TownList';

export function HomeTownSheet({onClose}: {onClose: () => void}): ReactElement {
  const title = useIntl().formatMessage(common.chooseTown);
  const {setHomeTown} = useSettingsActions();
  const town = useHomeTown();
  return (
    <Sheet icon="location-city" title={title} onClose={onClose}>
      <TownList
        label={title}
        townId={town?.id ?? null}
        onChoose={id => setHomeTown(id) && onClose()}
      />
    </Sheet>
  );
}
