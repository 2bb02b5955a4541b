import { calculateCustomerInsights } from '@calculations/customerInsights';
import { listEntriesOf } from './entryRepository';
import { listCustomerRecords } from './recordQueries';

export const INSIGHT_RESOURCES = ['tickets', 'visits', 'contracts', 'time-entries', 'costs'];

/** Reads only the entries of this customer's tickets and visits. `today` is YYYY-MM-DD. */
export async function getCustomerInsights(workspace, customerId, today) {
  const [tickets, visits, contracts] = await Promise.all([
    listCustomerRecords(workspace, 'tickets', customerId),
    listCustomerRecords(workspace, 'visits', customerId),
    listCustomerRecords(workspace, 'contracts', customerId),
  ]);
  const [timeEntries, costs] = await Promise.all([
    listEntriesOf(workspace, 'time-entries', { tickets, visits }),
    listEntriesOf(workspace, 'costs', { tickets, visits }),
  ]);
  return calculateCustomerInsights({ tickets, visits, contracts, timeEntries, costs }, today);
}
