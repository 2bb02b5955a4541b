export * from './constants.js';
export * from './customers.js';
export * from './deskIdentifier.js';
export * from './emailAddress.js';
export * from './entries.js';
export * from './fieldRules.js';
export * from './fieldValues.js';
export { LIMITS } from './limits.js';
export { assertCanChangeOwnRecord, assertIsActiveMember, isManager } from './members.js';
export * from './mergeDeletion.js';
export { canReplaceMileage, clampUpdatedAt, getLaterInstant, mergeFields, removeSettledValues } from './mergeFields.js';
export * from './mergeSignOff.js';
export { canChangeRecord } from './permissions.js';
export * from './ruleError.js';
export * from './signInCodes.js';
export {
  assertCanChangeTask,
  assertCanSignOffTicket,
  assertCanUpdateTicket,
  getNextTicketStatuses,
  isTicketOpen,
  isTicketSignable,
} from './tickets.js';
export * from './typedText.js';
export * from './visitTransitions.js';
export {
  assertCanCreateVisit,
  assertCanDeleteVisit,
  assertCanEditVisit,
  assertCanUpdateVisit,
  canEditVisit,
  isVisitUnused,
  listLockedVisitFields,
} from './visits.js';
export { assertCanWrite } from './writeRules.js';
