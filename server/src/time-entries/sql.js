import { INSTANT, PLAIN, TEXT } from '../sync/fieldTypes.js';
import { defineRecordTable } from '../sync/recordTable.js';

export const TIME_ENTRIES = defineRecordTable({
  resource: 'time-entries',
  fields: {
    ticketId: PLAIN,
    visitId: PLAIN,
    userId: PLAIN,
    start: INSTANT,
    minutes: PLAIN,
    breakMinutes: PLAIN,
    billable: PLAIN,
    note: TEXT,
  },
});
