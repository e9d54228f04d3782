import {useState, type ReactElement} from 'react';
import {defineMessages, useIntl} from 'react-intl';
import {View} from 'react-native';

import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {ExternalLink} from '../../components/ExternalLink';
import {FeedStatus} from '../../components/FeedStatus';
import {layout} from '../../components/layout';
import {Page} from '../../components/Page';
import {StarButton} from '../../components/StarButton';
import {useFeed} from '../../hooks/queries/feed';
import {useHandOff} from '../../hooks/useHandOff';
import {useServices} from '../../hooks/useRuntime';
import {common, commonPhrases} from '../../i18n/common';
import {contentSubject, contentWhen} from '../../i18n/content';
import {townNames} from '../../lib/feed/content';
import type {StackProps} from '../../types/routes';
import {Unavailable} from '../Unavailable';
import {FeedImage} from './FeedImage';

const m = defineMessages({
  map: {id: 'contentDetail.map', defaultMessage: 'Open on map'},
});

export function ContentDetail({
  route,
  navigation,
}: StackProps<'ContentDetail'>): ReactElement {
  const intl = useIntl();
  const {share} = useHandOff();
  const {feed} = useFeed();
  const {isBuiltIn} = useServices().feed;
  const [isImageBroken, setIsImageBroken] = useState(false);
  const item = feed?.content.find(({id}) => id === route.params.id);
  const title = item?.title ?? route.params.title;
  const target = {
    targetType: 'content',
    targetId: route.params.id,
    title,
  } as const;

  if (!feed) {
    return (
      <Page>
        <AppText variant="title">{title}</AppText>
        <FeedStatus />
      </Page>
    );
  }
  if (!item) return <Unavailable route={{params: target}} />;

  const {lat, lon} = item;
  const town = townNames(feed).get(item.municipalityId);
  const when = contentWhen(intl, item, isBuiltIn);
  return (
    <Page>
      {item.imageUrl && !isImageBroken ? (
        <FeedImage url={item.imageUrl} onError={() => setIsImageBroken(true)} />
      ) : null}
      <AppText variant="title">{title}</AppText>
      <View>
        <AppText variant="small">{contentSubject(intl, item, town)}</AppText>
        {when ? <AppText variant="strong">{when}</AppText> : null}
        {item.place ? <AppText variant="small">{item.place}</AppText> : null}
      </View>
      <AppText selectable>{item.body}</AppText>
      <ExternalLink
        label={intl.formatMessage(commonPhrases.source, {
          name: item.sourceName,
        })}
        url={item.sourceUrl}
      />
      <View style={layout.stack}>
        <StarButton {...target} />
        <Button
          look="outlined"
          icon="share"
          label={common.share}
          onPress={() => share(title, item.summary, item.sourceUrl)}
        />
        {lat !== undefined && lon !== undefined && (
          <Button
            look="outlined"
            icon="map"
            label={m.map}
            onPress={() =>
              navigation.popTo('Tabs', {
                screen: 'Map',
                params: {spot: {lat, lon, name: item.place ?? title}},
              })
            }
          />
        )}
      </View>
    </Page>
  );
}
