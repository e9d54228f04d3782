import type {ReactElement} from 'react';

import {AfterFirstPaint} from '../../components/AfterFirstPaint';
import {RefreshablePage} from './RefreshablePage';
import {useSession} from '../../hooks/useGuide';
import {CollectionCard} from './CollectionCard';
import {LocalNews} from './LocalNews';

export function Home(): ReactElement {
  const {queryClient} = useSession();
  const refresh = (): Promise<unknown> =>
    Promise.all([
      queryClient.refetchQueries({queryKey: ['feed']}, {cancelRefetch: false}),
      queryClient.refetchQueries({
        queryKey: ['weather'],
        type: 'active',
        stale: true,
      }),
    ]);
  return (
    <RefreshablePage onRefresh={refresh}>
      <CollectionCard />
      <AfterFirstPaint>
        <LocalNews />
      </AfterFirstPaint>
    </RefreshablePage>
  );
}
