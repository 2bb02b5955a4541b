import { DECIMAL, TEXT } from '../sync/fieldTypes.js';
import { defineRecordTable } from '../sync/recordTable.js';

export const PRICE_ITEMS = defineRecordTable({
  resource: 'price-items',
  fields: {
    description: TEXT,
    unitPrice: DECIMAL,
  },
});
