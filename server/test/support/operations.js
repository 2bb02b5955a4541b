import { randomUUID } from 'node:crypto';
import { removeMember } from '../../src/admin/members.js';
import { listRecords } from './client.js';
import {
  buildBody,
  buildImage,
  buildVisitActionBody,
  createRecord,
  createTicket,
  createVisit,
  getInstant,
  postSignature,
  updateRecord,
  uploadImage,
} from './factories.js';
import { resolveReference } from './openapi.js';
import { createTeam } from './testServer.js';

/** Creates a desk with one record of each resource, and a removed member. */
export async function createPopulatedDesk(server) {
  const { desk, manager, technician, colleague } = await createTeam(server);
  await removeMember(server, desk.id, colleague.email);
  const ticket = await createTicket(manager, { status: 'in_progress' });
  const { id: ticketId, customerId } = ticket;
  const visit = await createVisit(manager, { ticket });
  const imageKey = await uploadImage(manager);
  const signedTicket = await createTicket(manager, { status: 'in_progress' });
  const { body: signature } = await postSignature(manager, signedTicket, { reportRecipients: ['pat@example.com'] });
  await createRecord(manager, 'saved-filters');

  const recordIds = { members: manager.userId, customers: customerId, tickets: ticketId, visits: visit.id };
  for (const resource of ['contacts', 'contracts', 'sites']) {
    recordIds[resource] = (await createRecord(manager, resource, { customerId })).id;
  }
  const plan = await createRecord(manager, 'maintenance-plans', { customerId, technicianId: manager.userId });
  recordIds['maintenance-plans'] = plan.id;
  for (const resource of ['checklists', 'price-items'])
    recordIds[resource] = (await createRecord(manager, resource)).id;
  for (const resource of ['tasks', 'comments', 'time-entries', 'costs']) {
    recordIds[resource] = (await createRecord(manager, resource, { ticketId })).id;
  }

  recordIds.conflicts = await createConflict(manager, technician);
  recordIds.notifications = await createNotification(manager, technician);
  const { userId } = manager;
  const references = {
    customerId,
    ticketId,
    visitId: visit.id,
    siteId: recordIds.sites,
    checklistId: recordIds.checklists,
    assigneeId: userId,
    technicianId: userId,
    signatureId: signature.id,
    imageKey,
    photoKeys: [imageKey],
  };
  return { manager, removedMember: colleague, recordIds, references, cursors: await fetchCursors(manager) };
}

/** @returns {Promise<string>} the id of a conflict of `author` */
export async function createConflict(author, otherMember) {
  const { id } = await createRecord(author, 'customers');
  await updateRecord(otherMember, 'customers', id, { notes: 'Rear door', updatedAt: getInstant('10:00') });
  await updateRecord(author, 'customers', id, { notes: 'Front door' });
  const [conflict] = await listRecords(author, 'conflicts');
  return conflict.id;
}

/** @returns {Promise<string>} the id of a notification of `recipient` */
export async function createNotification(recipient, otherMember) {
  const ticket = await createTicket(otherMember, { assigneeId: recipient.userId });
  const notifications = await listRecords(recipient, 'notifications');
  return notifications.find(({ ticketId }) => ticketId === ticket.id).id;
}

/** Sends a valid request for `operation` that names the records of `desk`. */
export async function sendOperation(client, operation, desk, fields = {}) {
  const { deskId } = desk.manager;
  const [, , , resource, , action] = operation.path.split('/');
  const path = operation.path
    .replace('{deskId}', deskId)
    .replace('{id}', desk.recordIds[resource])
    .replace('{key}', desk.references.imageKey);

  if (operation.operationId === 'uploadMedia') {
    return client.send('post', path, {
      fields: { deskId, id: randomUUID() },
      file: await buildImage().png().toBuffer(),
    });
  }
  if (action === 'mark-seen') return client.post(path, { seenAt: getInstant('11:00'), updatedAt: getInstant('11:00') });
  if (action) return client.post(path, { ...buildVisitActionBody(action), ...fields });
  if (operation.method === 'patch') return client.patch(path, { updatedAt: getInstant('11:00'), ...fields });
  if (operation.method !== 'post') return client.send(operation.method, path);

  const requiredFields = listReferenceFields(operation).filter((field) =>
    getBodySchema(operation).required.includes(field),
  );
  const references = Object.fromEntries(requiredFields.map((field) => [field, desk.references[field]]));
  return client.post(path, buildBody(resource, { ...references, ...fields }));
}

export function getBodySchema(operation) {
  return resolveReference(operation.requestBody?.content['application/json']?.schema);
}

export function listReferenceFields(operation) {
  const newIdFields = ['id', 'timeEntryId'];
  return Object.entries(getBodySchema(operation)?.properties ?? {})
    .filter(([field, schema]) => /\/(Nullable)?Id$/.test((schema.items ?? schema).$ref) && !newIdFields.includes(field))
    .map(([field]) => field);
}

export async function fetchCursors(client) {
  const response = await client.get('change-cursors');
  return response.body;
}
