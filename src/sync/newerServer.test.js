import { listOpenConflicts } from '@repositories/conflictRepository';
import { updateTicket } from '@repositories/ticketRepository';
import { openPhoneWithTicket } from '../../dev/testing/openTestPhone';
import { MANAGER } from '../../dev/testing/recordFactories';

const CHANGED_AT = '2027-01-12T10:00:00.000Z';

/** Merges what `getAdditions(body)` returns into each response whose method and path match `pattern`. */
function extendResponses(phone, pattern, getAdditions) {
  phone.services.apiTransport.interceptors.response.use((response) => {
    const { config, data } = response;
    if (!pattern.test(`${config.method.toUpperCase()} ${config.url}`)) return response;
    return { ...response, data: { ...data, ...getAdditions(data) } };
  });
}

it('completes a write whose response has related records of an unknown resource', async () => {
  const { phone, ticket } = await openPhoneWithTicket();
  extendResponses(phone, /^PATCH/, () => ({ relatedRecords: { invoices: [{ id: '1', changedAt: CHANGED_AT }] } }));

  await updateTicket(phone.workspace, ticket, { priority: 'urgent' });
  await phone.waitUntilIdle();

  expect(phone.workspace.queue.listOperations()).toEqual([]);
});

it('does not download an unknown resource that has a cursor', async () => {
  const { phone } = await openPhoneWithTicket();
  extendResponses(phone, /change-cursors/, ({ cursors }) => ({ cursors: { ...cursors, invoices: CHANGED_AT } }));

  await phone.syncNow();

  expect(phone.network.listRequests('invoices')).toEqual([]);
  expect(phone.workspace.sync.getStatus()).toMatchObject({ isFirstSyncComplete: true, lastError: null });
});

it('does not send back an unknown field of a record', async () => {
  const { phone, ticket } = await openPhoneWithTicket();
  extendResponses(phone, /^GET .*tickets/, ({ items }) => ({ items: items.map((item) => ({ ...item, tags: [] })) }));
  phone.backend.actAs(MANAGER).updateRecord('tickets', ticket.id, { priority: 'urgent' });
  await phone.syncNow();

  const downloadedTicket = await phone.workspace.records.getRecord('tickets', ticket.id);
  await updateTicket(phone.workspace, downloadedTicket, { title: 'Printer jammed' });
  await phone.waitUntilIdle();

  const { config } = phone.network.requests.find(({ label }) => label.startsWith('PATCH /tickets'));
  expect(Object.keys(JSON.parse(config.data))).toEqual(['title', 'updatedAt', 'baseValues']);
});

it('lists no conflict about an unknown resource', async () => {
  const { phone } = await openPhoneWithTicket();
  const conflict = { id: '1', kind: 'edit', resource: 'invoices', record: { id: '2' }, changedAt: CHANGED_AT };
  extendResponses(phone, /change-cursors/, ({ cursors }) => ({ cursors: { ...cursors, conflicts: CHANGED_AT } }));
  extendResponses(phone, /^GET .*conflicts/, () => ({ items: [conflict], nextUpdatedSince: CHANGED_AT }));

  await phone.syncNow();

  expect(await phone.workspace.records.listRecords('conflicts')).toHaveLength(1);
  expect(await listOpenConflicts(phone.workspace)).toEqual([]);
});

it('ignores an event of an unknown type', async () => {
  const { phone } = await openPhoneWithTicket();
  const handleNotice = jest.fn();
  phone.workspace.sync.subscribeToNotices(handleNotice);
  const requestCount = phone.network.requests.length;

  phone.services.pushGateway.emitMessage({ type: 'invoice_paid', invoiceId: '1' });
  await phone.waitUntilIdle();

  expect(phone.network.requests).toHaveLength(requestCount);
  expect(handleNotice).not.toHaveBeenCalled();
});
