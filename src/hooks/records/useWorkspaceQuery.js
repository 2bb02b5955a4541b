import { useQueries, useQuery, useQueryClient } from '@tanstack/react-query';
import { useCallback, useState } from 'react';
import { useWorkspace } from '@context/WorkspaceContext';
import { findRecord } from '@repositories/recordQueries';

/**
 * @typedef {object} WorkspaceQuery any other option goes to `useQuery`
 * @property {unknown[]} queryKey
 * @property {string[]} resources the route names of everything that `read` depends on; never empty
 * @property {(workspace: import('@sync/workspace').Workspace) => Promise<unknown>} read
 * @property {(workspace: import('@sync/workspace').Workspace) => unknown} [peek] returns the result of `read` if it is
 *   in memory, so that the first render has it, and otherwise undefined
 * @property {boolean} [isRetained] keeps the result after its screen closes, until one of `resources` changes. It is
 *   for a `read` that depends on nothing but `queryKey` and `resources`: not on the clock, files or the queue.
 */

/**
 * Reads from the open workspace, and reads again whenever one of `resources` changes.
 * @param {WorkspaceQuery} query
 */
export function useWorkspaceQuery(query) {
  return useQuery(buildQueryOptions(useWorkspace(), query));
}

/**
 * Reads from the open workspace once for each `queryKey`. An edit screen loads its record with it, so that its form
 * keeps its input whatever sync changes afterwards. Takes a WorkspaceQuery without `resources` and `isRetained`.
 */
export function useWorkspaceSnapshot(query) {
  return useWorkspaceQuery(query);
}

/**
 * Reads the queries of a screen's sections together. Sections that mount once it returns true have their results in
 * their first render, and still update one by one. It stays true, so a changed `queryKey` unmounts nothing.
 * @param {WorkspaceQuery[]} queries
 * @returns {boolean} whether every query has had a result or an error
 */
export function usePreloadedQueries(queries) {
  const workspace = useWorkspace();
  const [wasLoaded, setWasLoaded] = useState(false);
  const isLoaded = useQueries({
    queries: queries.map((query) => buildQueryOptions(workspace, query)),
    combine: areAllSettled,
  });
  if (isLoaded && !wasLoaded) setWasLoaded(true);
  return isLoaded || wasLoaded;
}

/**
 * Returns a function that reads a retained query before its screen opens, so that the first render has the result.
 * That screen may never open, so the function does nothing if the read would need storage, unless `canReadStorage`.
 * @returns {(query: WorkspaceQuery) => void}
 */
export function usePrefetch({ canReadStorage = false } = {}) {
  const workspace = useWorkspace();
  const queryClient = useQueryClient();
  return useCallback(
    (query) => {
      if (canReadStorage || query.resources.every(workspace.records.isInMemory)) {
        queryClient.prefetchQuery(buildQueryOptions(workspace, query));
      }
    },
    [canReadStorage, queryClient, workspace],
  );
}

/** As `useRecord`, but read once, for an edit screen. */
export function useRecordSnapshot(resource, id) {
  return useWorkspaceSnapshot({
    queryKey: [resource, 'snapshot', id],
    read: (workspace) => findRecord(workspace, resource, id),
    peek: ({ records }) => (id ? records.peekRecord(resource, id) : undefined),
  });
}

/** Reads one customer, ticket, visit or member. `data` is null when it is absent or `id` is not set. */
export function useRecord(resource, id) {
  return useWorkspaceQuery(buildRecordQuery(resource, id));
}

/** @returns {WorkspaceQuery} the query of `useRecord` */
export function buildRecordQuery(resource, id) {
  return {
    queryKey: [resource, 'record', id],
    resources: [resource],
    read: (workspace) => findRecord(workspace, resource, id),
    peek: ({ records }) => (id ? records.peekRecord(resource, id) : null),
  };
}

/** Binds a repository command to the open workspace. */
export function useWorkspaceCommand(command) {
  const workspace = useWorkspace();
  return useCallback((...commandArguments) => command(workspace, ...commandArguments), [command, workspace]);
}

function buildQueryOptions(workspace, { queryKey, resources, read, peek, isRetained = false, ...options }) {
  return {
    ...options,
    // `refreshQueriesOnChange` removes retained queries, so they need no timer.
    ...(isRetained && { gcTime: Infinity }),
    ...(peek && { initialData: () => peek(workspace) }),
    meta: resources && { resources, isRetained },
    queryKey: [workspace.userId, workspace.deskId, ...queryKey],
    queryFn: () => read(workspace),
  };
}

function areAllSettled(results) {
  return results.every((result) => !result.isPending);
}
