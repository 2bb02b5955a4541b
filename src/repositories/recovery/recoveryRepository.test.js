import { openTestPhone } from '../../../dev/testing/openTestPhone';
import { addPhotoComment } from '../../../dev/testing/operationFactories';
import { buildTicket, buildVisit, CUSTOMER, MANAGER } from '../../../dev/testing/recordFactories';
import { reconnectPhone, recoverFirstFailure } from '../../../dev/testing/recoverySteps';
import { addComment } from '../comments/commentRepository';
import { createTicket } from '../ticketRepository';
import { cancelVisit, completeVisit, saveManualMileage } from '../visitProgressRepository';
import { listWaitingChanges } from './failedChanges';
import { discardOperation } from './recoveryRepository';

async function openPhoneWithRefusedTicket() {
  const phone = await openTestPhone({ records: { customers: [CUSTOMER] }, isOnline: false });
  const ticketId = await createTicket(phone.workspace, { customerId: CUSTOMER.id, title: 'Printer offline' });
  const [photo] = await addPhotoComment(phone.workspace, { id: ticketId });
  phone.network.failRequests('POST /tickets', { status: 422, code: 'reference_not_found', count: 1 });
  await reconnectPhone(phone);
  const [failedOperation] = phone.workspace.queue.listOperations();
  return { phone, photo, failedOperation };
}

it('lists a comment on a refused ticket as held', async () => {
  const { phone } = await openPhoneWithRefusedTicket();

  const waitingChanges = listWaitingChanges(phone.workspace.queue.listOperations());

  expect(waitingChanges).toMatchObject([{ operation: { resource: 'comments' }, isHeld: true }]);
});

it('sends the dependents after a retry', async () => {
  const { phone } = await openPhoneWithRefusedTicket();

  await recoverFirstFailure(phone);

  expect(phone.backend.listRecords('comments')).toHaveLength(1);
});

it('discards the dependents with the operation', async () => {
  const { phone, failedOperation } = await openPhoneWithRefusedTicket();

  await discardOperation(phone.workspace, failedOperation.id);

  expect(phone.workspace.queue.listOperations()).toEqual([]);
});

it('deletes the files of discarded operations', async () => {
  const { phone, photo, failedOperation } = await openPhoneWithRefusedTicket();

  await discardOperation(phone.workspace, failedOperation.id);

  expect(await phone.services.fileStorage.getFileUri(photo.path)).toBeNull();
});

it('sends a comment with the photos that still exist', async () => {
  const ticket = buildTicket();
  const phone = await openTestPhone({ records: { tickets: [ticket] }, isOnline: false });
  const [missingPhoto, keptPhoto] = await addPhotoComment(phone.workspace, ticket, 2);
  await phone.services.fileStorage.deleteFile(missingPhoto.path);
  await reconnectPhone(phone);

  await recoverFirstFailure(phone);

  expect(phone.backend.listRecords('comments')).toMatchObject([{ photoKeys: [keptPhoto.key] }]);
});

it('sends a comment that follows a completion which a manager made first', async () => {
  const visit = buildVisit({ status: 'on_site' });
  const phone = await openTestPhone({ records: { visits: [visit] }, isOnline: false });
  const managerPhone = await openTestPhone({ backend: phone.backend, member: MANAGER });
  await completeVisit(managerPhone.workspace, visit.id);
  await managerPhone.waitUntilIdle();
  await completeVisit(phone.workspace, visit.id);
  await addComment(phone.workspace, { visitId: visit.id }, { body: 'Left the keys at reception.' });

  await reconnectPhone(phone);

  expect(phone.backend.listRecords('comments')).toMatchObject([{ visitId: visit.id }]);
});

it('counts a cancellation that a manager made first as delivered', async () => {
  const visit = buildVisit({ status: 'travelling' });
  const phone = await openTestPhone({ records: { visits: [visit] }, isOnline: false });
  phone.backend.actAs(MANAGER).runVisitAction(visit.id, 'cancel');
  await cancelVisit(phone.workspace, visit.id);
  await saveManualMileage(phone.workspace, visit, 4.2);

  await reconnectPhone(phone);

  expect(phone.workspace.queue.listOperations()).toEqual([]);
});
