import { randomUUID } from 'node:crypto';
import { openTestPhone } from '../../dev/testing/openTestPhone';
import {
  buildComment,
  buildContract,
  buildCost,
  buildCustomer,
  buildTicket,
  buildTimeEntry,
  buildVisit,
  CUSTOMER,
} from '../../dev/testing/recordFactories';
import { createCost } from './costRepository';
import { getCustomerInsights } from './insightRepository';
import { linkVisitTicket } from './visitRepository';

const TICKET = buildTicket();
const ticketId = TICKET.id;

function getInsights(workspace) {
  return getCustomerInsights(workspace, CUSTOMER.id, '2027-01-12');
}

async function openWorkspace(records) {
  return (await openTestPhone({ records: { tickets: [TICKET], ...records }, isOnline: false })).workspace;
}

it('counts 120 minutes on a ticket with 5 photos, 2 costs and a visit as 2 h', async () => {
  const visit = buildVisit({ ticketId, status: 'completed' });
  const workspace = await openWorkspace({
    contracts: [buildContract()],
    visits: [visit],
    comments: [buildComment({ ticketId, photoKeys: Array.from({ length: 5 }, () => randomUUID()) })],
    costs: [buildCost({ ticketId }), buildCost({ ticketId, visitId: visit.id })],
    'time-entries': [buildTimeEntry({ ticketId, visitId: visit.id, minutes: 120 })],
  });

  expect(await getInsights(workspace)).toMatchObject({ recentHours: { hours: 2 }, contractHours: { hours: 2 } });
});

it('includes a cost that is still unsent', async () => {
  const workspace = await openWorkspace();

  await createCost(workspace, { ticketId }, { description: 'Patch cable', quantity: '3', unitPrice: '12.50' });

  expect((await getInsights(workspace)).monthCosts.total).toBe('37.50');
});

it("counts a visit's time towards the contract as soon as it is linked to a ticket", async () => {
  const visit = buildVisit({ status: 'completed' });
  const workspace = await openWorkspace({
    contracts: [buildContract()],
    visits: [visit],
    'time-entries': [buildTimeEntry({ visitId: visit.id })],
  });

  await linkVisitTicket(workspace, visit.id, ticketId);

  expect((await getInsights(workspace)).contractHours.hours).toBe(0.5);
});

describe('with another customer on the desk', () => {
  const otherCustomer = buildCustomer({ name: 'Kiln Bakery' });
  const otherTicket = buildTicket({ number: 2, customerId: otherCustomer.id });
  const records = {
    customers: [otherCustomer],
    tickets: [TICKET, otherTicket],
    'time-entries': [buildTimeEntry({ ticketId }), buildTimeEntry({ ticketId: otherTicket.id })],
  };

  it("leaves out the other customer's time", async () => {
    expect((await getInsights(await openWorkspace(records))).recentHours.hours).toBe(0.5);
  });

  it("reads entries only by this customer's parents", async () => {
    const workspace = await openWorkspace(records);
    const listRecordsBy = jest.spyOn(workspace.records, 'listRecordsBy');
    const listChildRecords = jest.spyOn(workspace.records, 'listChildRecords');

    await getInsights(workspace);

    expect(listRecordsBy.mock.calls.map(([resource]) => resource)).toEqual(['tickets', 'visits', 'contracts']);
    expect(listChildRecords.mock.calls).toEqual([
      ['time-entries', [ticketId]],
      ['costs', [ticketId]],
    ]);
  });
});
