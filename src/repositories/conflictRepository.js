import { getOperationTicketId } from '@sync/operation';
import { compareStrings, listDifferingFields, RuleError, splitIntoGroups } from '@waydesk/domain';
import { getChangeSubject, readReferencedRecords } from './changeSubjectRepository';
import { getCustomerDeletionBase } from './customerRepository';
import { defineCommand } from './defineCommand';
import { requeueOperations } from './operationQueueing';
import { deleteRecord } from './recordCommands';
import { buildDeleteOperation, buildUpdateOperation } from './recordOperations';
import { findCurrentRecord, findRecord, requireRecord } from './recordQueries';
import { checkOperation } from './recovery/obstacle';
import { TICKET_STATUS_CODES } from './recovery/recoveryActions';
import { buildReopenOperation, rebaseOnReopening } from './recovery/reopenAndSend';
import { planRestoration } from './recovery/restoration';

/** @import { Conflict } from '@services/api/recordTypes' */

/**
 * One of the user's conflicts, as it stands now.
 * @typedef {object} OpenConflict
 * @property {Conflict} conflict
 * @property {object} lostValues those that still differ from the record
 * @property {object|null} record the current record; null if it is deleted
 * @property {object} operation the write that "Use mine" repeats, which also names the record
 * @property {import('./changeSubjectRepository').ChangeSubject} subject
 * @property {Map<string, object>} referencedRecords what the ids in the values name
 * @property {'apply'|'reopenAndApply'|'restoreAndApply'|null} action null if `obstacle` prevents it
 * @property {import('./recovery/obstacle').Obstacle|null} obstacle
 */

/** @returns {Promise<OpenConflict[]>} newest first, without those whose outcome the record has by now */
export async function listOpenConflicts(workspace) {
  const conflicts = await workspace.records.listRecords('conflicts');
  const openConflicts = await Promise.all(conflicts.map((conflict) => readOpenConflict(workspace, conflict)));
  return openConflicts
    .filter(Boolean)
    .sort((first, second) => compareStrings(second.conflict.replacedAt, first.conflict.replacedAt));
}

/**
 * "Use mine": saves the lost values, or deletes the record again, as a new edit on top of what the user was shown.
 * @param {OpenConflict} shownConflict
 */
export const applyLostChange = defineCommand(async (workspace, { conflict, lostValues, record }) => {
  if (!(await findRecord(workspace, 'conflicts', conflict.id))) return;
  const operation = await buildRepeatOperation(workspace, conflict, { lostValues, record });
  const { action, obstacle, operations } = await planRepeat(workspace, operation);
  if (!action) throw new RuleError(obstacle.code, `conflict ${conflict.id} cannot be applied`, obstacle.details);
  await requeueOperations(workspace, [], [...operations, buildDeleteOperation(workspace, 'conflicts', conflict)]);
});

/** @param {Conflict} conflict */
export const dismissConflict = defineCommand((workspace, conflict) => {
  return deleteRecord(workspace, 'conflicts', conflict);
});

async function readOpenConflict(workspace, conflict) {
  const { resource, kind } = conflict;
  if (!workspace.records.isComplete(resource)) return null;
  const record = await findCurrentRecord(workspace, resource, conflict.record);
  const lostGroups = splitIntoGroups(resource, conflict.lostValues).filter(
    (values) => !record || listDifferingFields(values, record).length > 0,
  );
  if (kind === 'deletion' ? !record : lostGroups.length === 0) return null;

  const lostValues = Object.assign({}, ...lostGroups);
  const operation = await buildRepeatOperation(workspace, conflict, { lostValues, record });
  const { action, obstacle } = await planRepeat(workspace, operation);
  return {
    conflict,
    lostValues,
    record,
    operation,
    subject: await getChangeSubject(workspace, operation),
    referencedRecords: await readReferencedRecords(workspace, [lostValues, record, conflict]),
    action,
    obstacle,
  };
}

async function buildRepeatOperation(workspace, { resource, kind, record: copy }, { lostValues, record }) {
  if (kind === 'edit') return buildUpdateOperation(workspace, resource, record ?? copy, lostValues);
  const query = resource === 'customers' ? await getCustomerDeletionBase(workspace, record) : undefined;
  return buildDeleteOperation(workspace, resource, record, query);
}

async function planRepeat(workspace, operation) {
  const isDeleted = !(await findCurrentRecord(workspace, operation.resource, operation.baseRecord));
  const obstacle = await checkOperation(workspace, operation, isDeleted ? operation.baseRecord : undefined);
  const needsReopening = TICKET_STATUS_CODES.includes(obstacle?.code);
  if (obstacle && !needsReopening) return { action: null, obstacle };

  if (isDeleted) return planRepeatOnDeletedRecord(workspace, operation);
  if (!needsReopening) return { action: 'apply', obstacle, operations: [operation] };

  const ticket = await requireRecord(workspace, 'tickets', getOperationTicketId(operation));
  const repeat = operation.resource === 'tickets' ? rebaseOnReopening(operation) : operation;
  const operations = [buildReopenOperation(workspace, ticket), repeat];
  return { action: 'reopenAndApply', obstacle, operations };
}

async function planRepeatOnDeletedRecord(workspace, operation) {
  const restoration = await planRestoration(workspace, operation, { isKnownDeleted: true });
  if (!restoration) return { action: null, obstacle: { code: 'record_not_found', details: {} } };
  const action = restoration.reopensTicket ? 'reopenAndApply' : 'restoreAndApply';
  return { action, obstacle: null, operations: [...restoration.operations, operation] };
}
