import { compareStrings } from '@waydesk/domain';
import { assertCanChangeTask } from '@waydesk/domain';
import { createRecord, deleteRecord, updateRecord } from './recordCommands';
import { requireRecord } from './recordQueries';

/** In the order in which they were added. */
export async function listTasks(workspace, ticketId) {
  const tasks = await workspace.records.listChildRecords('tasks', [ticketId]);
  return tasks.sort(
    (first, second) => compareStrings(first.createdAt, second.createdAt) || compareStrings(first.id, second.id),
  );
}

/** @returns {Promise<string>} the task's id */
export async function addTask(workspace, ticketId, text) {
  await assertTicketAcceptsTasks(workspace, ticketId);
  const createdAt = workspace.getEditTime();
  return createRecord(workspace, 'tasks', { ticketId, text, done: false, doneAt: null, createdAt });
}

export async function renameTask(workspace, task, text) {
  await assertTicketAcceptsTasks(workspace, task.ticketId);
  await updateRecord(workspace, 'tasks', task, { text });
}

export async function setTaskDone(workspace, task, done) {
  await assertTicketAcceptsTasks(workspace, task.ticketId);
  await updateRecord(workspace, 'tasks', task, { done, doneAt: done ? workspace.getEditTime() : null });
}

export async function deleteTask(workspace, task) {
  await assertTicketAcceptsTasks(workspace, task.ticketId);
  await deleteRecord(workspace, 'tasks', task);
}

async function assertTicketAcceptsTasks(workspace, ticketId) {
  assertCanChangeTask({ ticket: await requireRecord(workspace, 'tickets', ticketId) });
}
