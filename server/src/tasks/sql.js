import { INSTANT, PLAIN, TEXT } from '../sync/fieldTypes.js';
import { defineRecordTable } from '../sync/recordTable.js';

export const TASKS = defineRecordTable({
  resource: 'tasks',
  fields: {
    ticketId: PLAIN,
    text: TEXT,
    done: PLAIN,
    doneAt: INSTANT,
    createdAt: INSTANT,
  },
});
