import {useState, type ReactElement} from 'react';
import {defineMessages, useIntl} from 'react-intl';

import {AppText} from '../components/AppText';
import {Banner} from '../components/Banner';
import {Button} from '../components/Button';
import {FeedStatus} from '../components/FeedStatus';
import {Page} from '../components/Page';
import {TownList} from '../components/TownList';
import {useFeed} from '../hooks/queries/feed';
import {useToast} from '../hooks/useRuntime';
import {useSettingsActions} from '../hooks/useStores';
import {common} from '../i18n/common';

const m = defineMessages({
  purpose: {
    id: 'welcome.purpose',
    defaultMessage: 'This app reminds you each evening which waste to put out.',
  },
  continue: {id: 'welcome.continue', defaultMessage: 'Continue'},
});

export function Welcome(): ReactElement {
  const {formatMessage: t} = useIntl();
  const {acceptDisclaimer} = useSettingsActions();
  const toast = useToast();
  const {feed} = useFeed();
  const [townId, setTownId] = useState<string | null>(null);

  function proceed(): void {
    // With no feed there is no town to choose: it is asked for once the feed arrives.
    if (feed && !townId) return toast.show(common.chooseTown);
    acceptDisclaimer(townId);
  }

  return (
    <Page dock={<Button label={m.continue} onPress={proceed} />}>
      <AppText variant="strong">{t(m.purpose)}</AppText>
      <Banner tone="info" text={t(common.disclaimer)} />
      <AppText variant="heading">{t(common.chooseTown)}</AppText>
      {feed ? (
        <TownList
          label={t(common.chooseTown)}
          townId={townId}
          onChoose={setTownId}
        />
      ) : (
        <FeedStatus />
      )}
    </Page>
  );
}
