import { describe, expect, it } from 'vitest';
import { listRecords } from './support/client.js';
import {
  createRecord,
  createTicket,
  createVisit,
  getInstant,
  patchRecord,
  postRecord,
  uploadImage,
} from './support/factories.js';
import { OPERATIONS } from './support/openapi.js';
import { createConflict, createNotification, fetchCursors, sendOperation } from './support/operations.js';
import { createTeam, setUpTestServer } from './support/testServer.js';

// The cases are derived from openapi.yaml, and a new write route fails here until it has a row in OUTCOMES.
// The technician owns every record that has an owner. The colleague is another technician.

const ROLES = ['manager', 'technician', 'colleague'];
const ALLOWED = 'allowed';
const EVERYONE = [ALLOWED, ALLOWED, ALLOWED];
const MANAGER_ONLY = [ALLOWED, 'manager_required', 'manager_required'];
const VISIT_EDITORS = [ALLOWED, ALLOWED, 'not_visit_technician'];
const VISIT_TECHNICIAN_ONLY = ['not_visit_technician', ALLOWED, 'not_visit_technician'];
const OWNER_OR_MANAGER = [ALLOWED, ALLOWED, 'not_own_record'];
const OWNER_ONLY = ['not_own_record', ALLOWED, 'not_own_record'];

/** By operationId, the outcome for each of ROLES. */
const OUTCOMES = {
  unlinkDesk: EVERYONE,
  updateMember: OWNER_ONLY,
  createCustomer: EVERYONE,
  updateCustomer: EVERYONE,
  // This customer has a contract.
  deleteCustomer: MANAGER_ONLY,
  createContact: EVERYONE,
  updateContact: EVERYONE,
  deleteContact: EVERYONE,
  createContract: MANAGER_ONLY,
  updateContract: MANAGER_ONLY,
  deleteContract: MANAGER_ONLY,
  createSite: EVERYONE,
  updateSite: EVERYONE,
  deleteSite: EVERYONE,
  createMaintenancePlan: MANAGER_ONLY,
  updateMaintenancePlan: MANAGER_ONLY,
  deleteMaintenancePlan: MANAGER_ONLY,
  createChecklist: MANAGER_ONLY,
  updateChecklist: MANAGER_ONLY,
  deleteChecklist: MANAGER_ONLY,
  createPriceItem: MANAGER_ONLY,
  updatePriceItem: MANAGER_ONLY,
  deletePriceItem: MANAGER_ONLY,
  createTicket: EVERYONE,
  updateTicket: EVERYONE,
  createTask: EVERYONE,
  updateTask: EVERYONE,
  deleteTask: EVERYONE,
  createComment: EVERYONE,
  createVisit: [ALLOWED, ALLOWED, 'manager_required'],
  updateVisit: VISIT_EDITORS,
  deleteVisit: VISIT_EDITORS,
  startTravel: VISIT_TECHNICIAN_ONLY,
  undoTravel: VISIT_TECHNICIAN_ONLY,
  arriveAtVisit: VISIT_TECHNICIAN_ONLY,
  completeVisit: VISIT_EDITORS,
  cancelVisit: VISIT_EDITORS,
  createTimeEntry: EVERYONE,
  updateTimeEntry: OWNER_OR_MANAGER,
  deleteTimeEntry: OWNER_OR_MANAGER,
  createCost: EVERYONE,
  updateCost: EVERYONE,
  deleteCost: EVERYONE,
  createSignature: EVERYONE,
  createReportDelivery: EVERYONE,
  createSavedFilter: OWNER_ONLY,
  uploadMedia: EVERYONE,
  markNotificationSeen: OWNER_ONLY,
  dismissConflict: ['record_not_found', ALLOWED, 'record_not_found'],
};

const VISIT_STATUS_BEFORE = { undoTravel: 'travelling', arriveAtVisit: 'travelling', completeVisit: 'on_site' };
const DESK_OPERATIONS = OPERATIONS.filter(({ path }) => /^\/(desks\/\{deskId\}|media)/.test(path));
const READS = DESK_OPERATIONS.filter(({ method, path }) => method === 'get' && !path.endsWith('/events'));
const WRITES = DESK_OPERATIONS.filter(({ method }) => method !== 'get');

const server = setUpTestServer();

async function createOwnedRecords(visitStatus) {
  const team = await createTeam(server);
  const { manager, technician } = team;
  const ticket = await createTicket(technician, { status: 'in_progress' });
  const { id: customerId } = await createRecord(technician, 'customers');
  const recordIds = {
    members: technician.userId,
    customers: customerId,
    contacts: (await createRecord(technician, 'contacts', { customerId })).id,
    contracts: (await createRecord(manager, 'contracts', { customerId })).id,
    sites: (await createRecord(technician, 'sites', { customerId })).id,
    'maintenance-plans': (
      await createRecord(manager, 'maintenance-plans', { customerId, technicianId: technician.userId })
    ).id,
    checklists: (await createRecord(manager, 'checklists')).id,
    'price-items': (await createRecord(manager, 'price-items')).id,
    tickets: ticket.id,
    visits: (await createVisit(technician, { ticket, status: visitStatus })).id,
    notifications: await createNotification(technician, manager),
    conflicts: await createConflict(technician, manager),
  };
  for (const resource of ['tasks', 'time-entries', 'costs']) {
    recordIds[resource] = (await createRecord(technician, resource, { ticketId: ticket.id })).id;
  }
  const references = {
    customerId,
    ticketId: ticket.id,
    technicianId: technician.userId,
    imageKey: await uploadImage(technician),
  };
  const signedTicket = await createTicket(technician, { customerId: ticket.customerId, status: 'in_progress' });
  const signature = await createRecord(technician, 'signatures', {
    ticketId: signedTicket.id,
    imageKey: references.imageKey,
  });
  return { ...team, recordIds, references, signature };
}

function sendWrite(client, operation, desk) {
  const { technician, references, signature } = desk;
  const fields = {
    createVisit: { technicianId: technician.userId },
    createSavedFilter: { id: technician.userId },
    createComment: { ticketId: references.ticketId },
    createTimeEntry: { ticketId: references.ticketId },
    createCost: { ticketId: references.ticketId },
    createReportDelivery: { signatureId: signature.id, ticketId: signature.ticketId },
  }[operation.operationId];
  return sendOperation(client, operation, desk, fields);
}

it('has an outcome for every write route', () => {
  expect(Object.keys(OUTCOMES).sort()).toEqual(WRITES.map(({ operationId }) => operationId).sort());
});

it('lets every role use every read route', async () => {
  const desk = await createOwnedRecords();

  const responses = await Promise.all(
    ROLES.flatMap((role) => READS.map((operation) => sendOperation(desk[role], operation, desk))),
  );

  expect(new Set(responses.map(({ status }) => status))).toEqual(new Set([200]));
});

describe.each(WRITES)('$method $path', (operation) => {
  const cases = ROLES.map((role, index) => ({ role, outcome: OUTCOMES[operation.operationId]?.[index] }));

  it.each(cases.filter(({ outcome }) => outcome === ALLOWED))('is allowed to the $role', async ({ role }) => {
    const desk = await createOwnedRecords(VISIT_STATUS_BEFORE[operation.operationId]);

    expect(await sendWrite(desk[role], operation, desk)).toMatchObject({ ok: true });
  });

  it.each(cases.filter(({ outcome }) => outcome !== ALLOWED))(
    'gives the $role $outcome, and changes nothing',
    async ({ role, outcome }) => {
      const desk = await createOwnedRecords(VISIT_STATUS_BEFORE[operation.operationId]);
      const cursors = await fetchCursors(desk.technician);

      const response = await sendWrite(desk[role], operation, desk);

      expect(response.body.code).toBe(outcome);
      expect(await fetchCursors(desk.technician)).toEqual(cursors);
    },
  );

  it("changes no contract, and none of the technician's own records, as the colleague's side effect", async () => {
    const desk = await createOwnedRecords(VISIT_STATUS_BEFORE[operation.operationId]);
    const resources = ['contracts', 'members', 'visits', 'time-entries', 'saved-filters', 'conflicts'];
    async function listProtectedRecords() {
      const lists = await Promise.all(resources.map((resource) => listRecords(desk.technician, resource)));
      return lists.flat().filter(({ userId }) => userId !== desk.colleague.userId);
    }
    const records = await listProtectedRecords();

    await sendWrite(desk.colleague, operation, desk);

    expect(await listProtectedRecords()).toEqual(records);
  });
});

describe.each(['contracts', 'maintenance-plans', 'visits', 'time-entries'])(
  'after a manager has deleted one of the %s',
  (resource) => {
    async function deleteAsManager() {
      const desk = await createOwnedRecords();
      const id = desk.recordIds[resource];
      const sendDeletion = (client, time) => client.delete(`${resource}/${id}?updatedAt=${getInstant(time)}`);
      const sendRestore = (client) =>
        patchRecord(client, resource, id, { baseValues: {}, updatedAt: getInstant('10:00') });
      await sendDeletion(desk.manager, '09:00');
      return { ...desk, sendDeletion, sendRestore };
    }

    it('the colleague cannot restore the record', async () => {
      const { manager, colleague, sendRestore } = await deleteAsManager();

      expect((await sendRestore(colleague)).status).toBe(403);
      expect(await listRecords(manager, resource)).toEqual([]);
    });

    it("the colleague's later deletion does not keep the manager from restoring it", async () => {
      const { manager, colleague, sendDeletion, sendRestore } = await deleteAsManager();

      expect((await sendDeletion(colleague, '11:00')).status).toBe(204);
      expect((await sendRestore(manager)).status).toBe(200);
    });
  },
);

describe("a customer's contracts", () => {
  it('do not keep a technician from deleting the customer once they are deleted', async () => {
    const { manager, technician, recordIds } = await createOwnedRecords();
    await manager.delete(`contracts/${recordIds.contracts}`);
    await manager.delete(`maintenance-plans/${recordIds['maintenance-plans']}`);

    expect((await technician.delete(`customers/${recordIds.customers}`)).status).toBe(204);
  });

  it("come back unchanged when a technician's ticket undoes its deletion, unless a manager deleted them", async () => {
    const { manager, technician, recordIds } = await createOwnedRecords();
    const customerId = recordIds.customers;
    const contract = await createRecord(manager, 'contracts', { customerId, hourlyRate: '80.00' });
    await manager.delete(`contracts/${recordIds.contracts}`);
    await manager.delete(`customers/${customerId}`);

    await postRecord(technician, 'tickets', { customerId });

    expect(await listRecords(manager, 'contracts')).toEqual([{ ...contract, changedAt: expect.any(String) }]);
  });
});
