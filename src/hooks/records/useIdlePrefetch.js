import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { waitForIdle } from '@services/waitForIdle';
import { useReadAhead } from './useReadAhead';
import { usePrefetch } from './useWorkspaceQuery';

/**
 * Prefetches `query` whenever the calling screen has gained focus and is idle, once the read-ahead has ended.
 * @param {import('./useWorkspaceQuery').WorkspaceQuery} query
 */
export function useIdlePrefetch(query) {
  const navigation = useNavigation();
  const hasReadAhead = useReadAhead().isSuccess;
  const prefetch = usePrefetch();
  const prefetchIfFocused = useEffectEvent(() => {
    if (navigation.isFocused()) prefetch(query);
  });

  useEffect(() => {
    if (!hasReadAhead) return undefined;
    const controller = new AbortController();
    async function prefetchWhenIdle() {
      if (await waitForIdle(controller.signal)) prefetchIfFocused();
    }
    prefetchWhenIdle();
    const unsubscribe = navigation.addListener('focus', prefetchWhenIdle);
    return () => {
      controller.abort();
      unsubscribe();
    };
  }, [hasReadAhead, navigation]);
}
