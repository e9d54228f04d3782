import {useCallback, useRef, type ReactElement} from 'react';
import {View} from 'react-native';

import {AfterFirstPaint} from '../../components/AfterFirstPaint';
import {layout} from '../../components/layout';
import {
  RECORD_NAMES,
  UnreadableNotice,
} from '../../components/UnreadableNotice';
import {useRefresh} from '../../hooks/queries/refresh';
import {useCardInView} from '../../hooks/useCardInView';
import {CollectionCard} from './CollectionCard';
import {LocalNews} from './LocalNews';
import {RefreshablePage} from './RefreshablePage';

export function Home(): ReactElement {
  const refresh = useRefresh();
  const page = useCardInView();
  const content = useRef<View>(null);
  const scrollTo = useCallback(
    (view: View) => {
      if (!content.current) return;
      view.measureLayout(content.current, (_x, y) =>
        page.current?.scrollTo({y}),
      );
    },
    [page],
  );
  return (
    <RefreshablePage ref={page} onRefresh={refresh}>
      <View ref={content} collapsable={false} style={layout.looseStack}>
        <CollectionCard />
        <AfterFirstPaint>
          {RECORD_NAMES.map(name => (
            <UnreadableNotice key={name} name={name} />
          ))}
          <LocalNews scrollTo={scrollTo} />
        </AfterFirstPaint>
      </View>
    </RefreshablePage>
  );
}
