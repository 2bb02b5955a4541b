import { enqueueOperations } from './operationQueueing';
import { buildCreateOperation, buildDeleteOperation, buildUpdateOperation, getChangedFields } from './recordOperations';
import { resendCorrectedCreation } from './recovery/correction';
import { discardChain } from './recovery/discard';

/** @returns {Promise<string>} the new record's id, once the operation is stored */
export async function createRecord(workspace, resource, fields, options) {
  // An entry keeps a copy of its visit, from which "Save as a new visit" rebuilds one that was deleted meanwhile.
  const visit = fields.visitId ? await workspace.records.getRecord('visits', fields.visitId) : undefined;
  const operation = buildCreateOperation(workspace, resource, fields, { baseRecord: visit, ...options });
  await enqueueOperations(workspace, [operation]);
  return operation.recordId;
}

/**
 * `record` is what the user saw, so a field that they left alone is never sent, and the server can tell whether they
 * replace something else. An edit of a record whose creation was refused corrects that creation.
 * `leadingOperations` are stored before the edit, in the same atomic step.
 */
export async function updateRecord(workspace, resource, record, values, leadingOperations = []) {
  const changes = getChangedFields(resource, record, values);
  if (Object.keys(changes).length === 0) return;
  const operation = buildUpdateOperation(workspace, resource, record, changes);
  const creation = findRefusedCreation(workspace, record.id);
  if (creation) await resendCorrectedCreation(workspace, creation, operation, leadingOperations);
  else await enqueueOperations(workspace, [...leadingOperations, operation]);
}

/** Deleting a record whose creation was refused discards that creation. */
export async function deleteRecord(workspace, resource, record, query) {
  const creation = findRefusedCreation(workspace, record.id);
  if (creation) await discardChain(workspace, creation);
  else await enqueueOperations(workspace, [buildDeleteOperation(workspace, resource, record, query)]);
}

function findRefusedCreation(workspace, id) {
  const creation = workspace.queue.listOperations().find(({ kind, recordId }) => kind === 'create' && recordId === id);
  return creation?.isFailed ? creation : undefined;
}
