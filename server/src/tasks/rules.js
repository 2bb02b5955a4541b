import { assertCanChangeTask, clampUpdatedAt } from '@waydesk/domain';
import { reinstateOccurrence } from '../maintenance-plans/occurrences.js';
import { deleteRecord } from '../sync/deletions.js';
import { mergePatch, savePatch } from '../sync/patches.js';
import { insertRecord } from '../sync/records.js';
import { getReferencedTicket, recordTicketActivity } from '../tickets/rules.js';
import { TASKS } from './sql.js';

export async function createTask(write, body) {
  await reinstateOccurrence(write, body);
  const ticket = await getReferencedTicket(write, body);
  assertCanChangeTask({ ticket });

  const task = await insertRecord(write, TASKS, {
    ...body,
    doneAt: getDoneAt(write, body, body.updatedAt),
  });
  await recordTicketActivity(write, ticket, body.updatedAt);
  return task;
}

export async function updateTask(write, id, body) {
  const patch = await mergePatch(write, TASKS, id, body);
  const { record: task, changes } = patch;
  await reinstateOccurrence(write, task);
  const ticket = await getReferencedTicket(write, task);
  assertCanChangeTask({ ticket, task, changes: patch.isRestore ? undefined : changes });

  if ('done' in changes || 'doneAt' in changes) {
    changes.doneAt = getDoneAt(write, { ...task, ...changes }, patch.updatedAt);
  }
  await recordTicketActivity(write, ticket, body.updatedAt);
  return savePatch(write, patch);
}

export function deleteTask(write, id, query) {
  return deleteRecord(write, TASKS, id, query, {
    async beforeDelete(task) {
      const ticket = await getReferencedTicket(write, task);
      assertCanChangeTask({ ticket });
      await recordTicketActivity(write, ticket, query.updatedAt);
    },
  });
}

function getDoneAt(write, task, updatedAt) {
  return task.done ? clampUpdatedAt(task.doneAt ?? updatedAt, write.nowMs) : null;
}
