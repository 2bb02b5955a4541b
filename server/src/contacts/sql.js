import { PLAIN, TEXT } from '../sync/fieldTypes.js';
import { defineRecordTable } from '../sync/recordTable.js';

export const CONTACTS = defineRecordTable({
  resource: 'contacts',
  fields: {
    customerId: PLAIN,
    name: TEXT,
    role: TEXT,
    phone: TEXT,
    email: TEXT,
  },
});
