import { QueryCache, QueryClient, QueryClientProvider } from '@tanstack/react-query';
import debounce from 'lodash.debounce';
import { createContext, useContext, useEffect, useState } from 'react';
import { useServices } from './ServicesContext';

// The first change reaches the screen at once, and a burst of them causes a few reads a second.
const REFRESH_DELAY_MS = 40;
const MAX_REFRESH_DELAY_MS = 250;

const WorkspaceContext = createContext(null);

/**
 * Provides the open workspace, and keeps its queries current.
 * @param {{ isActive: () => boolean, subscribe: Function }} [props.refreshPause] while it is active, mounted queries
 *   keep their results
 */
export function WorkspaceProvider({ workspace, refreshPause, children }) {
  const { logger } = useServices();
  const [queryClient] = useState(() => createQueryClient(logger));

  useEffect(() => {
    if (!workspace) return undefined;
    const stopRefreshing = refreshQueriesOnChange(queryClient, workspace, refreshPause);
    return () => {
      stopRefreshing();
      queryClient.removeQueries({ queryKey: [workspace.userId, workspace.deskId] });
    };
  }, [queryClient, workspace, refreshPause]);

  return (
    <WorkspaceContext.Provider value={workspace}>
      <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
    </WorkspaceContext.Provider>
  );
}

/** @returns {import('@sync/workspace').Workspace|null} null before a desk is linked */
export function useWorkspace() {
  return useContext(WorkspaceContext);
}

function createQueryClient(logger) {
  // Queries read the phone's own storage, so neither the network nor time makes them stale.
  const queries = { networkMode: 'always', retry: false, staleTime: Infinity, gcTime: 0, structuralSharing: false };
  const queryCache = new QueryCache({ onError: (error) => logger.warn('query failed', error) });
  return new QueryClient({ queryCache, defaultOptions: { queries } });
}

function refreshQueriesOnChange(queryClient, workspace, refreshPause) {
  let changedResources = new Set();

  function refreshQueries() {
    if (refreshPause?.isActive()) return;
    const resources = changedResources;
    changedResources = new Set();
    // Any read may use `workspace.desk`, which follows the desk's settings.
    const isOutdated = (resource) => resources.has(resource) || resources.has('desk-settings');
    const predicate = (query) => query.meta?.resources.some(isOutdated) ?? false;
    // Invalidation does not restart a query's first read, which may have begun before the change.
    queryClient.cancelQueries({ predicate });
    queryClient.invalidateQueries({ predicate });
  }

  const scheduleRefresh = debounce(refreshQueries, REFRESH_DELAY_MS, { leading: true, maxWait: MAX_REFRESH_DELAY_MS });
  const unsubscribe = workspace.records.subscribe((resources) => {
    resources.forEach((resource) => changedResources.add(resource));
    scheduleRefresh();
  });
  const unsubscribeFromPause = refreshPause?.subscribe(() => {
    if (changedResources.size > 0) scheduleRefresh();
  });
  return () => {
    unsubscribe();
    unsubscribeFromPause?.();
    scheduleRefresh.cancel();
  };
}
