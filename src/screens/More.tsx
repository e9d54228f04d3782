import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useIntl} from 'react-intl';
import {View} from 'react-native';

import {ListRow} from '../components/ListRow';
import {Page} from '../components/Page';
import {useProfile} from '../hooks/useStores';
import {titles} from '../i18n/common';

export function More(): ReactElement {
  const {formatMessage: t} = useIntl();
  const {navigate} = useNavigation();
  const {displayName} = useProfile();
  return (
    <Page>
      <View>
        <ListRow
          icon="star-border"
          title={t(titles.Favourites)}
          onPress={() => navigate('Favourites')}
        />
        <ListRow
          icon="person-outline"
          title={t(titles.Profile)}
          details={[displayName]}
          onPress={() => navigate('Profile')}
        />
        <ListRow
          icon="settings"
          title={t(titles.Settings)}
          onPress={() => navigate('Settings')}
        />
      </View>
    </Page>
  );
}
