import { INSTANT, PLAIN, TEXT } from '../sync/fieldTypes.js';
import { defineRecordTable } from '../sync/recordTable.js';

export const MAINTENANCE_PLANS = defineRecordTable({
  resource: 'maintenance-plans',
  fields: {
    customerId: PLAIN,
    title: TEXT,
    siteId: PLAIN,
    technicianId: PLAIN,
    checklistId: PLAIN,
    firstStart: INSTANT,
    durationMinutes: PLAIN,
    intervalCount: PLAIN,
    intervalUnit: PLAIN,
    endDate: PLAIN,
    paused: PLAIN,
  },
});
