import { randomUUID } from 'node:crypto';
import { buildDefaultDeskSettings, calculateCostTotal } from '@waydesk/domain';

// One day before the manual clock starts.
const CREATED_AT = '2027-01-11T09:00:00.000Z';
const HOUR_MS = 3_600_000;

const DESK_ID = 'd0000000-0000-4000-8000-000000000001';

function buildRecord(fields) {
  return { id: randomUUID(), deskId: DESK_ID, updatedAt: CREATED_AT, changedAt: CREATED_AT, ...fields };
}

export function buildMember({ id = randomUUID(), ...fields } = {}) {
  const defaults = { email: `${id}@example.com`, displayName: 'Lena Fischer', role: 'technician' };
  return buildRecord({ id, userId: id, ...defaults, pushEndpoint: null, removedAt: null, ...fields });
}

export const TECHNICIAN = buildMember({
  id: 'a0000000-0000-4000-8000-000000000001',
  email: 'sam@example.com',
  displayName: 'Sam Okoro',
});

export const MANAGER = buildMember({
  id: 'a0000000-0000-4000-8000-000000000002',
  email: 'maya@example.com',
  displayName: 'Maya Reyes',
  role: 'manager',
});

export const DESK = {
  id: DESK_ID,
  identifier: 'northside-it-7k2',
  name: 'Northside IT',
  currency: 'USD',
  ownerUserId: MANAGER.id,
  createdAt: CREATED_AT,
};

export function buildDeskSettings(fields) {
  return buildRecord({ ...buildDefaultDeskSettings(DESK), ...fields });
}

export function buildCustomer(fields) {
  const defaults = { name: 'Harbor Dental', address: 'Alzaibar 1320, Ciudad Vieja', phone: null, notes: '' };
  return buildRecord({ ...defaults, createdAt: CREATED_AT, ...fields });
}

/** The customer of every contact, contract, site, ticket and visit that names no other. */
export const CUSTOMER = buildCustomer({ id: 'c0000000-0000-4000-8000-000000000001' });

export function buildContact(fields) {
  return buildRecord({ customerId: CUSTOMER.id, name: 'Front Desk', role: '', phone: null, email: null, ...fields });
}

export function buildContract(fields) {
  const defaults = { type: 'time', startDate: '2027-01-01', endDate: null, includedHours: null, hourlyRate: '80.00' };
  return buildRecord({ customerId: CUSTOMER.id, ...defaults, ...fields });
}

export function buildSite(fields) {
  const defaults = { name: 'Warehouse', address: 'Rambla 25 de Agosto 500', lat: null, lng: null, accessNotes: '' };
  return buildRecord({ customerId: CUSTOMER.id, ...defaults, ...fields });
}

export function buildMaintenancePlan(fields) {
  return buildRecord({
    customerId: CUSTOMER.id,
    title: 'Quarterly network check',
    siteId: null,
    technicianId: TECHNICIAN.id,
    checklistId: null,
    firstStart: '2027-03-01T09:00:00.000Z',
    durationMinutes: 60,
    intervalCount: 3,
    intervalUnit: 'month',
    endDate: null,
    paused: false,
    ...fields,
  });
}

export function buildChecklist(fields) {
  return buildRecord({ name: 'Printer service', tasks: ['Clean the rollers', 'Print a test page'], ...fields });
}

export function buildPriceItem(fields) {
  return buildRecord({ description: 'Toner', unitPrice: '10.00', ...fields });
}

export function buildTicket(fields) {
  return buildRecord({
    number: 1,
    customerId: CUSTOMER.id,
    title: 'Printer offline',
    description: '',
    status: 'open',
    priority: 'normal',
    assigneeId: null,
    signatureId: null,
    createdAt: CREATED_AT,
    ...fields,
  });
}

export function buildTask(fields) {
  const doneAt = fields?.done ? CREATED_AT : null;
  return buildRecord({ text: 'Replace the toner', done: false, doneAt, createdAt: CREATED_AT, ...fields });
}

/** The event times that `status` implies are filled in, and lie before the manual clock's start. */
export function buildVisit({ status = 'scheduled', plannedStart = '2027-01-12T10:00:00.000Z', ...fields } = {}) {
  const hasArrived = status === 'on_site' || status === 'completed';
  return buildRecord({
    customerId: CUSTOMER.id,
    ticketId: null,
    technicianId: TECHNICIAN.id,
    siteId: null,
    planId: null,
    address: CUSTOMER.address,
    lat: null,
    lng: null,
    plannedStart,
    plannedEnd: new Date(Date.parse(plannedStart) + HOUR_MS).toISOString(),
    notes: '',
    status,
    mileageKm: 0,
    mileageSource: null,
    returnMileageKm: null,
    travelStartedAt: hasArrived || status === 'travelling' ? '2027-01-12T07:45:00.000Z' : null,
    arrivedAt: hasArrived ? '2027-01-12T08:15:00.000Z' : null,
    completedAt: status === 'completed' ? '2027-01-12T08:45:00.000Z' : null,
    cancelledAt: status === 'cancelled' ? '2027-01-12T08:45:00.000Z' : null,
    stoppedAt: null,
    ...fields,
  });
}

export function buildComment(fields) {
  const defaults = { authorId: TECHNICIAN.id, body: 'Checked the cabling.', internal: true, photoKeys: [] };
  return buildRecord({ ticketId: null, visitId: null, ...defaults, createdAt: CREATED_AT, ...fields });
}

export function buildTimeEntry(fields) {
  const defaults = { userId: TECHNICIAN.id, start: CREATED_AT, minutes: 30, breakMinutes: 0, billable: true, note: '' };
  return buildRecord({ ticketId: null, visitId: null, ...defaults, ...fields });
}

export function buildCost({ quantity = '1', unitPrice = '10.00', ...fields } = {}) {
  const amounts = { quantity, unitPrice, total: calculateCostTotal({ quantity, unitPrice }) };
  const defaults = { userId: TECHNICIAN.id, description: 'Toner', createdAt: CREATED_AT };
  return buildRecord({ ticketId: null, visitId: null, ...defaults, ...amounts, ...fields });
}

export function buildWorkSummary(fields) {
  return {
    deskName: DESK.name,
    customerName: CUSTOMER.name,
    customerAddress: CUSTOMER.address,
    ticketNumber: 1,
    ticketTitle: 'Printer offline',
    technicianName: TECHNICIAN.displayName,
    currency: DESK.currency,
    tasks: [],
    comments: [],
    timeEntries: [],
    totalMinutes: 0,
    costs: [],
    costTotal: '0.00',
    ...fields,
  };
}

export function buildSignature(fields) {
  const defaults = { userId: TECHNICIAN.id, signerName: 'Ana Silva', imageKey: randomUUID(), signedAt: CREATED_AT };
  return buildRecord({ ...defaults, workSummary: buildWorkSummary(), ...fields });
}

/** Tells the technician of `visit`, or without one the assignee of `ticket`, that the manager has assigned it. */
export function buildNotification({ visit, ticket, ...fields }) {
  return buildRecord({
    recipientId: visit?.technicianId ?? ticket.assigneeId,
    actorId: MANAGER.id,
    kind: visit ? 'visit_assigned' : 'ticket_assigned',
    visitId: visit?.id ?? null,
    ticketId: visit ? visit.ticketId : ticket.id,
    customerName: CUSTOMER.name,
    plannedStart: visit?.plannedStart ?? null,
    plannedEnd: visit?.plannedEnd ?? null,
    previousStart: null,
    previousEnd: null,
    newTechnicianId: null,
    createdAt: CREATED_AT,
    seenAt: null,
    ...fields,
  });
}

export function buildReportDelivery(fields) {
  const defaults = { userId: TECHNICIAN.id, ticketId: null, signatureId: null, recipient: 'ana@example.com' };
  const state = { status: 'sent', failureReason: null, queuedAt: CREATED_AT, sentAt: CREATED_AT };
  return buildRecord({ ...defaults, ...state, ...fields });
}

export function buildSavedFilter({ userId = TECHNICIAN.id, ...fields } = {}) {
  const defaults = { statuses: [], priorities: [], assignee: 'any', customerId: null, from: null, to: null };
  return buildRecord({ id: userId, userId, ...defaults, sort: 'updated_desc', ...fields });
}
