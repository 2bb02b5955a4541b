import { DECIMAL, PLAIN } from '../sync/fieldTypes.js';
import { defineRecordTable } from '../sync/recordTable.js';

export const CONTRACTS = defineRecordTable({
  resource: 'contracts',
  fields: {
    customerId: PLAIN,
    type: PLAIN,
    startDate: PLAIN,
    endDate: PLAIN,
    includedHours: PLAIN,
    hourlyRate: DECIMAL,
  },
});
