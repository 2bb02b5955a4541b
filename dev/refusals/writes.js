import { addComment } from '@repositories/comments/commentRepository';
import * as contacts from '@repositories/contactRepository';
import * as contracts from '@repositories/contractRepository';
import * as costs from '@repositories/costRepository';
import * as customers from '@repositories/customerRepository';
import { updateDisplayName } from '@repositories/memberRepository';
import * as plans from '@repositories/planRepository';
import { sendReport } from '@repositories/reportDeliveryRepository';
import * as sites from '@repositories/siteRepository';
import * as tasks from '@repositories/taskRepository';
import * as tickets from '@repositories/ticketRepository';
import * as timeEntries from '@repositories/timeEntryRepository';
import { correctVisitTimes } from '@repositories/visitCorrectionRepository';
import * as progress from '@repositories/visitProgressRepository';
import * as visits from '@repositories/visitRepository';
import { writeOutboxImage } from '../testing/testImages';
import { getPastInstant, signTicket } from '../testing/workSteps';

/** Every write carries one of these, which is how a test finds it on the server. */
export const TEXT = 'Entered offline';
const HOURS = 77;
const STEP_TIMES = { start: getPastInstant(45), arrival: getPastInstant(40), finish: getPastInstant(10) };
const RETURN_VISIT = { plannedStart: '2027-01-13T09:00:00.000Z', notes: TEXT };
const VISIT_PLAN = {
  ticketId: null,
  address: '',
  lat: null,
  lng: null,
  plannedStart: '2027-01-12T09:00:00.000Z',
  plannedEnd: '2027-01-12T10:00:00.000Z',
  notes: TEXT,
};

/**
 * One write of each `resource/kind`; a name in brackets is a variant.
 * @type {Record<string, {
 *   run: (workspace: object, context: object) => Promise<unknown>,
 *   delivered?: object, deleted?: string, invalid?: object, prepare?: string[] }>}
 *   The server then has a record that matches `delivered`, or lacks the context's record `deleted`. `invalid` has
 *   values that it refuses, and `prepare` the steps that the visit has taken before.
 */
export const WRITES = {
  'members/update': {
    run: (workspace) => updateDisplayName(workspace, TEXT),
    ...defineText('displayName'),
  },
  'customers/create': {
    run: (workspace) => customers.createCustomer(workspace, { name: TEXT }),
    ...defineText('name'),
  },
  'customers/update': {
    run: (workspace, { customer }) => customers.updateCustomer(workspace, customer, { notes: TEXT }),
    ...defineText('notes'),
  },
  'customers/delete': {
    run: (workspace, { customer }) => customers.deleteCustomer(workspace, customer.id),
    deleted: 'customer',
  },
  'contacts/create': {
    run: (workspace, { customer }) => contacts.createContact(workspace, customer.id, { name: TEXT }),
    ...defineText('name'),
  },
  'contacts/update': {
    run: (workspace, { contact }) => contacts.updateContact(workspace, contact, { role: TEXT }),
    ...defineText('role'),
  },
  'contacts/delete': {
    run: (workspace, { contact }) => contacts.deleteContact(workspace, contact),
    deleted: 'contact',
  },
  'sites/create': {
    run: (workspace, { customer }) =>
      sites.createSite(workspace, customer.id, { name: 'Annex', address: 'Rimac 1542', accessNotes: TEXT }),
    ...defineText('accessNotes'),
  },
  'sites/update': {
    run: (workspace, { site }) => sites.updateSite(workspace, site, { accessNotes: TEXT }),
    ...defineText('accessNotes'),
  },
  'sites/delete': { run: (workspace, { site }) => sites.deleteSite(workspace, site), deleted: 'site' },
  'contracts/create': {
    run: (workspace, { customer }) =>
      contracts.createContract(workspace, customer.id, {
        type: 'time',
        startDate: '2027-01-01',
        endDate: null,
        includedHours: HOURS,
        hourlyRate: '0',
      }),
    delivered: { includedHours: HOURS },
    invalid: { hourlyRate: '-0' },
  },
  'contracts/update': {
    run: (workspace, { contract }) =>
      contracts.updateContract(workspace, contract, { includedHours: HOURS, endDate: '2027-03-31' }),
    delivered: { includedHours: HOURS },
    invalid: { hourlyRate: '-0' },
  },
  'contracts/delete': {
    run: (workspace, { contract }) => contracts.deleteContract(workspace, contract),
    deleted: 'contract',
  },
  'maintenance-plans/create': {
    run: (workspace, { customer, colleague }) =>
      plans.createPlan(workspace, customer.id, {
        title: TEXT,
        technicianId: colleague.id,
        firstStart: '2099-03-01T09:00:00.000Z',
        durationMinutes: 60,
        intervalCount: 3,
        intervalUnit: 'month',
      }),
    ...defineText('title'),
  },
  'maintenance-plans/update': {
    run: (workspace, { plan, colleague }) =>
      plans.updatePlan(workspace, plan, { title: TEXT, technicianId: colleague.id }),
    ...defineText('title'),
  },
  'maintenance-plans/delete': { run: (workspace, { plan }) => plans.deletePlan(workspace, plan), deleted: 'plan' },
  'tickets/create': {
    run: (workspace, { customer }) =>
      tickets.createTicket(workspace, { customerId: customer.id, title: 'Oven fan', description: TEXT }),
    delivered: { description: TEXT },
    invalid: { title: '🔥🔥' },
  },
  'tickets/update': {
    run: (workspace, { ticket }) => tickets.updateTicket(workspace, ticket, { description: TEXT }),
    ...defineText('description'),
  },
  'tickets/update (assignee)': {
    run: (workspace, { ticket, colleague }) =>
      tickets.updateTicket(workspace, ticket, { description: TEXT, assigneeId: colleague.id }),
    delivered: { description: TEXT },
  },
  'tickets/update (status)': {
    run: (workspace, { ticket }) => tickets.updateTicket(workspace, ticket, { status: 'on_hold' }),
    delivered: { status: 'on_hold' },
  },
  'tasks/create': {
    run: (workspace, { ticket }) => tasks.addTask(workspace, ticket.id, TEXT),
    ...defineText('text'),
  },
  'tasks/update': {
    run: (workspace, { task }) => tasks.renameTask(workspace, task, TEXT),
    ...defineText('text'),
  },
  'tasks/delete': { run: (workspace, { task }) => tasks.deleteTask(workspace, task), deleted: 'task' },
  ...defineEntryCreations('comments', 'body', async (workspace, parent) =>
    addComment(workspace, parent, { body: TEXT, photos: [await writeOutboxImage(workspace)] }),
  ),
  ...defineEntryCreations('time-entries', 'note', (workspace, parent) =>
    timeEntries.createTimeEntry(workspace, parent, {
      start: STEP_TIMES.start,
      minutes: 30,
      billable: true,
      note: TEXT,
    }),
  ),
  'time-entries/update': {
    run: (workspace, { timeEntry }) => timeEntries.updateTimeEntry(workspace, timeEntry, { note: TEXT }),
    ...defineText('note'),
  },
  "time-entries/update (colleague's)": {
    run: (workspace, { colleagueTimeEntry }) =>
      timeEntries.updateTimeEntry(workspace, colleagueTimeEntry, { note: TEXT }),
    delivered: { note: TEXT },
  },
  'time-entries/delete': {
    run: (workspace, { colleagueTimeEntry }) => timeEntries.deleteTimeEntry(workspace, colleagueTimeEntry),
    deleted: 'colleagueTimeEntry',
  },
  ...defineEntryCreations('costs', 'description', (workspace, parent) =>
    costs.createCost(workspace, parent, { description: TEXT, quantity: '1', unitPrice: '0' }),
  ),
  'costs/update': {
    run: (workspace, { cost }) => costs.updateCost(workspace, cost, { description: TEXT }),
    delivered: { description: TEXT },
    invalid: { unitPrice: '-0' },
  },
  'costs/delete': { run: (workspace, { cost }) => costs.deleteCost(workspace, cost), deleted: 'cost' },
  'signatures/create': {
    run: (workspace, { ticket }) => signTicket({ workspace }, ticket.id, TEXT),
    ...defineText('signerName'),
  },
  'report-deliveries/create': {
    run: (workspace, { signature }) => sendReport(workspace, signature, ['offline@example.com']),
    delivered: { recipient: 'offline@example.com' },
  },
  'visits/create': {
    run: (workspace, { customer, colleague }) =>
      visits.createVisit(workspace, { ...VISIT_PLAN, customerId: customer.id, technicianId: colleague.id }),
    ...defineText('notes'),
  },
  'visits/create (on a ticket)': {
    run: (workspace, { ticket }) =>
      visits.createVisit(workspace, {
        ...VISIT_PLAN,
        customerId: ticket.customerId,
        ticketId: ticket.id,
        technicianId: workspace.userId,
      }),
    delivered: { notes: TEXT },
  },
  'visits/update': {
    run: (workspace, { visit }) => visits.updateVisit(workspace, visit, { notes: TEXT }),
    ...defineText('notes'),
  },
  'visits/update (technician)': {
    run: (workspace, { visit, colleague }) =>
      visits.updateVisit(workspace, visit, { notes: TEXT, technicianId: colleague.id }),
    delivered: { notes: TEXT },
  },
  'visits/update (ticket)': {
    run: (workspace, { visit, ticket }) => visits.updateVisit(workspace, visit, { notes: TEXT, ticketId: ticket.id }),
    delivered: { notes: TEXT },
  },
  'visits/update (times)': {
    run: (workspace, { visit }) => correctVisitTimes(workspace, visit, { travelStartedAt: STEP_TIMES.finish }),
    delivered: { travelStartedAt: STEP_TIMES.finish },
    prepare: ['start-travel'],
  },
  'visits/delete': { run: (workspace, { visit }) => visits.deleteVisit(workspace, visit.id), deleted: 'visit' },
  'visits/start-travel': {
    run: (workspace, { visit }) => progress.arriveAtVisit(workspace, visit.id, { occurredAt: STEP_TIMES.start }),
    delivered: { travelStartedAt: STEP_TIMES.start },
  },
  'visits/undo-travel': {
    run: (workspace, { visit }) => progress.undoTravel(workspace, visit.id),
    delivered: { status: 'scheduled', notes: 'Side entrance' },
    prepare: ['start-travel'],
  },
  'visits/arrive': {
    run: (workspace, { visit }) => progress.arriveAtVisit(workspace, visit.id, { occurredAt: STEP_TIMES.arrival }),
    delivered: { arrivedAt: STEP_TIMES.arrival },
    prepare: ['start-travel'],
  },
  'visits/complete': {
    run: (workspace, { visit }) => progress.completeVisit(workspace, visit.id, { occurredAt: STEP_TIMES.finish }),
    delivered: { completedAt: STEP_TIMES.finish },
    prepare: ['start-travel', 'arrive'],
  },
  'visits/complete (with a break and a return visit)': {
    run: (workspace, { visit }) =>
      progress.completeVisit(workspace, visit.id, {
        occurredAt: STEP_TIMES.finish,
        breakMinutes: 15,
        returnVisit: RETURN_VISIT,
      }),
    delivered: { notes: TEXT, status: 'scheduled' },
    prepare: ['start-travel', 'arrive'],
  },
  "visits/complete (colleague's)": {
    run: (workspace, { colleagueVisit }) =>
      progress.completeVisit(workspace, colleagueVisit.id, { occurredAt: STEP_TIMES.finish }),
    delivered: { completedAt: STEP_TIMES.finish },
  },
  'visits/cancel': {
    run: (workspace, { visit }) => progress.cancelVisit(workspace, visit.id),
    delivered: { status: 'cancelled' },
  },
  'visits/cancel (with a return visit)': {
    run: (workspace, { visit }) => progress.cancelVisit(workspace, visit.id, { returnVisit: RETURN_VISIT }),
    delivered: { notes: TEXT, status: 'scheduled' },
    prepare: ['start-travel'],
  },
};

/** The names in `WRITES` that are not variants. */
export const WRITE_KINDS = Object.keys(WRITES).filter((name) => !name.includes('('));

function defineText(field) {
  return { delivered: { [field]: TEXT }, invalid: { [field]: `${TEXT}\0` } };
}

function defineEntryCreations(resource, field, createEntry) {
  return {
    [`${resource}/create`]: {
      run: (workspace, { ticket }) => createEntry(workspace, { ticketId: ticket.id }),
      ...defineText(field),
    },
    [`${resource}/create (on a visit)`]: {
      run: (workspace, { visit }) => createEntry(workspace, { visitId: visit.id }),
      delivered: { [field]: TEXT },
    },
  };
}
