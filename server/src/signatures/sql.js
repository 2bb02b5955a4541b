import { INSTANT, JSON_DOCUMENT, PLAIN, TEXT } from '../sync/fieldTypes.js';
import { defineRecordTable } from '../sync/recordTable.js';

export const SIGNATURES = defineRecordTable({
  resource: 'signatures',
  fields: {
    ticketId: PLAIN,
    userId: PLAIN,
    signerName: TEXT,
    imageKey: PLAIN,
    signedAt: INSTANT,
    workSummary: JSON_DOCUMENT,
  },
});
