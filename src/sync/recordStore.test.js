import { addComment } from '@repositories/comments/commentRepository';
import { updateTicket } from '@repositories/ticketRepository';
import { openPhoneWithTicket, openTestPhone } from '../../dev/testing/openTestPhone';
import { buildTicket, MANAGER } from '../../dev/testing/recordFactories';
import { diffRecordLists } from './recordLists';

it('shows an unsent edit as pending', async () => {
  const { phone, ticket } = await openPhoneWithTicket({ isOnline: false });

  await updateTicket(phone.workspace, ticket, { priority: 'high' });

  expect(await phone.workspace.records.listRecords('tickets')).toMatchObject([
    { priority: 'high', syncState: 'pending' },
  ]);
});

it('peeks at a record in memory with its unsent edit applied', async () => {
  const { phone, ticket } = await openPhoneWithTicket({ isOnline: false });

  await updateTicket(phone.workspace, ticket, { priority: 'high' });

  expect(phone.workspace.records.peekRecord('tickets', ticket.id)).toMatchObject({
    priority: 'high',
    syncState: 'pending',
  });
});

it('peeks at nothing while a record is only in storage', async () => {
  const { phone, ticket } = await openPhoneWithTicket({ isOnline: false });

  const { workspace } = await phone.restart();

  expect(workspace.records.peekRecord('tickets', ticket.id)).toBeUndefined();
});

it('drops the pending mark once the edit is sent', async () => {
  const { phone, ticket } = await openPhoneWithTicket();

  await updateTicket(phone.workspace, ticket, { priority: 'high' });
  await phone.waitUntilIdle();

  expect(await phone.workspace.records.getRecord('tickets', ticket.id)).not.toHaveProperty('syncState');
});

it('shows an unsent edit on top of a downloaded one', async () => {
  const { phone, ticket } = await openPhoneWithTicket();
  phone.network.failRequests('PATCH /tickets');
  await updateTicket(phone.workspace, ticket, { priority: 'high' });

  phone.backend.actAs(MANAGER).updateRecord('tickets', ticket.id, { title: 'Printer jammed' });
  await phone.syncNow();

  const shownTicket = await phone.workspace.records.getRecord('tickets', ticket.id);
  expect(shownTicket).toMatchObject({ priority: 'high', title: 'Printer jammed' });
});

it('rolls back by removing the operation', async () => {
  const { phone, ticket } = await openPhoneWithTicket({ isOnline: false });
  const { queue, records } = phone.workspace;
  await updateTicket(phone.workspace, ticket, { priority: 'high' });

  await queue.replaceOperations([queue.listOperations()[0].id], []);

  expect(await records.listRecords('tickets')).toMatchObject([{ priority: 'normal' }]);
});

it('lists an unsent child only under its own parent', async () => {
  const tickets = [buildTicket(), buildTicket()];
  const { workspace } = await openTestPhone({ records: { tickets }, isOnline: false });

  await addComment(workspace, { ticketId: tickets[0].id }, { body: 'Note' });

  expect(await workspace.records.listChildRecords('comments', [tickets[1].id])).toEqual([]);
});

it('returns the same list until the resource changes', async () => {
  const { phone } = await openPhoneWithTicket();
  const tickets = await phone.workspace.records.listRecords('tickets');

  await phone.syncNow();

  expect(await phone.workspace.records.listRecords('tickets')).toBe(tickets);
});

it('names the resources that an operation changes', async () => {
  const { phone, ticket } = await openPhoneWithTicket({ isOnline: false });
  const listener = jest.fn();
  phone.workspace.records.subscribe(listener);

  await addComment(phone.workspace, { ticketId: ticket.id }, { body: 'Note' });

  expect(listener.mock.calls).toEqual([[['comments', 'tickets']]]);
});

it('diffs two lists to the versions of the edited record', async () => {
  const tickets = [buildTicket({ title: 'Edited' }), buildTicket({ title: 'Unchanged' })];
  const { workspace } = await openTestPhone({ records: { tickets }, isOnline: false });
  const previousList = await workspace.records.listRecords('tickets');

  await updateTicket(workspace, tickets[0], { priority: 'high' });

  expect(diffRecordLists(previousList, await workspace.records.listRecords('tickets'))).toMatchObject({
    removed: [{ title: 'Edited', priority: 'normal' }],
    added: [{ title: 'Edited', priority: 'high' }],
  });
});

describe('listRecordsBy', () => {
  async function countByPriority({ records }) {
    const countTickets = async (priority) => (await records.listRecordsBy('tickets', 'priority', [priority])).length;
    return { normal: await countTickets('normal'), high: await countTickets('high') };
  }

  it('follows an unsent edit and its rollback', async () => {
    const { phone, ticket } = await openPhoneWithTicket({ isOnline: false });
    const { workspace } = phone;
    await countByPriority(workspace);

    await updateTicket(workspace, ticket, { priority: 'high' });
    expect(await countByPriority(workspace)).toEqual({ normal: 0, high: 1 });

    await workspace.queue.replaceOperations([workspace.queue.listOperations()[0].id], []);
    expect(await countByPriority(workspace)).toEqual({ normal: 1, high: 0 });
  });

  it('follows a downloaded edit', async () => {
    const { phone, ticket } = await openPhoneWithTicket();
    await countByPriority(phone.workspace);

    phone.backend.actAs(MANAGER).updateRecord('tickets', ticket.id, { priority: 'high' });
    await phone.syncNow();

    expect(await countByPriority(phone.workspace)).toEqual({ normal: 0, high: 1 });
  });

  it('is empty after the cache is cleared', async () => {
    const { phone } = await openPhoneWithTicket();
    await countByPriority(phone.workspace);

    await phone.workspace.clearDownloadedData();

    expect(await countByPriority(phone.workspace)).toEqual({ normal: 0, high: 0 });
  });
});
