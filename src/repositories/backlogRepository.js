import { listTicketsToSchedule, summarizeBacklog } from '@calculations/backlog';
import { indexById } from '@waydesk/domain';
import { listMembers } from './memberRepository';

/** @returns {Promise<import('@calculations/backlog').BacklogSummary>} */
export async function getBacklogSummary(workspace) {
  const [tickets, visits, members] = await Promise.all([
    workspace.records.listRecords('tickets'),
    workspace.records.listRecords('visits'),
    listMembers(workspace),
  ]);
  return summarizeBacklog({ tickets, visits, members });
}

/** @returns {Promise<{ tickets: object[], customersById: Map<string, object> }>} see `listTicketsToSchedule` */
export async function getTicketsToSchedule(workspace) {
  const [tickets, visits, customers] = await Promise.all(
    ['tickets', 'visits', 'customers'].map((resource) => workspace.records.listRecords(resource)),
  );
  return { tickets: listTicketsToSchedule({ tickets, visits }), customersById: indexById(customers) };
}
