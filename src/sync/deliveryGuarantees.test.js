import { postCommentDraft, readCommentDraft } from '@repositories/comments/commentDraftRepository';
import { addComment } from '@repositories/comments/commentRepository';
import { createCustomer } from '@repositories/customerRepository';
import { createTicket, updateTicket } from '@repositories/ticketRepository';
import { openPhoneWithTicket, openTestPhone } from '../../dev/testing/openTestPhone';
import { addPhotoComment } from '../../dev/testing/operationFactories';
import { buildTicket, MANAGER } from '../../dev/testing/recordFactories';

const MEGABYTE = 1024 * 1024;
// plugins/withAsyncStorageSize.js raises Android's default of 6 MB to this.
const ANDROID_DATABASE_BYTES = 200 * MEGABYTE;

it('a comment with 2 photos whose response is lost is stored once', async () => {
  const { phone, ticket } = await openPhoneWithTicket();
  phone.network.loseResponses('POST /comments');
  await addPhotoComment(phone.workspace, ticket, 2);

  await phone.services.clock.advance(5_000);

  expect(phone.network.listRequests('POST /comments')).toHaveLength(2);
  expect(phone.backend.listRecords('comments')).toMatchObject([{ photoKeys: phone.backend.listImageKeys() }]);
  expect(phone.backend.listImageKeys()).toHaveLength(2);
  expect(phone.workspace.queue.listOperations()).toEqual([]);
});

it('posting a comment twice stores one record', async () => {
  const { phone, ticket } = await openPhoneWithTicket();
  const draft = await readCommentDraft(phone.workspace, { ticketId: ticket.id });
  const post = () => postCommentDraft(phone.workspace, draft, { body: 'Note', internal: true });

  await Promise.all([post(), post()]);
  await phone.waitUntilIdle();

  expect(phone.network.listRequests('POST /comments')).toHaveLength(1);
});

it.each([
  [500, 'internal_error', { isFailed: false }],
  [401, 'unauthenticated', { isFailed: false }],
  [422, 'reference_not_found', { isFailed: true, lastError: { code: 'reference_not_found' } }],
])('a write that gets %i remains with its files after a restart', async (status, code, expectedState) => {
  const { phone, ticket } = await openPhoneWithTicket();
  phone.network.failRequests('POST /comments', { status, code });
  const [photo] = await addPhotoComment(phone.workspace, ticket);
  await phone.waitUntilIdle();
  await phone.setOnline(false);

  const { workspace, services } = await phone.restart();

  expect(workspace.queue.listOperations()).toMatchObject([
    { payload: { body: 'Replaced the fuser.' }, ...expectedState },
  ]);
  expect(await services.fileStorage.getFileUri(photo.path)).not.toBeNull();
});

it('3 queued writes arrive in order within 30 s of the network returning', async () => {
  const phone = await openTestPhone({ isOnline: false });
  const customerId = await createCustomer(phone.workspace, { name: 'Kiln Bakery' });
  const ticketId = await createTicket(phone.workspace, { customerId, title: 'Oven sensor' });
  await addComment(phone.workspace, { ticketId }, { body: 'Note' });
  // The system reports a connection shortly before requests get through.
  phone.network.failRequests('');
  await phone.setOnline(true);
  phone.network.clearFaults();

  await phone.services.clock.advance(30_000);

  expect(phone.network.listRequests('POST').slice(-3)).toEqual(['POST /customers', 'POST /tickets', 'POST /comments']);
  expect(phone.workspace.queue.listOperations()).toEqual([]);
});

it('an offline status change and a later priority change both survive', async () => {
  const { phone, ticket } = await openPhoneWithTicket({ isOnline: false });
  const otherPhone = await openTestPhone({ backend: phone.backend, member: MANAGER });
  await updateTicket(phone.workspace, ticket, { status: 'on_hold' });
  await phone.services.clock.advance(1_000);
  await updateTicket(otherPhone.workspace, ticket, { priority: 'urgent' });
  await otherPhone.waitUntilIdle();

  await phone.setOnline(true);
  await otherPhone.syncNow();

  for (const { workspace } of [phone, otherPhone]) {
    expect(await workspace.records.listRecords('tickets')).toMatchObject([{ status: 'on_hold', priority: 'urgent' }]);
  }
});

it("10,000 tickets and the queue load after a restart, within Android's storage limits", async () => {
  const description = 'La impresora no responde. '.repeat(100);
  const tickets = Array.from({ length: 10_000 }, (_, index) => buildTicket({ number: index + 1, description }));
  const phone = await openTestPhone({ records: { tickets }, isOnline: false });
  await updateTicket(phone.workspace, tickets[0], { priority: 'high' });

  const { workspace, services } = await phone.restart();

  const entries = await services.keyValueStorage.multiGet(await services.keyValueStorage.getAllKeys());
  const byteCounts = entries.map(([, text]) => Buffer.byteLength(text));
  expect(await workspace.records.listRecords('tickets')).toHaveLength(10_000);
  expect(workspace.queue.listOperations()).toHaveLength(1);
  expect(Math.max(...byteCounts)).toBeLessThan(MEGABYTE / 2);
  expect(byteCounts.reduce((sum, byteCount) => sum + byteCount)).toBeLessThan(ANDROID_DATABASE_BYTES);
});
