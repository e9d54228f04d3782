import type {ReactElement} from 'react';
import {useIntl} from 'react-intl';

import {Page} from '../../components/Page';
import {TownList} from '../../components/TownList';
import {useHomeTown} from '../../hooks/queries/feed';
import {useSettingsActions} from '../../hooks/useStores';
import {common} from '../../i18n/common';
import type {StackProps} from '../../types/routes';

export function HomeTown({navigation}: StackProps<'HomeTown'>): ReactElement {
  const {formatMessage: t} = useIntl();
  const {setHomeTown} = useSettingsActions();
  const town = useHomeTown();
  return (
    <Page>
      <TownList
        label={t(common.chooseTown)}
        townId={town?.id ?? null}
        onChoose={id => setHomeTown(id) && navigation.goBack()}
      />
    </Page>
  );
}
