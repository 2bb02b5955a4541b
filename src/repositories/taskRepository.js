import { assertCanChangeTask, compareStrings } from '@waydesk/domain';
import { defineCommand } from './defineCommand';
import { createRecord, deleteRecord, updateRecord } from './recordCommands';
import { requireRecord } from './recordQueries';

/** @import { Task } from '@services/api/recordTypes' */

/**
 * In the order in which they were added.
 * @returns {Promise<Task[]>}
 */
export async function listTasks(workspace, ticketId) {
  const tasks = await workspace.records.listChildRecords('tasks', [ticketId]);
  return tasks.sort(
    (first, second) => compareStrings(first.createdAt, second.createdAt) || compareStrings(first.id, second.id),
  );
}

/** @returns {Promise<string>} the task's id */
export const addTask = defineCommand(async (workspace, ticketId, text) => {
  await assertTicketAcceptsTasks(workspace, ticketId);
  const createdAt = workspace.getEditTime();
  return createRecord(workspace, 'tasks', { ticketId, text, done: false, doneAt: null, createdAt });
});

/** @param {Task} task */
export const renameTask = defineCommand(async (workspace, task, text) => {
  await assertTicketAcceptsTasks(workspace, task.ticketId);
  await updateRecord(workspace, 'tasks', task, { text });
});

/** @param {Task} task */
export const setTaskDone = defineCommand(async (workspace, task, done) => {
  await assertTicketAcceptsTasks(workspace, task.ticketId);
  await updateRecord(workspace, 'tasks', task, { done, doneAt: done ? workspace.getEditTime() : null });
});

/** @param {Task} task */
export const deleteTask = defineCommand(async (workspace, task) => {
  await assertTicketAcceptsTasks(workspace, task.ticketId);
  await deleteRecord(workspace, 'tasks', task);
});

async function assertTicketAcceptsTasks(workspace, ticketId) {
  assertCanChangeTask({ ticket: await requireRecord(workspace, 'tickets', ticketId) });
}
