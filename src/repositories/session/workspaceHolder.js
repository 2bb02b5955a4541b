import { openWorkspace } from '@sync/workspace';

/** Owns the one open workspace, with the sync and the tracking that run on it. */
export function createWorkspaceHolder(services) {
  let workspace = null;

  /** Opens the workspace unless it is open, and starts its sync. */
  async function openOrResumeWorkspace({ apiClient, user, desk }) {
    if (workspace?.userId !== user.id || workspace.deskId !== desk.id) {
      await closeWorkspace();
      workspace = await openWorkspace({ services, apiClient, user, desk });
    }
    workspace.sync.startSync();
    return workspace;
  }

  /** Stops GPS and sync, and removes the downloaded data. Unsent work stays. */
  async function closeWorkspace() {
    const closingWorkspace = workspace;
    workspace = null;
    await closingWorkspace?.clearDownloadedData();
  }

  return { openWorkspace: openOrResumeWorkspace, closeWorkspace };
}
