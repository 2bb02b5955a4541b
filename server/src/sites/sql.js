import { PLAIN, TEXT } from '../sync/fieldTypes.js';
import { defineRecordTable } from '../sync/recordTable.js';

export const SITES = defineRecordTable({
  resource: 'sites',
  fields: {
    customerId: PLAIN,
    name: TEXT,
    address: TEXT,
    lat: PLAIN,
    lng: PLAIN,
    accessNotes: TEXT,
  },
});
