import { TEXT, TEXT_ARRAY } from '../sync/fieldTypes.js';
import { defineRecordTable } from '../sync/recordTable.js';

export const CHECKLISTS = defineRecordTable({
  resource: 'checklists',
  fields: {
    name: TEXT,
    tasks: TEXT_ARRAY,
  },
});
