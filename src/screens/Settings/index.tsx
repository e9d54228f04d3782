import {useState, type ReactElement} from 'react';
import {defineMessages, useIntl} from 'react-intl';
import {View} from 'react-native';

import {AccessBanner} from '../../components/AccessBanner';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {FeedStatus} from '../../components/FeedStatus';
import {layout} from '../../components/layout';
import {ListRow} from '../../components/ListRow';
import {Page} from '../../components/Page';
import {Sheet} from '../../components/Sheet';
import {SwitchRow} from '../../components/SwitchRow';
import {useFeed, useHomeTown} from '../../hooks/queries/feed';
import {useHandOff} from '../../hooks/useHandOff';
import {useAccessProblem} from '../../hooks/useReminders';
import {useDeleteAllData, useServices, useToast} from '../../hooks/useRuntime';
import {useSettings, useSettingsActions} from '../../hooks/useStores';
import {common} from '../../i18n/common';
import {colors} from '../../lib/theme';
import type {StackProps} from '../../types/routes';
import {About} from './About';

const m = defineMessages({
  town: {id: 'settings.town', defaultMessage: 'Home municipality'},
  alerts: {id: 'settings.alerts', defaultMessage: 'Civic alerts'},
  alertsText: {
    id: 'settings.alertsText',
    defaultMessage:
      'Alerts arrive only when the app is open and refreshes. They do not replace official warnings, for earthquakes or anything else.',
  },
  share: {id: 'settings.share', defaultMessage: 'Share the app'},
  pitch: {
    id: 'settings.pitch',
    defaultMessage:
      'An unofficial guide to the Giugliano, Pozzuoli and Aversa areas, with waste reminders.',
  },
  erase: {id: 'settings.erase', defaultMessage: 'Delete all my data'},
  eraseText: {
    id: 'settings.eraseText',
    defaultMessage:
      'Your calendar, reminders, favourites and profile will be deleted. This cannot be undone.',
  },
  confirm: {id: 'settings.confirm', defaultMessage: 'Delete'},
});

export function Settings({navigation}: StackProps<'Settings'>): ReactElement {
  const {formatMessage: t} = useIntl();
  const {appUrl} = useServices();
  const deleteAllData = useDeleteAllData();
  const {alertsEnabled} = useSettings();
  const {setAlertsEnabled} = useSettingsActions();
  const problem = useAccessProblem('alert');
  const {feed} = useFeed();
  const town = useHomeTown();
  const {showIfFails} = useToast();
  const {share} = useHandOff();
  const [isAsking, setIsAsking] = useState(false);

  return (
    <Page>
      <FeedStatus />
      {feed && (
        <ListRow
          icon="location-city"
          title={t(m.town)}
          details={[town?.name ?? t(common.chooseTown)]}
          onPress={() => navigation.navigate('HomeTown')}
        />
      )}
      <View style={layout.stack}>
        <SwitchRow
          label={t(m.alerts)}
          isOn={alertsEnabled}
          onChange={setAlertsEnabled}
        />
        <AppText variant="small">{t(m.alertsText)}</AppText>
        {alertsEnabled && problem && (
          <AccessBanner kind="alert" problem={problem} />
        )}
      </View>
      <View>
        <ListRow
          icon="share"
          title={t(m.share)}
          onPress={() => share(t(common.appName), t(m.pitch), appUrl)}
        />
        <ListRow
          icon="delete-forever"
          tint={colors.red}
          title={t(m.erase)}
          onPress={() => setIsAsking(true)}
        />
      </View>
      <About />
      {isAsking && (
        <Sheet
          icon="delete-forever"
          title={t(m.erase)}
          text={t(m.eraseText)}
          closeLabel={common.cancel}
          onClose={() => setIsAsking(false)}>
          <Button
            look="destructive"
            label={m.confirm}
            onPress={() => showIfFails(deleteAllData())}
          />
        </Sheet>
      )}
    </Page>
  );
}
