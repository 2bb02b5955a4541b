import { assertCanChangeTask } from '@waydesk/domain';
import { deleteRecord, findRecordToDelete, insertRecord, mergePatch, savePatch } from '../sync/records.js';
import { getReferencedTicket, recordTicketActivity } from '../tickets/rules.js';
import { TASKS } from './sql.js';

export async function createTask(write, body) {
  const ticket = await getReferencedTicket(write, body);
  assertCanChangeTask({ ticket });

  const task = await insertRecord(write, TASKS, {
    ...body,
    done: body.done ?? false,
    doneAt: getDoneAt(body, body.updatedAt),
  });
  await recordTicketActivity(write, ticket, body.updatedAt);
  return task;
}

export async function updateTask(write, id, body) {
  const patch = await mergePatch(write, TASKS, id, body);
  const { record: task, changes } = patch;
  const ticket = await getReferencedTicket(write, task);
  assertCanChangeTask({ ticket, task, changes });

  if ('done' in changes || 'doneAt' in changes) changes.doneAt = getDoneAt({ ...task, ...changes }, patch.updatedAt);
  await recordTicketActivity(write, ticket, body.updatedAt);
  return savePatch(write, patch);
}

export async function deleteTask(write, id) {
  const task = await findRecordToDelete(write, TASKS, id);
  if (!task) return;
  const ticket = await getReferencedTicket(write, task);
  assertCanChangeTask({ ticket });

  await deleteRecord(write, TASKS, id);
  await recordTicketActivity(write, ticket);
}

function getDoneAt(task, updatedAt) {
  return task.done ? (task.doneAt ?? updatedAt) : null;
}
