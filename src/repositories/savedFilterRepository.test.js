import { openTestPhone } from '../../dev/testing/openTestPhone';
import { CUSTOMER, MANAGER } from '../../dev/testing/recordFactories';
import { getTicketFilter, updateTicketFilter } from './savedFilterRepository';

it('holds one operation after several offline changes', async () => {
  const { workspace } = await openTestPhone({ isOnline: false });

  await updateTicketFilter(workspace, { statuses: ['new'] });
  await updateTicketFilter(workspace, { assignee: 'me' });
  await updateTicketFilter(workspace, { statuses: ['open'] });

  expect(workspace.queue.listOperations().filter(({ resource }) => resource === 'saved-filters')).toMatchObject([
    { payload: { statuses: ['open'], assignee: 'me' } },
  ]);
});

it('keeps an offline change across a restart', async () => {
  const phone = await openTestPhone({ isOnline: false });
  await updateTicketFilter(phone.workspace, { priorities: ['high'] });

  const { workspace } = await phone.restart();

  expect((await getTicketFilter(workspace)).priorities).toEqual(['high']);
});

it('delivers a change made while the previous one is being sent', async () => {
  const phone = await openTestPhone();
  const heldRequest = phone.network.holdNextRequest('POST /saved-filters');
  await updateTicketFilter(phone.workspace, { statuses: ['new'] });
  await heldRequest.arrival;

  await updateTicketFilter(phone.workspace, { statuses: ['open'] });
  heldRequest.release();
  await phone.waitUntilIdle();

  expect(phone.backend.listRecords('saved-filters')).toMatchObject([{ statuses: ['open'] }]);
});

it("does not apply one user's filter to another", async () => {
  const phone = await openTestPhone();
  await updateTicketFilter(phone.workspace, { statuses: ['new'] });
  await phone.waitUntilIdle();

  const managerPhone = await openTestPhone({ backend: phone.backend, member: MANAGER });

  expect((await getTicketFilter(managerPhone.workspace)).statuses).toEqual([]);
});

it('drops the customer criterion when that customer is deleted', async () => {
  const phone = await openTestPhone({ records: { customers: [CUSTOMER] } });
  await updateTicketFilter(phone.workspace, { customerId: CUSTOMER.id });
  await phone.waitUntilIdle();

  phone.backend.actAs(MANAGER).deleteRecord('customers', CUSTOMER.id);
  await phone.syncNow();

  expect((await getTicketFilter(phone.workspace)).customerId).toBeNull();
});

it.each([
  ['unassigned', { assignee: 'any', assigneeId: null, isUnassigned: true }],
  [MANAGER.id, { assignee: 'any', assigneeId: MANAGER.id, isUnassigned: false }],
  ['me', { assignee: 'me', assigneeId: null, isUnassigned: false }],
])('stores assignee %j with an assignee field that release 1.0 can read', async (assignee, expectedFields) => {
  const phone = await openTestPhone();

  await updateTicketFilter(phone.workspace, { assignee });
  await phone.waitUntilIdle();

  expect(phone.backend.listRecords('saved-filters')).toMatchObject([expectedFields]);
  expect((await getTicketFilter(phone.workspace)).assignee).toBe(assignee);
});
