import { WRITE_KINDS, WRITES } from './writes';

/** The server's answer means that it has what the write asks for, so the write leaves the queue without a card. */
export const DELIVERED = 'delivered';

const CREATIONS = WRITE_KINDS.filter((name) => name.endsWith('/create'));
const DELETIONS = WRITE_KINDS.filter((name) => name.endsWith('/delete'));
const CLEANABLE_WRITES = WRITE_KINDS.filter((name) => WRITES[name].invalid && name !== 'tickets/create');
const TICKET_WORK = ['tasks/create', 'comments/create', 'time-entries/create', 'costs/create'];
const TICKET_EDITS = ['tasks/update', 'time-entries/update', 'costs/update'];
const VISIT_ENTRIES = ['comments', 'time-entries', 'costs'].map((resource) => `${resource}/create (on a visit)`);
const DELETABLE_EDITS = [
  'customers/update',
  'contacts/update',
  'sites/update',
  'contracts/update',
  'maintenance-plans/update',
  'visits/update',
  ...TICKET_EDITS,
];
const CUSTOMER_CREATIONS = [
  'contacts/create',
  'sites/create',
  'contracts/create',
  'maintenance-plans/create',
  'tickets/create',
  'visits/create',
];
const PLAN_WRITES = WRITE_KINDS.filter((name) => name.startsWith('maintenance-plans/'));
const STEPS = ['visits/start-travel', 'visits/arrive', 'visits/complete'];
const RETURN_COMPLETION = 'visits/complete (with a break and a return visit)';
const RETURN_CANCELLATION = 'visits/cancel (with a return visit)';

/** Writes, what happens meanwhile, the refusal code, and the actions on the card. No action means a plain statement. */
const ROWS = [
  [CLEANABLE_WRITES, 'invalid value', 'validation_failed', ['cleanAndSend']],
  [['tickets/create'], 'invalid value', 'validation_failed', ['correct']],
  [['time-entries/create', 'time-entries/update'], 'start in the future', 'validation_failed', ['correct']],
  [['signatures/create'], 'oversized body', 'payload_too_large', []],
  [[...CREATIONS, 'visits/complete'], 'expired key', 'duplicate_id', DELIVERED],
  [['visits/start-travel', 'visits/arrive', 'visits/cancel'], 'expired key', 'invalid_visit_transition', DELIVERED],
  [WRITE_KINDS, 'reused key', 'idempotency_key_reused', ['retry']],

  [DELETABLE_EDITS, 'record deleted', 'record_not_found', ['restoreAndSend']],
  [[...DELETABLE_EDITS, 'tickets/update'], 'backup without the record', 'record_not_found', ['restoreAndSend']],
  [["time-entries/update (colleague's)", 'visits/cancel'], 'backup without the record', 'record_not_found', []],
  [TICKET_EDITS, 'record deleted, and its ticket closed', 'record_not_found', ['reopenAndRestore']],
  [["time-entries/update (colleague's)"], "colleague's entry deleted", 'record_not_found', ['restoreAndSend']],
  [DELETIONS, 'backup without the record', 'record_not_found', DELIVERED],
  [
    [...CUSTOMER_CREATIONS, 'visits/create (on a ticket)'],
    'backup without the record',
    'reference_not_found',
    ['restoreAndSend'],
  ],
  [
    [...TICKET_WORK, 'signatures/create'],
    'backup without the record',
    'reference_not_found',
    ['restoreAndSend', 'moveToTicket'],
  ],
  [['comments/create', 'signatures/create'], 'backup without the upload', 'reference_not_found', ['retry']],
  [['report-deliveries/create'], 'backup without the record', 'reference_not_found', []],
  [VISIT_ENTRIES, 'visit deleted', 'reference_not_found', ['saveAsNewVisit', 'moveToTicket']],
  [
    ['tickets/update (assignee)', 'visits/update (technician)', 'maintenance-plans/update'],
    'colleague removed',
    'reference_not_found',
    ['sendWithoutFields', 'correct'],
  ],
  [['visits/create', 'maintenance-plans/create'], 'colleague removed', 'reference_not_found', ['correct']],

  [['customers/delete'], 'customer given a ticket', 'customer_in_use', []],
  [['contracts/update'], 'contract start moved', 'invalid_time_order', ['sendWithoutFields', 'correct']],
  [
    ['contracts/create', 'contracts/update', 'contracts/delete', 'customers/delete'],
    'demotion',
    'manager_required',
    [],
  ],
  [PLAN_WRITES, 'demotion', 'manager_required', []],
  [['visits/create'], 'demotion', 'manager_required', ['assignToSelf']],
  [['visits/update (technician)'], 'demotion', 'manager_required', ['sendWithoutFields']],
  [["time-entries/update (colleague's)", 'time-entries/delete'], 'demotion', 'not_own_record', []],

  [TICKET_WORK, 'ticket closed', 'ticket_closed', ['reopenAndSend', 'moveToTicket']],
  [[...TICKET_EDITS, 'tickets/update', 'tickets/update (status)'], 'ticket closed', 'ticket_closed', ['reopenAndSend']],
  [['tasks/delete', 'time-entries/delete', 'costs/delete'], 'ticket closed', 'ticket_closed', ['reopenAndSend']],
  [['tickets/update (status)'], 'ticket resolved', 'invalid_ticket_transition', ['reopenAndSend']],
  [['signatures/create'], 'ticket closed', 'ticket_not_signable', ['reopenAndSend', 'moveToTicket']],
  [['signatures/create'], 'ticket resolved', 'ticket_not_signable', ['reopenAndSend', 'moveToTicket']],
  [['signatures/create'], 'ticket set to open', 'ticket_not_signable', ['reopenAndSend', 'moveToTicket']],

  [['comments/create'], 'file deleted', 'file_missing', ['sendWithoutPhotos']],
  [['comments/create'], 'file damaged', 'unsupported_image', ['sendWithoutPhotos']],
  [['comments/create'], 'file too large', 'image_too_large', ['sendWithoutPhotos']],
  [['signatures/create'], 'file deleted', 'file_missing', []],
  [['signatures/create'], 'file damaged', 'unsupported_image', []],
  [['signatures/create'], 'file too large', 'image_too_large', []],

  [
    ['visits/update', 'visits/delete', 'visits/cancel'],
    'visit reassigned after a demotion',
    'not_visit_technician',
    [],
  ],
  [['visits/update (technician)'], 'visit started on another phone', 'visit_locked', ['sendWithoutFields']],
  [['visits/update (ticket)'], 'visit moved to another customer', 'ticket_customer_mismatch', ['sendWithoutFields']],
  [['visits/update (times)'], 'visit reached on another phone', 'invalid_time_order', []],
  [['visits/delete'], 'visit started on another phone', 'visit_not_deletable', []],
  [['visits/cancel'], 'visit deleted', 'record_not_found', []],
  [['visits/cancel'], 'visit started on another phone', 'invalid_time_order', ['cancelAnyway']],
  [['visits/cancel'], 'visit done on another phone', 'invalid_visit_transition', []],

  [['visits/update (times)'], 'start undone on another phone', 'visit_locked', []],
  [['visits/undo-travel'], 'expired key', 'invalid_visit_transition', DELIVERED],
  [['visits/undo-travel'], 'backup without the steps', 'invalid_visit_transition', DELIVERED],
  [['visits/undo-travel'], 'visit reached on another phone', 'invalid_visit_transition', []],
  [['visits/undo-travel'], 'visit cancelled', 'invalid_visit_transition', []],
  [['visits/undo-travel'], 'backup of a later start', 'invalid_time_order', []],
  [['visits/undo-travel'], 'backup of a reassigned visit', 'not_visit_technician', []],

  [STEPS, 'visit cancelled', 'invalid_visit_transition', ['saveAsNewVisit']],
  [STEPS, 'backup without the record', 'record_not_found', ['saveAsNewVisit']],
  [['visits/start-travel'], 'visit deleted', 'record_not_found', ['saveAsNewVisit']],
  [['visits/start-travel'], 'visit reassigned', 'not_visit_technician', ['saveAsNewVisit']],
  [['visits/start-travel'], 'visit moved to another customer', 'visit_changed', ['saveAsNewVisit']],
  [['visits/start-travel'], 'another visit started', 'visit_already_active', []],
  [['visits/start-travel'], 'visit started on another phone', 'invalid_visit_transition', ['sendOwnTimes']],
  [['visits/start-travel'], 'visit done on another phone', 'invalid_visit_transition', ['sendOwnTimes']],
  [['visits/start-travel'], 'visit done earlier on another phone', 'invalid_visit_transition', ['saveAsNewVisit']],
  [['visits/arrive'], 'visit reached on another phone', 'invalid_visit_transition', ['sendOwnTimes']],
  [['visits/arrive'], 'backup of a reassigned visit', 'not_visit_technician', ['saveAsNewVisit']],
  [['visits/complete'], 'backup of a reassigned visit', 'invalid_visit_transition', ['saveAsNewVisit']],
  [['visits/arrive', 'visits/complete'], 'backup without the steps', 'invalid_visit_transition', ['sendOwnTimes']],
  [['visits/arrive'], 'backup of a later start', 'invalid_time_order', ['sendOwnTimes']],
  [['visits/complete'], 'backup of a later arrival', 'invalid_time_order', ['sendOwnTimes']],
  [['visits/complete'], 'visit completed by the office', 'invalid_visit_transition', ['sendOwnTimes']],
  [[RETURN_COMPLETION], 'visit cancelled', 'invalid_visit_transition', ['saveAsNewVisit']],
  [[RETURN_COMPLETION], 'visit completed by the office', 'invalid_visit_transition', ['sendOwnTimes']],
  [[RETURN_COMPLETION], 'backup without the steps', 'invalid_visit_transition', ['sendOwnTimes']],
  [[RETURN_CANCELLATION], 'visit cancelled', 'invalid_visit_transition', DELIVERED],
  [["visits/complete (colleague's)"], 'visit completed by the colleague', 'invalid_visit_transition', []],
  [["visits/complete (colleague's)"], 'demotion', 'not_visit_technician', []],
];

/** @type {{ name: string, cause: string, code: string, outcome: string[]|'delivered' }[]} */
export const REFUSALS = ROWS.flatMap(([names, cause, code, outcome]) =>
  names.map((name) => ({ name, cause, code, outcome })),
);
