import { INSTANT, PLAIN, TEXT } from '../sync/fieldTypes.js';
import { defineRecordTable } from '../sync/recordTable.js';

export const TICKETS = defineRecordTable({
  resource: 'tickets',
  fields: {
    number: PLAIN,
    customerId: PLAIN,
    title: TEXT,
    description: TEXT,
    status: PLAIN,
    priority: PLAIN,
    assigneeId: PLAIN,
    signatureId: PLAIN,
    createdAt: INSTANT,
  },
});
