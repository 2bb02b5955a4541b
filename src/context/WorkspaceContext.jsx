import { notifyManager, QueryCache, QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { createContext, useContext, useEffect, useState } from 'react';
import { scheduleNotification } from './queryNotifications';
import { refreshQueriesOnChange } from './queryRefresh';
import { useServices } from './ServicesContext';

notifyManager.setScheduler(scheduleNotification);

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
  const queries = { networkMode: 'always', retry: false, staleTime: Infinity, gcTime: 0, structuralSharing };
  const queryCache = new QueryCache({ onError: (error) => logger.warn('query failed', error) });
  return new QueryClient({ queryCache, defaultOptions: { queries } });
}

/** A record keeps its identity until it changes, so a list of the same records needs no render. */
function structuralSharing(previousData, data) {
  const isSameList =
    Array.isArray(data) &&
    previousData?.length === data.length &&
    data.every((item, index) => item === previousData[index]);
  return isSameList ? previousData : data;
}
