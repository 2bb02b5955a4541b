import { createComputedType, PLAIN } from '../sync/fieldTypes.js';
import { defineRecordTable } from '../sync/recordTable.js';

export const SAVED_FILTERS = defineRecordTable({
  resource: 'saved-filters',
  fields: {
    userId: createComputedType('user_id'),
    statuses: PLAIN,
    priorities: PLAIN,
    assignee: PLAIN,
    assigneeId: PLAIN,
    isUnassigned: PLAIN,
    customerId: PLAIN,
    from: PLAIN,
    to: PLAIN,
    sort: PLAIN,
  },
  idColumn: 'user_id',
});
