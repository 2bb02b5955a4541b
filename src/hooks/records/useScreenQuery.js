import { useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useWorkspaceQuery } from './useWorkspaceQuery';

/**
 * A `useWorkspaceQuery` for a read of a whole resource: while its screen is covered, a change waits for the return.
 * `useIsFocused` would render the screen again just as the next one opens.
 */
export function useScreenQuery(options) {
  const navigation = useNavigation();
  const queryClient = useQueryClient();

  useEffect(() => {
    const outdatedQueries = { type: 'active', predicate: (query) => query.state.isInvalidated };
    return navigation.addListener('focus', () => queryClient.refetchQueries(outdatedQueries));
  }, [navigation, queryClient]);

  return useWorkspaceQuery({ ...options, enabled: (query) => !query.state.data || navigation.isFocused() });
}
