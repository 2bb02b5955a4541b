import { useQuery } from '@tanstack/react-query';
import { useCallback } from 'react';
import { useWorkspace } from '@context/WorkspaceContext';
import { findRecord } from '@repositories/recordQueries';

/**
 * Reads from the open workspace, and reads again whenever one of `resources` changes.
 * @param {object} options any other option goes to `useQuery`
 * @param {unknown[]} options.queryKey
 * @param {string[]} options.resources the route names of everything that `read` depends on; never empty
 * @param {(workspace: import('@sync/workspace').Workspace) => Promise<unknown>} options.read
 */
export function useWorkspaceQuery({ resources, ...options }) {
  return useWorkspaceSnapshot({ ...options, meta: { resources } });
}

/**
 * Reads from the open workspace once for each `queryKey`. An edit screen loads its record with it, so that its form
 * keeps its input whatever sync changes afterwards. Takes the options of `useWorkspaceQuery`, without `resources`.
 */
export function useWorkspaceSnapshot({ queryKey, read, ...options }) {
  const workspace = useWorkspace();
  return useQuery({
    ...options,
    queryKey: [workspace.userId, workspace.deskId, ...queryKey],
    queryFn: () => read(workspace),
  });
}

/** As `useRecord`, but read once, for an edit screen. */
export function useRecordSnapshot(resource, id) {
  const { records } = useWorkspace();
  return useWorkspaceSnapshot({
    queryKey: [resource, 'snapshot', id],
    read: (workspace) => findRecord(workspace, resource, id),
    initialData: () => (id ? records.peekRecord(resource, id) : undefined),
  });
}

/** Reads one customer, ticket, visit or member. `data` is null when it is absent or `id` is not set. */
export function useRecord(resource, id) {
  const { records } = useWorkspace();
  return useWorkspaceQuery({
    queryKey: [resource, 'record', id],
    resources: [resource],
    read: (workspace) => findRecord(workspace, resource, id),
    // A screen opened from a list then mounts once, without a skeleton first.
    initialData: () => (id ? records.peekRecord(resource, id) : undefined),
  });
}

/** Binds a repository command to the open workspace. */
export function useWorkspaceCommand(command) {
  const workspace = useWorkspace();
  return useCallback((...commandArguments) => command(workspace, ...commandArguments), [command, workspace]);
}
