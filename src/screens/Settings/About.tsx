import type {ReactElement} from 'react';
import {defineMessages, useIntl} from 'react-intl';
import {View} from 'react-native';

import {AppText} from '../../components/AppText';
import {ExternalLink} from '../../components/ExternalLink';
import {FeedAge} from '../../components/FeedStatus';
import {layout} from '../../components/layout';
import {useFeed} from '../../hooks/queries/feed';
import {common} from '../../i18n/common';
import {CREDIT_LINKS} from '../../lib/links';

const m = defineMessages({
  about: {id: 'about.about', defaultMessage: 'About'},
  privacy: {id: 'about.privacy', defaultMessage: 'Privacy'},
  privacyText: {
    id: 'about.privacyText',
    defaultMessage:
      'There is no account and no analytics. Your calendar, name, photo and position are never sent. The hosts of the news file and its images see your internet address. So do Open-Meteo, which gets your town’s coordinates, and OpenStreetMap’s Overpass service, which gets the area’s. The map comes from Apple or Google, who see the area you look at; Google also gets a device identifier and diagnostics.',
  },
  sources: {id: 'about.sources', defaultMessage: 'Sources'},
});

export function About(): ReactElement {
  const {formatMessage: t} = useIntl();
  const {feed} = useFeed();
  const records = feed ? [...feed.contacts, ...feed.content] : [];
  const sources = [
    ...new Set(records.map(({sourceName}) => sourceName)),
  ].sort();
  return (
    <View style={layout.stack}>
      <AppText variant="heading">{t(m.about)}</AppText>
      <AppText>{t(common.disclaimer)}</AppText>
      <FeedAge />
      <AppText variant="heading">{t(m.privacy)}</AppText>
      <AppText>{t(m.privacyText)}</AppText>
      <AppText variant="heading">{t(m.sources)}</AppText>
      <AppText variant="small">{sources.join('\n')}</AppText>
      <View>
        <ExternalLink label="ISTAT" url={CREDIT_LINKS.istat} />
        <ExternalLink
          label={t(common.osmCredit)}
          url={CREDIT_LINKS.openStreetMap}
        />
        <ExternalLink label="Open-Meteo" url={CREDIT_LINKS.openMeteo} />
      </View>
    </View>
  );
}
