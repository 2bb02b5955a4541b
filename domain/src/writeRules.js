import { assertCanChangeCatalog } from './catalogs.js';
import { assertCanDeleteContract, assertCanDeleteCustomer, assertCanSaveContract } from './customers.js';
import { assertCanChangeEntry, assertCanChangeTimeEntry, assertStartNotInFuture } from './entries.js';
import { assertCanChangeOwnRecord } from './members.js';
import { assertCanChangePlan } from './plans/planRules.js';
import { assertCompletePin } from './sites.js';
import { assertCanChangeTask, assertCanSignOffTicket, assertCanUpdateTicket } from './tickets.js';
import { assertCanCreateVisit, assertCanDeleteVisit, assertCanUpdateVisit } from './visits.js';
import {
  assertCanArrive,
  assertCanCancelVisit,
  assertCanCompleteVisit,
  assertCanStartTravel,
  assertCanUndoTravel,
} from './visitTransitions.js';

const VISIT_ASSERTIONS = {
  create: assertCanCreateVisit,
  update: assertCanUpdateVisit,
  delete: assertCanDeleteVisit,
  'start-travel': assertCanStartTravel,
  'undo-travel': assertCanUndoTravel,
  arrive: assertCanArrive,
  complete: assertCanCompleteVisit,
  cancel: assertCanCancelVisit,
};

/**
 * Calls the assertion of any kind of write.
 * @param {object} write
 * @param {object} write.record the current record, or the new one for a creation
 * @param {object} [write.changes] the changed fields, or the body of a visit action
 * @param {object} related what the assertion reads: `ticket`; for a customer `ticketCount`, `visitCount`,
 *   `contractCount` and `planCount`; for a visit `hasEntries` and `activeVisit`; for a time entry `serverTimeMs`
 */
export function assertCanWrite({ member, kind, resource, record, changes }, related) {
  const { ticket } = related;
  switch (resource) {
    case 'members':
    case 'saved-filters':
    case 'conflicts':
      return assertCanChangeOwnRecord({ member, userId: record.userId });
    case 'notifications':
      return assertCanChangeOwnRecord({ member, userId: record.recipientId });
    case 'customers':
      return kind === 'delete' ? assertCanDeleteCustomer({ member, customer: record, ...related }) : undefined;
    case 'contracts':
      if (kind === 'delete') return assertCanDeleteContract({ member });
      return assertCanSaveContract({ member, contract: { ...record, ...changes } });
    case 'sites':
      return assertCompletePin({ ...record, ...changes });
    case 'maintenance-plans':
      return assertCanChangePlan({ member });
    case 'checklists':
    case 'price-items':
      return assertCanChangeCatalog({ member, record, baseChangedAt: changes?.baseChangedAt });
    case 'tickets':
      return kind === 'update' ? assertCanUpdateTicket({ ticket: record, changes }) : undefined;
    case 'tasks':
      return assertCanChangeTask({ ticket, task: record, changes });
    case 'comments':
    case 'costs':
      return assertCanChangeEntry({ entry: record, ticket, changes });
    case 'time-entries':
      assertCanChangeTimeEntry({ member, timeEntry: record, ticket, changes });
      return kind === 'delete' ? undefined : assertStartNotInFuture({ timeEntry: record, changes, ...related });
    case 'signatures':
      return assertCanSignOffTicket({ ticket, reopen: record.reopen });
    case 'visits': {
      const { occurredAt, customerId } = changes ?? {};
      return VISIT_ASSERTIONS[kind]({ member, visit: record, changes, occurredAt, customerId, ...related });
    }
    default:
      return undefined;
  }
}
