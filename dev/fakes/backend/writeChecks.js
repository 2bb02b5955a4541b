import { ENTRY_RESOURCES } from '@repositories/entryRepository';
import * as rules from '@waydesk/domain';

const REFERENCED_RESOURCES = {
  customerId: 'customers',
  ticketId: 'tickets',
  visitId: 'visits',
  assigneeId: 'members',
  technicianId: 'members',
};

/** Throws unless every record and image that `fields` names exists. */
export function assertReferencesExist({ tables, images }, fields) {
  const missingField =
    Object.keys(REFERENCED_RESOURCES).find(
      (field) => fields[field] && !isUsable(tables.findRecord(REFERENCED_RESOURCES[field], fields[field])),
    ) ?? ['photoKeys', 'imageKey'].find((field) => [fields[field] ?? []].flat().some((key) => !images.has(key)));
  if (missingField) {
    const message = `${missingField} ${fields[missingField]} does not exist`;
    throw new rules.RuleError('reference_not_found', message, { field: missingField });
  }
}

function isUsable(record) {
  return record !== null && !record.removedAt;
}

/**
 * Loads what the write's assertion in @waydesk/domain needs, and calls it.
 * @param {object} write
 * @param {object} write.record the stored record, or the new one for a create
 * @param {object} [write.changes] the fields that won the merge, or the body of a visit action
 */
export function assertCanWrite(tables, write) {
  const { member, kind, resource, record, changes } = write;
  const ticket = tables.findRecord('tickets', { ...record, ...changes }.ticketId);
  switch (resource) {
    case 'members':
    case 'saved-filters':
      return rules.assertCanChangeOwnRecord({ member, userId: record.id });
    case 'customers':
      return kind === 'delete' && assertCanDeleteCustomer(tables, record);
    case 'contracts':
      if (kind === 'delete') return rules.assertCanDeleteContract({ member });
      return rules.assertCanSaveContract({ member, contract: { ...record, ...changes } });
    case 'tickets':
      return kind === 'update' && rules.assertCanUpdateTicket({ ticket: record, changes });
    case 'tasks':
      return rules.assertCanChangeTask({ ticket, task: record, changes });
    case 'comments':
    case 'costs':
      return rules.assertCanChangeEntry({ entry: record, ticket, changes });
    case 'time-entries':
      return rules.assertCanChangeTimeEntry({ member, timeEntry: record, ticket, changes });
    case 'signatures':
      return rules.assertCanSignOffTicket({ ticket, reopen: record.reopen });
    case 'visits':
      return assertCanWriteVisit(tables, write, ticket);
    default:
      return undefined;
  }
}

function assertCanDeleteCustomer(tables, customer) {
  const countRecords = (resource) =>
    tables.listRecords(resource).filter((row) => row.customerId === customer.id).length;
  rules.assertCanDeleteCustomer({ customer, ticketCount: countRecords('tickets'), visitCount: countRecords('visits') });
}

function assertCanWriteVisit(tables, { member, kind, record: visit, changes = {} }, ticket) {
  const assertionsByKind = {
    create: rules.assertCanCreateVisit,
    update: rules.assertCanUpdateVisit,
    delete: rules.assertCanDeleteVisit,
    'start-travel': rules.assertCanStartTravel,
    arrive: rules.assertCanArrive,
    complete: rules.assertCanCompleteVisit,
    cancel: rules.assertCanCancelVisit,
  };
  const hasEntries = ENTRY_RESOURCES.flatMap(tables.listRecords).some((entry) => entry.visitId === visit.id);
  const activeVisit = tables
    .listRecords('visits')
    .find((candidate) => candidate.technicianId === member.userId && rules.isVisitActive(candidate));
  const { occurredAt, customerId } = changes;
  assertionsByKind[kind]({ member, visit, changes, ticket, hasEntries, activeVisit, occurredAt, customerId });
}
