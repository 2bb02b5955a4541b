import { calculateCustomerInsights } from '@calculations/customerInsights';
import { excludeRefused } from '@calculations/refusedRecords';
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
  const acceptedRecords = {
    tickets: excludeRefused(tickets),
    visits: excludeRefused(visits),
    contracts: excludeRefused(contracts),
    timeEntries: excludeRefused(timeEntries),
    costs: excludeRefused(costs),
  };
  return calculateCustomerInsights(acceptedRecords, today, workspace.desk.currency);
}
