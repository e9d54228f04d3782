import {QUERY_KEYS} from '../../stores/cachedQuery';
import {useRuntime} from '../useRuntime';

/** The resident's own refresh: the feed always, and the weather if it is stale. */
export function useRefresh(): () => Promise<unknown> {
  const {services, queryClient} = useRuntime();
  return () => {
    services.weather.endBackOff();
    return Promise.all([
      queryClient.refetchQueries(
        {queryKey: [QUERY_KEYS.feed]},
        {cancelRefetch: false},
      ),
      queryClient.refetchQueries(
        {queryKey: [QUERY_KEYS.weather], type: 'active', stale: true},
        {cancelRefetch: false},
      ),
    ]);
  };
}
