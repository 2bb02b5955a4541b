import { listDependents } from '@sync/operationDependencies';
import { defineCommand } from '../defineCommand';
import { listWithDependents, requeueOperations } from '../operationQueueing';

const FINAL_STEP_KINDS = ['complete', 'cancel'];

/**
 * Queues again the finished visits that were refused only because another visit was active, as happens when
 * "Save as a new visit" is used during the next drive. An unfinished visit is left to the user, since it would start GPS.
 */
export const resendFinishedVisits = defineCommand(async (workspace) => {
  const operations = workspace.queue.listOperations();
  const refusedStarts = operations
    .filter(({ isFailed, lastError }) => isFailed && lastError.code === 'visit_already_active')
    .filter((start) => listDependents(operations, start).some(({ kind }) => FINAL_STEP_KINDS.includes(kind)));
  if (refusedStarts.length === 0) return;
  const chain = listWithDependents(workspace, refusedStarts);
  await requeueOperations(workspace, chain, chain);
});
