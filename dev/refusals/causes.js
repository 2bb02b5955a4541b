import sharp from 'sharp';
import { queryDatabase } from '../server/database.mjs';
import { getPastInstant, queueUncheckedValues } from '../testing/workSteps';

const RECORD_NAMES = {
  customers: 'customer',
  contacts: 'contact',
  sites: 'site',
  contracts: 'contract',
  'maintenance-plans': 'plan',
  tasks: 'task',
  costs: 'cost',
  'time-entries': 'timeEntry',
  visits: 'visit',
};

/** What happens while the phone holds its write offline. Each takes the fixture's records, `phone` and `write`. */
export const CAUSES = {
  'invalid value': ({ phone, write }) => queueUncheckedValues(phone, write.invalid),
  'start in the future': ({ phone }) => queueUncheckedValues(phone, { start: '2999-01-01T09:00:00.000Z' }),
  'oversized body': ({ phone }) => queueUncheckedValues(phone, { padding: 'x'.repeat(1_100_000) }),
  'expired key': repeatWithExpiredKey,
  'reused key': reuseIdempotencyKey,
  'record deleted': (context) => deleteRecord(context, context.resource),
  'record deleted, and its ticket closed': deleteRecordAndCloseTicket,
  "colleague's entry deleted": ({ office, colleagueTimeEntry }) =>
    office.api.deleteRecord('time-entries', colleagueTimeEntry.id),
  'visit deleted': (context) => deleteRecord(context, 'visits'),
  'backup without the record': ({ server, earlyBackup }) => server.restoreBackup(earlyBackup),
  'backup without the steps': ({ server, backupBeforeSteps }) => server.restoreBackup(backupBeforeSteps),
  'backup without the upload': loseUploadedFiles,
  'backup of a reassigned visit': restoreReassignedVisit,
  'backup of a later start': (context) => restoreLaterSteps(context, ['start-travel']),
  'backup of a later arrival': (context) => restoreLaterSteps(context, ['start-travel', 'arrive']),
  demotion: demoteUser,
  'colleague removed': ({ desk, colleague }) => desk.removeMember(colleague),
  'customer given a ticket': ({ office, customer }) => office.api.createTicket({ customerId: customer.id }),
  'contract start moved': ({ office, contract }) =>
    office.api.updateRecord('contracts', contract.id, { startDate: '2027-06-01' }),
  'ticket closed': (context) => setTicketStatus(context, 'closed'),
  'ticket resolved': (context) => setTicketStatus(context, 'resolved'),
  'ticket set to open': (context) => setTicketStatus(context, 'open'),
  'visit reassigned': reassignVisit,
  'visit reassigned after a demotion': (context) => Promise.all([reassignVisit(context), demoteUser(context)]),
  'visit moved to another customer': ({ office, visit, customer }) =>
    office.api.updateRecord('visits', visit.id, { customerId: customer.id }),
  'visit cancelled': ({ office, visit }) => office.api.runVisitAction(visit.id, 'cancel'),
  // A minute ahead, so that it cannot share a millisecond with the phone's write.
  'visit started on another phone': (context) => takeSteps(context, ['start-travel'], -1),
  'start undone on another phone': (context) => takeSteps(context, ['undo-travel'], 20),
  'visit reached on another phone': (context) => takeSteps(context, ['arrive'], 20),
  'visit completed by the office': ({ office, visit }) => office.api.runVisitAction(visit.id, 'complete'),
  'visit done on another phone': (context) => takeSteps(context, ['start-travel', 'arrive', 'complete'], 20),
  'visit done earlier on another phone': (context) => takeSteps(context, ['start-travel', 'arrive', 'complete'], 120),
  'visit completed by the colleague': ({ colleague, colleagueVisit }) =>
    colleague.api.runVisitAction(colleagueVisit.id, 'complete'),
  'another visit started': ({ technician, otherVisit }) => technician.api.runVisitAction(otherVisit.id, 'start-travel'),
  'file deleted': ({ phone }) => phone.services.fileStorage.deleteFile(getFilePath(phone)),
  'file damaged': ({ phone }) => phone.services.fileStorage.writeBytes(getFilePath(phone), new Uint8Array([1, 2, 3])),
  'file too large': writeOversizedImage,
};

function getFilePath(phone) {
  return phone.workspace.queue.listOperations()[0].files[0].path;
}

function deleteRecord(context, resource) {
  return context.office.api.deleteRecord(resource, context[RECORD_NAMES[resource]].id);
}

async function deleteRecordAndCloseTicket(context) {
  await deleteRecord(context, context.resource);
  await setTicketStatus(context, 'closed');
}

function demoteUser({ desk, technician }) {
  return desk.setRole(technician, 'technician');
}

function reassignVisit({ office, visit }) {
  return office.api.updateRecord('visits', visit.id, { technicianId: office.id });
}

/** The edit is dated in the past, so that the phone's own change of status is checked rather than superseded. */
function setTicketStatus({ office, ticket }, status) {
  return office.api.updateRecord('tickets', ticket.id, { status, updatedAt: ticket.updatedAt });
}

export async function takeSteps({ technician, visit }, steps, minutesAgo = 0) {
  for (const step of steps) {
    await technician.api.runVisitAction(visit.id, step, { occurredAt: getPastInstant(minutesAgo) });
  }
}

async function restoreReassignedVisit(context) {
  await context.server.restoreBackup(context.backupBeforeSteps);
  await reassignVisit(context);
}

async function restoreLaterSteps(context, steps) {
  await context.server.restoreBackup(context.backupBeforeSteps);
  await takeSteps(context, steps);
}

/** Lets the phone send its write once without seeing the answer. */
async function sendWithLostResponse({ phone, resource }) {
  phone.network.loseResponses(`^(POST|PATCH|DELETE) /${resource}`, { count: Infinity });
  await phone.setOnline(true);
  await phone.setOnline(false);
  phone.network.clearFaults();
}

async function repeatWithExpiredKey(context) {
  await sendWithLostResponse(context);
  await queryDatabase(context.server.databaseUrl, 'DELETE FROM idempotency_keys');
}

function reuseIdempotencyKey({ server, desk, technician, phone }) {
  return queryDatabase(
    server.databaseUrl,
    `INSERT INTO idempotency_keys (desk_id, user_id, key, request_line, created_at) VALUES ($1, $2, $3, 'GET /', now())`,
    [desk.id, technician.id, phone.workspace.queue.listOperations()[0].id],
  );
}

async function loseUploadedFiles({ server, phone, resource }) {
  const backup = await server.createBackup();
  phone.network.failRequests(`POST /${resource}`);
  await phone.setOnline(true);
  await phone.setOnline(false);
  phone.network.clearFaults();
  await server.restoreBackup(backup);
}

async function writeOversizedImage({ phone }) {
  const image = sharp({ create: { width: 8000, height: 6400, channels: 3, background: 'white' } });
  await phone.services.fileStorage.writeBytes(getFilePath(phone), await image.jpeg({ quality: 1 }).toBuffer());
}
