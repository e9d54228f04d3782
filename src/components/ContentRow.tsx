import {useNavigation} from '@react-navigation/native';
import {memo, type ReactElement} from 'react';
import {useIntl} from 'react-intl';

import {useServices} from '../hooks/useRuntime';
import {contentSubject, contentWhen} from '../i18n/content';
import type {ContentItem} from '../lib/feed/records';
import {icons} from './Icon';
import {ListRow} from './ListRow';

type Props = {item: ContentItem; town: string | undefined};

export const ContentRow = memo(function ContentRow({
  item,
  town,
}: Props): ReactElement {
  const intl = useIntl();
  const navigation = useNavigation();
  const {isBuiltIn} = useServices().feed;
  const about = [
    contentSubject(intl, item, town),
    contentWhen(intl, item, isBuiltIn),
  ];
  return (
    <ListRow
      icon={icons[item.category]}
      title={item.title}
      details={[about.filter(Boolean).join('\n')]}
      onPress={() =>
        navigation.navigate('ContentDetail', {id: item.id, title: item.title})
      }
    />
  );
});
