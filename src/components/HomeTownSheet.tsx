import type {ReactElement} from 'react';
import {useIntl} from 'react-intl';

import {useFeedback} from '../hooks/useFeedback';
import {useSession} from '../hooks/useGuide';
import {useHomeTown} from '../hooks/useHomeTown';
import {common} from '../i18n/common';
import {Sheet} from './Sheet';
import {TownList} from './TownList';

export function HomeTownSheet({onClose}: {onClose: () => void}): ReactElement {
  const title = useIntl().formatMessage(common.chooseTown);
  const {settings} = useSession().stores;
  const {checkSaved} = useFeedback();
  const town = useHomeTown();
  return (
    <Sheet icon="location-city" title={title} onClose={onClose}>
      <TownList
        label={title}
        townId={town?.id ?? null}
        onChoose={id =>
          checkSaved(settings.save({homeMunicipalityId: id})) && onClose()
        }
      />
    </Sheet>
  );
}
