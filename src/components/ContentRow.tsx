import {useNavigation} from '@react-navigation/native';
import {memo, type ReactElement} from 'react';
import {useIntl} from 'react-intl';

import {categoryNames, contentWhen} from '../i18n/content';
import type {ContentItem} from '../lib/feed/records';
import {icons} from './Icon';
import {ListRow} from './ListRow';

export const ContentRow = memo(function ContentRow({
  item,
}: {
  item: ContentItem;
}): ReactElement {
  const intl = useIntl();
  const navigation = useNavigation();
  return (
    <ListRow
      icon={icons[item.category]}
      title={item.title}
      details={[
        `${intl.formatMessage(categoryNames[item.category])} · ${contentWhen(intl, item)}`,
      ]}
      onPress={() =>
        navigation.navigate('ContentDetail', {id: item.id, title: item.title})
      }
    />
  );
});
