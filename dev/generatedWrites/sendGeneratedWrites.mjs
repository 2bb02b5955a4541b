import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import sharp from 'sharp';
import { RESOURCES } from '@waydesk/domain';
import { API, buildBodyArbitrary, buildFileArbitrary, buildQueryArbitrary } from './arbitraries.mjs';

// These take no input, and would end the session or the link that the other requests use.
const EXCLUDED_OPERATION_IDS = ['signOut', 'unlinkDesk'];
const STEPS_BEFORE = {
  undoTravel: ['start-travel'],
  arriveAtVisit: ['start-travel'],
  completeVisit: ['start-travel', 'arrive'],
};
const PAST_INSTANT = '1969-12-31T12:00:00.000Z';

export const WRITE_OPERATIONS = Object.entries(API.paths)
  .flatMap(([path, item]) =>
    ['post', 'patch', 'delete'].map((method) => ({ ...item[method], method, path, resource: path.split('/')[3] })),
  )
  .filter(({ operationId }) => operationId && !EXCLUDED_OPERATION_IDS.includes(operationId));

/**
 * Sends one generated request to every write route in each round, as two managers of a new desk in turn.
 * @returns {Promise<{ desk: object, userId: string, outcomes: object[], records: Record<string, object[]> }>}
 *   each outcome has `operationId`, `input` and `status`; `records` is what the desk lists afterwards
 */
export async function sendGeneratedWrites(server, { seed, roundCount }) {
  const desk = await server.createDesk();
  await desk.setRole(desk.technician, 'manager');
  const members = [desk.manager, desk.technician];
  const outcomes = [];

  for (let round = 0; round < roundCount; round += 1) {
    const [member, colleague] = round % 2 === 0 ? members : members.toReversed();
    const targets = await createTargets(member, colleague);
    for (const operation of WRITE_OPERATIONS) {
      const drawValue = (arbitrary) => fc.sample(arbitrary, { seed: seed + outcomes.length, numRuns: 1 })[0];
      const outcome = await sendWrite({ desk, member, colleague, targets, drawValue }, operation);
      outcomes.push({ operationId: operation.operationId, ...outcome });
    }
  }

  const { api, id: userId } = desk.manager;
  const lists = await Promise.all(RESOURCES.map(async (resource) => [resource, await api.listRecords(resource)]));
  return {
    desk: await api.sendAuthorizedRequest('GET', `/desks/${desk.id}`),
    userId,
    outcomes,
    records: Object.fromEntries(lists),
  };
}

/** The colleague has edited each record, so an edit that is dated earlier is stored as a conflict. */
async function createTargets({ api }, colleague) {
  const ticket = await api.createTicket({ status: 'in_progress' });
  const { id: ticketId, customerId } = ticket;
  await colleague.api.updateRecord('tickets', ticketId, { title: 'Printer jams', description: 'On page two' });
  await colleague.api.updateRecord('customers', customerId, { name: 'Kiln Bakery', address: '', notes: 'Rear door' });
  const visit = await api.createVisit({ customerId, ticketId });
  return {
    ticketId,
    customerId,
    visitId: visit.id,
    signature: await api.createSignature({ customerId }),
    siteId: (await api.createSite({ customerId })).id,
    checklistId: (await api.createChecklist()).id,
    imageKey: await api.uploadImage(await createImage('png'), 'image/png'),
  };
}

async function sendWrite(context, operation) {
  const { desk, member, drawValue } = context;
  if (operation.operationId === 'uploadMedia') {
    const format = drawValue(fc.constantFrom('png', 'jpeg'));
    const input = drawValue(buildFileArbitrary(await createImage(format)));
    return { input, status: await getStatus(member.api.uploadImage(input, `image/${format}`)) };
  }

  const { resource } = operation;
  const recordId = operation.path.includes('{id}') ? await prepareRecord(context, operation) : null;
  const url = operation.path.replace('{deskId}', desk.id).replace('{id}', recordId);
  if (operation.method === 'delete') {
    const input = drawValue(buildQueryArbitrary(operation.parameters));
    return {
      input,
      status: await getStatus(member.api.sendAuthorizedRequest('DELETE', `${url}?${new URLSearchParams(input)}`)),
    };
  }

  const { schema } = operation.requestBody.content['application/json'];
  const input = drawValue(buildBodyArbitrary(schema, { resource, knownValues: listKnownValues(context, operation) }));
  const status = await getStatus(member.api.sendAuthorizedRequest(operation.method.toUpperCase(), url, input));
  if (operation.path.includes('/visits/{id}/')) await endVisit(member, recordId);
  return { input, status };
}

function listKnownValues({ desk, member, targets }, { operationId }) {
  return {
    id: [operationId === 'createSavedFilter' ? member.id : randomUUID()],
    timeEntryId: [randomUUID()],
    customerId: [targets.customerId],
    ticketId: [targets.ticketId],
    visitId: [targets.visitId, null],
    siteId: [targets.siteId, randomUUID(), null],
    checklistId: [targets.checklistId, randomUUID(), null],
    assigneeId: [member.id, null],
    technicianId: [member.id],
    imageKey: [targets.imageKey],
    logoKey: [null, targets.imageKey],
    photoKeys: [[], [targets.imageKey]],
    ...(operationId === 'createReportDelivery' && {
      signatureId: [targets.signature.id],
      ticketId: [targets.signature.ticketId],
    }),
    ...(operationId === 'linkDesk' && { deskIdentifier: [desk.identifier] }),
    ...(operationId === 'updateTicket' && { status: ['in_progress', 'on_hold'] }),
  };
}

/** @returns {Promise<string>} the id of a record in the state that `operation` needs */
async function prepareRecord({ member, colleague, targets }, { operationId, method, resource }) {
  const { api } = member;
  const { ticketId, customerId } = targets;
  const findOrCreate = {
    members: async () => member,
    conflicts: () => createConflict(member, colleague),
    notifications: () => createNotification(member, colleague, customerId),
    customers: async () => (method === 'delete' ? api.createCustomer() : { id: customerId }),
    tickets: async () => ({ id: ticketId }),
    contacts: () => api.createContact({ customerId }),
    contracts: () => api.createContract({ customerId }),
    sites: () => api.createSite({ customerId }),
    'maintenance-plans': () => api.createMaintenancePlan({ customerId }),
    checklists: () => api.createChecklist(),
    'price-items': () => api.createPriceItem(),
    tasks: () => api.createTask({ ticketId }),
    'time-entries': () => api.createTimeEntry({ ticketId }),
    costs: () => api.createCost({ ticketId }),
    visits: () => api.createVisit({ customerId, ticketId }),
  }[resource];

  const { id } = await findOrCreate();
  for (const step of STEPS_BEFORE[operationId] ?? []) await api.runVisitAction(id, step, { occurredAt: PAST_INSTANT });
  return id;
}

async function createConflict({ api }, colleague) {
  const { id } = await api.createCustomer();
  await colleague.api.updateRecord('customers', id, { notes: 'Rear door' });
  await api.updateRecord('customers', id, { notes: 'Front door', updatedAt: PAST_INSTANT });
  return (await api.listRecords('conflicts')).at(-1);
}

async function createNotification({ api, id: assigneeId }, colleague, customerId) {
  await colleague.api.createTicket({ customerId, assigneeId });
  return (await api.listRecords('notifications')).at(-1);
}

/** A member can have only one active visit. */
async function endVisit({ api }, visitId) {
  const { status, travelStartedAt, arrivedAt } = await api.findRecord('visits', visitId);
  if (status !== 'travelling' && status !== 'on_site') return;
  await api.runVisitAction(visitId, 'cancel', { occurredAt: arrivedAt ?? travelStartedAt });
}

function createImage(format) {
  return sharp({ create: { width: 8, height: 8, channels: 3, background: 'white' } })
    .toFormat(format)
    .toBuffer();
}

/** @returns {Promise<number>} 200 for any success */
async function getStatus(pendingRequest) {
  try {
    await pendingRequest;
    return 200;
  } catch (error) {
    if (!error.status) throw error;
    return error.status;
  }
}
