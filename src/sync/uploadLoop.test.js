import { addComment } from '@repositories/comments/commentRepository';
import { createCustomer } from '@repositories/customerRepository';
import { createTicket, updateTicket } from '@repositories/ticketRepository';
import { createInterruptibleStorage } from '../../dev/testing/interruptibleStorage';
import { openPhoneWithTicket } from '../../dev/testing/openTestPhone';
import { MANAGER } from '../../dev/testing/recordFactories';

async function openPhoneWithFailingComment(fault) {
  const { phone, ticket } = await openPhoneWithTicket();
  // A successful download would retry at once.
  phone.network.failRequests('GET');
  phone.network.failRequests('POST /comments', fault);
  await addComment(phone.workspace, { ticketId: ticket.id }, { body: 'Note' });
  await phone.waitUntilIdle();
  return phone;
}

function recordNotices(phone) {
  const notices = [];
  phone.workspace.sync.subscribeToNotices((notice) => notices.push(notice));
  return notices;
}

describe('retries', () => {
  it.each([
    [4_999, 1],
    [5_000, 2],
    [34_999, 2],
    [35_000, 3],
    [154_999, 3],
    [155_000, 4],
    [3_600_000, 4],
  ])('after %i ms of network errors has made %i attempts', async (durationMs, expectedAttemptCount) => {
    const phone = await openPhoneWithFailingComment();

    await phone.services.clock.advance(durationMs);

    expect(phone.network.listRequests('POST /comments')).toHaveLength(expectedAttemptCount);
  });

  it('reports the time of the next retry', async () => {
    const { workspace } = await openPhoneWithFailingComment();

    const retryAt = workspace.sync.getRetryAt(workspace.queue.listOperations()[0].id);

    expect(new Date(retryAt).toISOString()).toBe('2027-01-12T09:00:05.000Z');
  });

  it.each([408, 429, 500, 503])('retries after %i', async (status) => {
    const phone = await openPhoneWithFailingComment({ status, count: 1 });

    await phone.services.clock.advance(5_000);

    expect(phone.backend.listRecords('comments')).toHaveLength(1);
  });

  it.each([400, 403, 404, 409, 422])('does not retry after %i, even on "Sync now"', async (status) => {
    const phone = await openPhoneWithFailingComment({ status, count: 1 });

    await phone.syncNow();

    expect(phone.workspace.sync.getStatus()).toMatchObject({ waitingCount: 0, failedCount: 1 });
  });

  it.each([
    ['a restart', (phone) => phone.restart()],
    ['"Sync now"', (phone) => phone.syncNow()],
    ['a reconnection', (phone) => phone.setOnline(false).then(() => phone.setOnline(true))],
    ['a return to the foreground', (phone) => [false, true].forEach(phone.services.appLifecycle.setActive)],
    ['a successful download', (phone) => phone.services.pushGateway.emitMessage({ type: 'changed' })],
  ])('retries on %s once the schedule is used up', async (_, triggerRetry) => {
    const phone = await openPhoneWithFailingComment();
    await phone.services.clock.advance(3_600_000);
    phone.network.clearFaults();

    await triggerRetry(phone);
    await phone.waitUntilIdle();

    expect(phone.backend.listRecords('comments')).toHaveLength(1);
  });
});

it('holds back only the dependents of an operation that keeps getting 500', async () => {
  const { phone, ticket } = await openPhoneWithTicket({ isOnline: false });
  phone.network.failRequests('POST /customers', { status: 500 });
  const customerId = await createCustomer(phone.workspace, { name: 'Kiln Bakery' });
  await createTicket(phone.workspace, { customerId, title: 'Oven sensor' });
  await updateTicket(phone.workspace, ticket, { priority: 'high' });

  await phone.setOnline(true);

  expect(phone.backend.listRecords('tickets')).toMatchObject([{ priority: 'high' }]);
  expect(phone.workspace.sync.getStatus()).toMatchObject({ waitingCount: 2, failedCount: 0 });
});

it('keeps an operation until its response is cached', async () => {
  const keyValueStorage = createInterruptibleStorage();
  const { phone, ticket } = await openPhoneWithTicket({ services: { keyValueStorage } });
  keyValueStorage.failWrites({ keyPrefix: 'cache:' });

  await addComment(phone.workspace, { ticketId: ticket.id }, { body: 'Note' });
  await phone.waitUntilIdle();

  expect(phone.backend.listRecords('comments')).toHaveLength(1);
  expect(phone.workspace.queue.listOperations()).toMatchObject([{ lastError: { code: 'storage_failed' } }]);
});

it('announces a refusal even when it cannot be stored', async () => {
  const keyValueStorage = createInterruptibleStorage();
  const { phone, ticket } = await openPhoneWithTicket({ services: { keyValueStorage } });
  const notices = recordNotices(phone);
  keyValueStorage.failWrites({ keyPrefix: 'operation-state:' });
  phone.backend.actAs(MANAGER).updateRecord('tickets', ticket.id, { status: 'closed' });

  await addComment(phone.workspace, { ticketId: ticket.id }, { body: 'Note' });
  await phone.waitUntilIdle();

  expect(notices).toMatchObject([{ type: 'operation_failed' }]);
});
