import { INSTANT, PLAIN, TEXT } from '../sync/fieldTypes.js';
import { defineRecordTable } from '../sync/recordTable.js';

export const COMMENTS = defineRecordTable({
  resource: 'comments',
  fields: {
    ticketId: PLAIN,
    visitId: PLAIN,
    authorId: PLAIN,
    body: TEXT,
    internal: PLAIN,
    photoKeys: PLAIN,
    createdAt: INSTANT,
  },
});
