import { createComputedType, DECIMAL, INSTANT, PLAIN, TEXT } from '../sync/fieldTypes.js';
import { defineRecordTable } from '../sync/recordTable.js';

export const COSTS = defineRecordTable({
  resource: 'costs',
  fields: {
    ticketId: PLAIN,
    visitId: PLAIN,
    userId: PLAIN,
    description: TEXT,
    quantity: DECIMAL,
    unitPrice: DECIMAL,
    total: createComputedType('total::text'),
    createdAt: INSTANT,
  },
});
