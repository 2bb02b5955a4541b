import { renderDemoImage } from '../demo/demoImages.mjs';

const HOUR_MS = 3_600_000;
const WORK_SUMMARY = {
  deskName: 'Northside IT',
  customerName: 'Harbor Dental',
  customerAddress: 'Alzaibar 1320, Ciudad Vieja',
  ticketNumber: null,
  ticketTitle: 'Printer offline',
  technicianName: 'Sam Okoro',
  currency: 'USD',
  tasks: [{ text: 'Replace the toner' }],
  comments: [],
  timeEntries: [],
  totalMinutes: 0,
  costs: [],
  costTotal: '0.00',
};

function getCurrentInstant() {
  return new Date().toISOString();
}

/**
 * Adds one factory per resource to an API client. Each takes the fields that matter to the caller, fills in the
 * rest, creates a missing customer, and returns the stored record.
 */
export function addRecordFactories(api, userId) {
  function createCustomer(fields) {
    return api.createRecord('customers', {
      name: 'Harbor Dental',
      address: 'Alzaibar 1320, Ciudad Vieja',
      phone: null,
      notes: '',
      createdAt: getCurrentInstant(),
      ...fields,
    });
  }

  function createContact(fields) {
    return api.createRecord('contacts', { name: 'Front Desk', role: '', phone: null, email: null, ...fields });
  }

  function createContract(fields) {
    const defaults = { type: 'time', startDate: '2020-01-01', endDate: null, includedHours: null, hourlyRate: '80.00' };
    return api.createRecord('contracts', { ...defaults, ...fields });
  }

  function createSite(fields) {
    return api.createRecord('sites', { name: 'Warehouse', address: 'Rambla 25 de Agosto 500', ...fields });
  }

  /** By default it starts too far ahead to have an occurrence. */
  function createMaintenancePlan(fields) {
    return api.createRecord('maintenance-plans', {
      title: 'Quarterly network check',
      technicianId: userId,
      firstStart: '2099-03-01T09:00:00.000Z',
      durationMinutes: 60,
      intervalCount: 3,
      intervalUnit: 'month',
      ...fields,
    });
  }

  function createChecklist(fields) {
    const defaults = { name: 'Printer service', tasks: ['Clean the rollers', 'Print a test page'] };
    return api.createRecord('checklists', { ...defaults, ...fields });
  }

  function createPriceItem(fields) {
    return api.createRecord('price-items', { description: 'Toner', unitPrice: '10.00', ...fields });
  }

  async function createTicket({ status = 'new', ...fields } = {}) {
    const ticket = await api.createRecord('tickets', {
      customerId: fields.customerId ?? (await createCustomer()).id,
      title: 'Printer offline',
      description: '',
      priority: 'normal',
      createdAt: getCurrentInstant(),
      ...fields,
    });
    return status === 'new' ? ticket : api.updateRecord('tickets', ticket.id, { status });
  }

  function createTask(fields) {
    const doneAt = fields.done ? getCurrentInstant() : null;
    return api.createRecord('tasks', { text: 'Replace the toner', done: false, doneAt, ...fields });
  }

  function createComment(fields) {
    const defaults = { body: 'Checked the cabling.', internal: true, photoKeys: [], createdAt: getCurrentInstant() };
    return api.createRecord('comments', { ...defaults, ...fields });
  }

  async function createVisit(fields = {}) {
    const plannedStart = fields.plannedStart ?? getCurrentInstant();
    return api.createRecord('visits', {
      customerId: fields.customerId ?? (await createCustomer()).id,
      ticketId: null,
      technicianId: userId,
      address: 'Alzaibar 1320, Ciudad Vieja',
      lat: null,
      lng: null,
      notes: '',
      plannedStart,
      plannedEnd: new Date(Date.parse(plannedStart) + HOUR_MS).toISOString(),
      ...fields,
    });
  }

  function createTimeEntry(fields) {
    const defaults = { start: getCurrentInstant(), minutes: 30, billable: true, note: '' };
    return api.createRecord('time-entries', { ...defaults, ...fields });
  }

  function createCost(fields) {
    const defaults = { description: 'Toner', quantity: '1', unitPrice: '10.00', createdAt: getCurrentInstant() };
    return api.createRecord('costs', { ...defaults, ...fields });
  }

  /** Uploads one of dev/demo/images and returns its media key. */
  async function uploadDemoImage(imageName = 'network-switch') {
    return api.uploadImage(await renderDemoImage(imageName), 'image/png');
  }

  /** Without a `ticketId` it signs a new ticket, of `customerId` if that is given. */
  async function createSignature({ customerId, ...fields } = {}) {
    const ticketId =
      fields.ticketId ?? (await createTicket({ status: 'in_progress', ...(customerId && { customerId }) })).id;
    const defaults = { ticketId, signerName: 'Ana Silva', signedAt: getCurrentInstant(), workSummary: WORK_SUMMARY };
    return api.createRecord('signatures', { ...defaults, imageKey: await uploadDemoImage(), ...fields });
  }

  return {
    ...api,
    createCustomer,
    createContact,
    createContract,
    createSite,
    createMaintenancePlan,
    createChecklist,
    createPriceItem,
    createTicket,
    createTask,
    createComment,
    createVisit,
    createTimeEntry,
    createCost,
    createSignature,
    uploadDemoImage,
  };
}
