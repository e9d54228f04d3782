import {useQueryClient} from '@tanstack/react-query';
import type {ReactElement} from 'react';

import {AfterFirstPaint} from '../../components/AfterFirstPaint';
import {
  RECORD_NAMES,
  UnreadableNotice,
} from '../../components/UnreadableNotice';
import {QUERY_KEYS} from '../../stores/cachedQuery';
import {CollectionCard} from './CollectionCard';
import {LocalNews} from './LocalNews';
import {RefreshablePage} from './RefreshablePage';

export function Home(): ReactElement {
  const queryClient = useQueryClient();
  const refresh = (): Promise<unknown> =>
    Promise.all([
      queryClient.refetchQueries(
        {queryKey: [QUERY_KEYS.feed]},
        {cancelRefetch: false},
      ),
      queryClient.refetchQueries({
        queryKey: [QUERY_KEYS.weather],
        type: 'active',
        stale: true,
      }),
    ]);
  return (
    <RefreshablePage onRefresh={refresh}>
      <CollectionCard />
      <AfterFirstPaint>
        {RECORD_NAMES.map(name => (
          <UnreadableNotice key={name} name={name} />
        ))}
        <LocalNews />
      </AfterFirstPaint>
    </RefreshablePage>
  );
}
