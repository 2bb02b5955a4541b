import { randomUUID } from 'node:crypto';
import sharp from 'sharp';

/** @returns {string} the instant at `time` (HH:MM, UTC) on the day of the server's clock */
export function getInstant(time) {
  return `2027-01-12T${time}:00.000Z`;
}

export const WORK_SUMMARY = {
  deskName: 'Northside IT',
  customerName: 'Harbor Dental',
  customerAddress: '12 Pier Road',
  ticketNumber: 1,
  ticketTitle: 'Printer offline',
  technicianName: 'Dana Ruiz',
  currency: 'USD',
  tasks: [{ text: 'Replace the fuser' }],
  comments: [{ authorName: 'Dana Ruiz', body: 'Prints again.', createdAt: getInstant('10:00') }],
  timeEntries: [{ memberName: 'Dana Ruiz', start: getInstant('09:00'), minutes: 45 }],
  totalMinutes: 45,
  costs: [{ description: 'Toner', quantity: '3', unitPrice: '12.50', total: '37.50' }],
  costTotal: '37.50',
};

const DEFAULT_FIELDS = {
  customers: { name: 'Harbor Dental' },
  contacts: { name: 'Front Desk' },
  contracts: { type: 'managed', startDate: '2027-01-01', hourlyRate: '95.00' },
  sites: { name: 'Warehouse', address: '4 Dock Lane' },
  // It starts too far ahead to have an occurrence.
  'maintenance-plans': {
    title: 'Network check',
    firstStart: '2099-03-01T09:00:00.000Z',
    durationMinutes: 60,
    intervalCount: 1,
    intervalUnit: 'week',
  },
  checklists: { name: 'Printer service', tasks: ['Clean the rollers', 'Print a test page'] },
  'price-items': { description: 'Toner', unitPrice: '12.50' },
  tickets: { title: 'Printer offline' },
  tasks: { text: 'Replace the fuser' },
  comments: { body: 'Prints again.' },
  visits: { address: '12 Pier Road', plannedStart: getInstant('09:00'), plannedEnd: getInstant('10:00') },
  'time-entries': { start: getInstant('09:00'), minutes: 30 },
  costs: { description: 'Toner', quantity: '3', unitPrice: '12.50' },
  signatures: { signerName: 'Pat Kim', signedAt: getInstant('10:00'), workSummary: WORK_SUMMARY },
  'report-deliveries': { recipient: 'pat@example.com' },
  'saved-filters': { id: undefined, statuses: ['new', 'open'], priorities: [], assignee: 'any', sort: 'updated_desc' },
};

/** Builds a valid POST body, given the ids that the resource refers to. */
export function buildBody(resource, fields = {}) {
  return { id: randomUUID(), updatedAt: getInstant('08:00'), ...DEFAULT_FIELDS[resource], ...fields };
}

export function postRecord(client, resource, fields) {
  return client.post(resource, buildBody(resource, fields));
}

/** The edit is made at 09:00 unless `changes` has an `updatedAt`. */
export function patchRecord(client, resource, id, changes) {
  return client.patch(`${resource}/${id}`, { updatedAt: getInstant('09:00'), ...changes });
}

export async function createRecord(client, resource, fields) {
  return extractRecord(await postRecord(client, resource, fields));
}

export async function updateRecord(client, resource, id, changes) {
  return extractRecord(await patchRecord(client, resource, id, changes));
}

export async function createTicket(client, { status, ...fields } = {}) {
  const customerId = fields.customerId ?? (await createRecord(client, 'customers')).id;
  const ticket = await createRecord(client, 'tickets', { ...fields, customerId });
  return status ? updateRecord(client, 'tickets', ticket.id, { status, updatedAt: ticket.updatedAt }) : ticket;
}

/** Creates a visit and moves it to `status`: travel starts at 08:30, arrival is at 09:00 and completion at 09:45. */
export async function createVisit(client, { status = 'scheduled', ticket, ...fields } = {}) {
  const customerId = ticket?.customerId ?? fields.customerId ?? (await createRecord(client, 'customers')).id;
  let visit = await createRecord(client, 'visits', { ...fields, customerId, ticketId: ticket?.id });
  const actions = status === 'cancelled' ? ['cancel'] : ['start-travel', 'arrive', 'complete'];
  for (const action of actions) {
    if (visit.status !== status) visit = extractRecord(await postVisitAction(client, visit, action));
  }
  return visit;
}

export function buildVisitActionBody(action) {
  const time = { 'start-travel': '08:30', 'undo-travel': '08:35', arrive: '09:00', complete: '09:45', cancel: '10:00' }[
    action
  ];
  return { occurredAt: getInstant(time), ...(action === 'complete' && { timeEntryId: randomUUID() }) };
}

export function postVisitAction(client, visit, action, fields) {
  return client.post(`visits/${visit.id}/${action}`, { ...buildVisitActionBody(action), ...fields });
}

export function buildImage({ width = 40, height = 20 } = {}) {
  return sharp({ create: { width, height, channels: 3, background: 'white' } });
}

/** @returns {Promise<string>} the media key */
export async function uploadImage(client) {
  return extractRecord(await client.upload(randomUUID(), await buildImage().png().toBuffer())).key;
}

export async function postSignature(client, ticket, fields) {
  return postRecord(client, 'signatures', { ticketId: ticket.id, imageKey: await uploadImage(client), ...fields });
}

function extractRecord(response) {
  if (!response.ok) throw new Error(`set-up request failed with ${response.status}: ${response.text}`);
  const record = { ...response.body };
  delete record.relatedRecords;
  delete record.supersededFields;
  return record;
}
