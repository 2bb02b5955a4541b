import { LIMITS } from './limits.js';

/**
 * @typedef {object} ResourceDefinition
 * @property {Record<string, string>} [references] each field that holds the id of another record, with its resource.
 *   A refusal names the first one that is missing.
 * @property {Record<string, string>} [weakReferences] like `references`, but a missing record never refuses or holds a
 *   write
 * @property {string[]} [parentFields] the first of these references that is set names the record's parent, which never
 *   changes. A customer's children are deleted and restored with it.
 * @property {string[]} [creationFields] what a client sends to create a record, apart from `id` and `updatedAt`
 * @property {object} [defaults] a new record's values for the fields that its creation leaves out
 * @property {string} [authorField] is set to the user who creates the record
 * @property {Record<string, import('./fieldRules.js').FieldRule>} [fieldRules] of the fields that users type
 * @property {string[][]} [mergeGroups] fields that are sent and merged together; every other field merges alone
 * @property {boolean} [isMergeable] it can be edited, and concurrent edits merge
 * @property {boolean} [isDeletable]
 * @property {boolean} [isTicketActivity] writing it advances its ticket's `updatedAt`
 * @property {boolean} [isCatalog] only managers change it, online, and phones only read it
 * @property {boolean} [isOptional] the app works without having downloaded it, as it must after an offline upgrade
 * @property {boolean} [isPerUser] a member lists only their own records
 * @property {boolean} [isSingleton] a user has one record, with their user id, which each creation replaces
 * @property {{ partitionCount: number, isByParent?: boolean }} cache how a phone spreads the records over storage keys.
 *   With `isByParent`, one parent's records load without the rest. A change requires a new CACHE_FORMAT_VERSION.
 */

// A visit can gain a ticket later, so the visit is the parent of its entries.
const ENTRY = {
  references: { visitId: 'visits', ticketId: 'tickets' },
  parentFields: ['visitId', 'ticketId'],
  isTicketActivity: true,
};

const CATALOG = { isCatalog: true, isDeletable: true, isOptional: true };

/**
 * The synchronised resources, by their route names.
 * @type {Record<string, ResourceDefinition>}
 */
export const RESOURCE_DEFINITIONS = {
  members: {
    fieldRules: { displayName: defineText('displayName') },
    isMergeable: true,
    cache: { partitionCount: 1 },
  },
  // A desk has one record, with the desk's id. Only the dashboard changes it.
  'desk-settings': {
    isOptional: true,
    cache: { partitionCount: 1 },
  },
  customers: {
    creationFields: ['name', 'address', 'phone', 'notes', 'createdAt'],
    defaults: { address: '', notes: '' },
    fieldRules: {
      name: defineText('customerName'),
      address: defineText('address'),
      phone: defineText('phone'),
      notes: defineText('notes'),
    },
    isMergeable: true,
    isDeletable: true,
    cache: { partitionCount: 8 },
  },
  contacts: {
    references: { customerId: 'customers' },
    parentFields: ['customerId'],
    creationFields: ['customerId', 'name', 'role', 'phone', 'email'],
    defaults: { role: '' },
    fieldRules: {
      name: defineText('contactName'),
      role: defineText('contactRole'),
      phone: defineText('phone'),
      email: { ...defineText('email'), isEmail: true },
    },
    isMergeable: true,
    isDeletable: true,
    cache: { partitionCount: 8 },
  },
  contracts: {
    references: { customerId: 'customers' },
    parentFields: ['customerId'],
    creationFields: ['customerId', 'type', 'startDate', 'endDate', 'includedHours', 'hourlyRate'],
    fieldRules: { includedHours: defineNumber('includedHours'), hourlyRate: defineDecimal('hourlyRate') },
    isMergeable: true,
    isDeletable: true,
    cache: { partitionCount: 4 },
  },
  sites: {
    references: { customerId: 'customers' },
    parentFields: ['customerId'],
    creationFields: ['customerId', 'name', 'address', 'lat', 'lng', 'accessNotes'],
    defaults: { lat: null, lng: null, accessNotes: '' },
    fieldRules: { name: defineText('siteName'), address: defineText('siteAddress'), accessNotes: defineText('notes') },
    mergeGroups: [['address', 'lat', 'lng']],
    isMergeable: true,
    isDeletable: true,
    isOptional: true,
    cache: { partitionCount: 16 },
  },
  'maintenance-plans': {
    references: { customerId: 'customers', technicianId: 'members' },
    weakReferences: { siteId: 'sites', checklistId: 'checklists' },
    parentFields: ['customerId'],
    creationFields: [
      'customerId',
      'title',
      'siteId',
      'technicianId',
      'checklistId',
      'firstStart',
      'durationMinutes',
      'intervalCount',
      'intervalUnit',
      'endDate',
      'paused',
    ],
    defaults: { siteId: null, checklistId: null, endDate: null, paused: false },
    fieldRules: {
      title: defineText('ticketTitle'),
      durationMinutes: defineNumber('planDurationMinutes'),
      intervalCount: defineNumber('planIntervalCount'),
    },
    mergeGroups: [['intervalCount', 'intervalUnit']],
    isMergeable: true,
    isDeletable: true,
    isOptional: true,
    cache: { partitionCount: 4 },
  },
  checklists: {
    ...CATALOG,
    fieldRules: { name: defineText('checklistName') },
    cache: { partitionCount: 4 },
  },
  'price-items': {
    ...CATALOG,
    fieldRules: { description: defineText('costDescription'), unitPrice: defineDecimal('unitPrice') },
    cache: { partitionCount: 32 },
  },
  tickets: {
    references: { customerId: 'customers', assigneeId: 'members' },
    creationFields: ['customerId', 'title', 'description', 'priority', 'assigneeId', 'createdAt'],
    defaults: { number: null, description: '', status: 'new', priority: 'normal', assigneeId: null, signatureId: null },
    fieldRules: { title: defineText('ticketTitle'), description: defineText('ticketDescription') },
    isMergeable: true,
    cache: { partitionCount: 128 },
  },
  tasks: {
    references: { ticketId: 'tickets' },
    parentFields: ['ticketId'],
    creationFields: ['ticketId', 'text', 'done', 'doneAt', 'createdAt'],
    defaults: { done: false },
    fieldRules: { text: defineText('taskText') },
    mergeGroups: [['done', 'doneAt']],
    isMergeable: true,
    isDeletable: true,
    isTicketActivity: true,
    cache: { partitionCount: 256, isByParent: true },
  },
  comments: {
    ...ENTRY,
    creationFields: ['ticketId', 'visitId', 'body', 'internal', 'photoKeys', 'createdAt'],
    defaults: { internal: true },
    authorField: 'authorId',
    fieldRules: { body: defineText('commentBody') },
    cache: { partitionCount: 512, isByParent: true },
  },
  visits: {
    references: { ticketId: 'tickets', customerId: 'customers', technicianId: 'members' },
    weakReferences: { siteId: 'sites' },
    creationFields: [
      'customerId',
      'ticketId',
      'technicianId',
      'siteId',
      'address',
      'lat',
      'lng',
      'plannedStart',
      'plannedEnd',
      'notes',
    ],
    defaults: {
      siteId: null,
      planId: null,
      address: '',
      notes: '',
      status: 'scheduled',
      mileageKm: 0,
      mileageSource: null,
      returnMileageKm: null,
      travelStartedAt: null,
      arrivedAt: null,
      completedAt: null,
      cancelledAt: null,
      stoppedAt: null,
    },
    fieldRules: {
      address: defineText('address'),
      notes: defineText('notes'),
      mileageKm: defineNumber('mileageKm'),
      returnMileageKm: defineNumber('mileageKm'),
    },
    mergeGroups: [
      ['address', 'lat', 'lng', 'siteId'],
      ['plannedStart', 'plannedEnd'],
      ['mileageKm', 'mileageSource'],
    ],
    isMergeable: true,
    isDeletable: true,
    cache: { partitionCount: 64 },
  },
  'time-entries': {
    ...ENTRY,
    creationFields: ['ticketId', 'visitId', 'start', 'minutes', 'breakMinutes', 'billable', 'note'],
    defaults: { breakMinutes: 0, billable: true, note: '' },
    authorField: 'userId',
    fieldRules: {
      minutes: defineNumber('timeEntryMinutes'),
      breakMinutes: defineNumber('breakMinutes'),
      note: defineText('timeEntryNote'),
    },
    isMergeable: true,
    isDeletable: true,
    cache: { partitionCount: 256, isByParent: true },
  },
  costs: {
    ...ENTRY,
    creationFields: ['ticketId', 'visitId', 'description', 'quantity', 'unitPrice', 'createdAt'],
    authorField: 'userId',
    fieldRules: {
      description: defineText('costDescription'),
      quantity: defineDecimal('quantity'),
      unitPrice: defineDecimal('unitPrice'),
    },
    isMergeable: true,
    isDeletable: true,
    cache: { partitionCount: 256, isByParent: true },
  },
  signatures: {
    references: { ticketId: 'tickets' },
    parentFields: ['ticketId'],
    creationFields: ['ticketId', 'signerName', 'imageKey', 'signedAt', 'workSummary'],
    authorField: 'userId',
    fieldRules: { signerName: defineText('signerName') },
    cache: { partitionCount: 256, isByParent: true },
  },
  // One mail of a signature's report to one address. Only the server changes its status.
  'report-deliveries': {
    references: { signatureId: 'signatures', ticketId: 'tickets' },
    parentFields: ['ticketId'],
    creationFields: ['signatureId', 'ticketId', 'recipient'],
    defaults: { status: 'queued', failureReason: null, queuedAt: null, sentAt: null },
    authorField: 'userId',
    isOptional: true,
    cache: { partitionCount: 128, isByParent: true },
  },
  'saved-filters': {
    references: { customerId: 'customers' },
    authorField: 'userId',
    isPerUser: true,
    isSingleton: true,
    cache: { partitionCount: 1 },
  },
  // The server creates and deletes them. The only write is the recipient's `mark-seen`.
  notifications: {
    isDeletable: true,
    isOptional: true,
    cache: { partitionCount: 16 },
  },
  conflicts: {
    isDeletable: true,
    isOptional: true,
    isPerUser: true,
    cache: { partitionCount: 1 },
  },
};

function defineText(limitName) {
  return { type: 'text', ...LIMITS[limitName] };
}

function defineDecimal(limitName) {
  return { type: 'decimal', ...LIMITS[limitName] };
}

function defineNumber(limitName) {
  return { type: 'number', ...LIMITS[limitName] };
}
