import { listTicketsToSchedule, summarizeBacklog } from '@calculations/backlog';
import { indexById, isTicketOpen } from '@waydesk/domain';
import { listMembers } from './memberRepository';

/** @returns {Promise<import('@calculations/backlog').BacklogSummary>} */
export async function getBacklogSummary(workspace) {
  const [tickets, visits, members] = await Promise.all([
    listOpenTickets(workspace),
    workspace.records.listRecords('visits'),
    listMembers(workspace),
  ]);
  return summarizeBacklog({ tickets, visits, members });
}

/** @returns {Promise<{ tickets: object[], customersById: Map<string, object> }>} see `listTicketsToSchedule` */
export async function getTicketsToSchedule(workspace) {
  const [tickets, visits, customers] = await Promise.all([
    listOpenTickets(workspace),
    workspace.records.listRecords('visits'),
    workspace.records.listRecords('customers'),
  ]);
  return { tickets: listTicketsToSchedule({ tickets, visits }), customersById: indexById(customers) };
}

function listOpenTickets(workspace) {
  return workspace.records.listRecordsBy('tickets', isTicketOpen, [true]);
}
