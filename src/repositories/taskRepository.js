import { assertCanChangeTask, compareStrings, normalizeSearchText } from '@waydesk/domain';
import { defineCommand } from './defineCommand';
import { enqueueOperations } from './operationQueueing';
import { createRecord, deleteRecord, updateRecord } from './recordCommands';
import { buildCreateOperation, createId } from './recordOperations';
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

/**
 * Adds a task for each of `texts`, in that order and all or none. A text that an open task already has is skipped.
 * @param {string[]} texts
 * @returns {Promise<number>} the count of added tasks
 */
export const addMissingTasks = defineCommand(async (workspace, ticketId, texts) => {
  await assertTicketAcceptsTasks(workspace, ticketId);
  const tasks = await listTasks(workspace, ticketId);
  const openTextKeys = new Set(tasks.filter(({ done }) => !done).map(({ text }) => normalizeSearchText(text)));
  const missingTexts = texts.filter((text) => !openTextKeys.has(normalizeSearchText(text)));
  if (missingTexts.length > 0)
    await enqueueOperations(workspace, buildTaskCreations(workspace, ticketId, missingTexts));
  return missingTexts.length;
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

// Both sort keys of `listTasks` ascend, because the server lowers a future `createdAt` to its own time.
function buildTaskCreations(workspace, ticketId, texts) {
  const ids = texts.map(() => createId()).sort(compareStrings);
  const firstCreatedAtMs = Date.parse(workspace.getEditTime());
  return texts.map((text, index) => {
    const createdAt = new Date(firstCreatedAtMs + index).toISOString();
    const fields = { id: ids[index], ticketId, text, done: false, doneAt: null, createdAt };
    return buildCreateOperation(workspace, 'tasks', fields);
  });
}

async function assertTicketAcceptsTasks(workspace, ticketId) {
  assertCanChangeTask({ ticket: await requireRecord(workspace, 'tickets', ticketId) });
}
