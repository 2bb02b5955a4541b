import { getOperationVisitId } from '@sync/operation';
import { groupDependents } from '@sync/operationDependencies';
import { deleteOutboxFiles } from '@sync/outboxCleanup';
import { assertValidFields } from '@waydesk/domain';
import { createId } from './recordOperations';
import { findRecord } from './recordQueries';

/** Stores a user's new operations, all or none. It rejects values that the server would refuse. */
export async function enqueueOperations(workspace, operations) {
  operations.forEach(({ resource, payload }) => assertValidFields(resource, payload));
  await workspace.queue.enqueueOperations(await addParentRecords(workspace, operations));
}

/** Swaps `oldOperations` for `newOperations` in one atomic step, and deletes the files that nothing needs any more. */
export async function requeueOperations(workspace, oldOperations, newOperations) {
  const renewedOperations = newOperations.map((operation) => ({ ...operation, id: createId() }));
  await workspace.queue.replaceOperations(
    oldOperations.map(({ id }) => id),
    await addParentRecords(workspace, renewedOperations),
  );
  const oldFiles = oldOperations.flatMap(({ files }) => files);
  await deleteOutboxFiles(workspace.services, workspace.queue, oldFiles);
}

/** @returns {object[]} `roots` and everything that depends on them, each once and in queue order */
export function listWithDependents(workspace, roots) {
  const operations = workspace.queue.listOperations();
  const dependents = [...groupDependents(operations, roots).values()].flat();
  const ids = new Set([...roots, ...dependents].map(({ id }) => id));
  return operations.filter(({ id }) => ids.has(id));
}

/** @returns {{ customers?: object, tickets?: object, visits?: object }} the operation's copies of what it involves */
export function getRecordCopies({ kind, resource, payload, baseRecord, parentRecords }) {
  if (kind !== 'create') return { ...parentRecords, [resource]: baseRecord };
  const baseResource = resource === 'signatures' ? 'tickets' : 'visits';
  return { ...parentRecords, ...(baseRecord && { [baseResource]: baseRecord }), [resource]: payload };
}

function addParentRecords(workspace, operations) {
  return Promise.all(
    operations.map(async (operation) => ({ ...operation, parentRecords: await readParents(workspace, operation) })),
  );
}

/** A copy from before a requeue stays while its record is missing. */
async function readParents(workspace, operation) {
  const { resource, references, parentRecords = {} } = operation;
  async function readParent(parentResource, id) {
    const copy = parentRecords[parentResource];
    return (await findRecord(workspace, parentResource, id)) ?? (id && copy?.id === id ? copy : null);
  }

  const visit = await readParent('visits', getOperationVisitId(operation));
  const ticket = await readParent('tickets', references.ticketId);
  const customer = await readParent('customers', references.customerId ?? (visit ?? ticket)?.customerId);
  const parents = Object.entries({ visits: visit, tickets: ticket, customers: customer });
  return Object.fromEntries(parents.filter(([parentResource, record]) => record && parentResource !== resource));
}
