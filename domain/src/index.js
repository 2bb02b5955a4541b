export * from './constants.js';
export * from './customers.js';
export { assertCanChangeEntry, assertCanChangeTimeEntry, canEditTimeEntry } from './entries.js';
export { LIMITS } from './limits.js';
export { assertCanChangeOwnRecord, assertIsActiveMember, isManager } from './members.js';
export * from './mergeFields.js';
export * from './ruleError.js';
export {
  assertCanChangeTask,
  assertCanSignOffTicket,
  assertCanUpdateTicket,
  getNextTicketStatuses,
  isTicketOpen,
  isTicketSignable,
} from './tickets.js';
export * from './visitTransitions.js';
export {
  assertCanCreateVisit,
  assertCanDeleteVisit,
  assertCanEditVisit,
  assertCanUpdateVisit,
  canEditVisit,
  isVisitUnused,
} from './visits.js';
