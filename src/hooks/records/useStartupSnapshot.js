import debounce from 'lodash.debounce';
import { useEffect, useState } from 'react';
import { useWorkspace } from '@context/WorkspaceContext';
import {
  getStartupSnapshot,
  saveStartupSnapshot,
  STARTUP_SNAPSHOT_RESOURCES,
} from '@repositories/startupSnapshotRepository';
import { createCoalescedTask } from '@sync/coalescedTask';

const SAVE_DELAY_MS = 1000;
const MAX_SAVE_DELAY_MS = 5000;

/**
 * Returns the snapshot for a query's `placeholderData`. A change of the records does not take it from a mounted screen.
 * @returns {import('@repositories/startupSnapshotRepository').StartupSnapshot|null}
 */
export function useStartupSnapshot() {
  const workspace = useWorkspace();
  const [snapshot] = useState(() => getStartupSnapshot(workspace));
  return snapshot;
}

/** Keeps the stored snapshot in step with the records, whichever screen is open. */
export function useStartupSnapshotUpdates() {
  const workspace = useWorkspace();

  useEffect(() => {
    const { appLifecycle, logger } = workspace.services;
    const task = createCoalescedTask(
      () => saveStartupSnapshot(workspace),
      (error) => logger.warn('storing the startup snapshot failed', error),
    );
    const scheduleSave = debounce(task.requestRun, SAVE_DELAY_MS, { maxWait: MAX_SAVE_DELAY_MS });
    const unsubscribeFromRecords = workspace.records.subscribe((resources) => {
      if (resources.some((resource) => STARTUP_SNAPSHOT_RESOURCES.includes(resource))) scheduleSave();
    });
    // Timers stop in the background, where the system can end the app.
    const unsubscribeFromLifecycle = appLifecycle.subscribe((isActive) => {
      if (!isActive) task.requestRun();
    });
    scheduleSave();
    return () => {
      unsubscribeFromRecords();
      unsubscribeFromLifecycle();
      scheduleSave.cancel();
    };
  }, [workspace]);
}
