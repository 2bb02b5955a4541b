import { randomUUID } from 'node:crypto';
import { hasChangedFields, LIMITS } from '@waydesk/domain';
import { insertRecord, setDeletedAt, updateRecord } from '../sync/records.js';
import { TASKS } from '../tasks/sql.js';
import { recordTicketActivity } from '../tickets/rules.js';

/**
 * Turns the `storedTasks` of an untouched ticket into `texts`. A task whose text stays keeps its id.
 * @returns {Promise<object[]>} the ticket's tasks
 */
export async function replaceTasks(write, ticket, storedTasks, texts) {
  const surplusTasks = [...storedTasks];
  const tasks = [];
  for (const [index, text] of texts.entries()) {
    // Tasks are listed by createdAt, and these come before any that a user adds.
    const createdAt = new Date(Date.parse(ticket.createdAt) - LIMITS.checklistTaskCount.max + index).toISOString();
    const storedIndex = surplusTasks.findIndex((task) => task.text === text);
    const [storedTask] = storedIndex === -1 ? [] : surplusTasks.splice(storedIndex, 1);
    tasks.push(await saveTask(write, storedTask, { ticketId: ticket.id, text, createdAt }));
  }

  for (const { id, updatedAt } of surplusTasks) {
    // Dated at the task's creation, the deletion loses to a tick that a phone made offline before it.
    const fieldEdits = { deletion: { updatedAt, authorIds: [] } };
    await setDeletedAt(write, TASKS, id, { deletedAt: write.issueChangedAt(), fieldEdits });
  }
  if (surplusTasks.length > 0) await recordTicketActivity(write, ticket);
  return tasks;
}

function saveTask(write, storedTask, values) {
  if (!storedTask) return insertRecord(write, TASKS, { id: randomUUID(), ...values, updatedAt: write.now });
  return hasChangedFields(storedTask, values)
    ? updateRecord(write, TASKS, storedTask, { changes: values })
    : storedTask;
}
