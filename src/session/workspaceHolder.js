import { openWorkspace } from '@sync/workspace';
import { startTrackingReconciler, stopTracking } from '@tracking/trackingReconciler';

/** Owns the one open workspace, with the sync and the tracking that run on it. */
export function createWorkspaceHolder(services, onDeskChange) {
  let workspace = null;
  let trackingReconciler = null;

  /** Opens the workspace unless it is open. Its sync is not started. */
  async function ensureWorkspaceOpen({ apiClient, user, desk }) {
    if (workspace && (workspace.userId !== user.id || workspace.deskId !== desk.id)) await closeWorkspace();
    if (!workspace) {
      workspace = await openWorkspace({ services, apiClient, user, desk });
      workspace.subscribeToDesk(onDeskChange);
      trackingReconciler = startTrackingReconciler(workspace);
    }
    return workspace;
  }

  /** Stops GPS and sync, and removes the downloaded data. Unsent work stays. */
  async function closeWorkspace() {
    const closingWorkspace = workspace;
    workspace = null;
    await trackingReconciler?.stopReconciling();
    try {
      await stopTracking(services);
    } catch (error) {
      // A failure to stop GPS must not leave the desk's data on the phone.
      services.logger.error('stopping GPS failed', error);
    }
    await removeDownloadedData(closingWorkspace);
  }

  async function removeDownloadedData(clearedWorkspace) {
    try {
      await services.fileStorage.deleteTemporaryFiles();
    } catch (error) {
      services.logger.error('deleting the temporary files failed', error);
    }
    await clearedWorkspace?.clearDownloadedData();
  }

  /** Stops sync and reconciling, as the end of the process would. GPS keeps recording. */
  async function suspendWorkspace() {
    await Promise.all([workspace?.sync.stopSync(), trackingReconciler?.stopReconciling()]);
  }

  return {
    openWorkspace: ensureWorkspaceOpen,
    closeWorkspace,
    suspendWorkspace,
    /** Stops sync and removes the downloaded data. The workspace stays open, and GPS keeps recording. */
    clearDownloadedData: () => removeDownloadedData(workspace),
  };
}
