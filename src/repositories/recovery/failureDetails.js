import { getChangeSubject, readReferencedRecords } from '../changeSubjectRepository';
import { listWithDependents } from '../operationQueueing';
import { findCurrentRecord, findRecord } from '../recordQueries';
import { listBlockedFields, listCorrectableFields } from './correction';
import { planRecovery } from './recoveryRepository';
import { findCompletionEntry, findOwnTimes, getOwnEntryValues } from './visitTimes';

/**
 * Everything that the card of a refused operation shows.
 * @typedef {import('./recoveryRepository').RecoveryPlan & FailureContext} FailureDetails
 *
 * @typedef {object} FailureContext
 * @property {Map<string, import('../changeSubjectRepository').ChangeSubject>} subjects by operation id, dependents too
 * @property {object|null} record the current version of the record that the operation changes
 * @property {Map<string, object>} referencedRecords the members, customers and tickets that the card names, by id
 * @property {object|null} activeCustomer the customer of the visit that is in the way
 * @property {string[]} blockedFields
 * @property {string[]} correctableFields
 * @property {{ own: VisitTimes, recorded: VisitTimes }|null} times what "Use my time" would replace with what
 *
 * @typedef {{ travelStartedAt: ?string, arrivedAt: ?string, completedAt: ?string, minutes: ?number }} VisitTimes
 */

/** @returns {Promise<FailureDetails|null>} null once the operation has left the queue */
export async function readFailureDetails(workspace, operationId) {
  const operation = workspace.queue.findOperation(operationId);
  if (!operation?.isFailed) return null;
  const chain = listWithDependents(workspace, [operation]);
  const plan = await planRecovery(workspace, operation);
  const { obstacle, actions } = plan;
  const record =
    operation.kind === 'create' ? null : await findCurrentRecord(workspace, operation.resource, operation.baseRecord);
  const subjects = await Promise.all(chain.map(async (link) => [link.id, await getChangeSubject(workspace, link)]));
  const activeVisit = await findRecord(workspace, 'visits', obstacle?.details.activeVisitId);

  return {
    ...plan,
    subjects: new Map(subjects),
    record,
    referencedRecords: await readReferencedRecords(workspace, [operation.payload, record, obstacle?.details]),
    activeCustomer: await findRecord(workspace, 'customers', activeVisit?.customerId),
    blockedFields: obstacle ? listBlockedFields(operation, obstacle) : [],
    correctableFields: obstacle ? listCorrectableFields(operation, obstacle) : [],
    times: actions.includes('sendOwnTimes') ? await compareTimes(workspace, record, chain) : null,
  };
}

async function compareTimes(workspace, visit, chain) {
  const ownTimes = await findOwnTimes(workspace, chain);
  const { travelStartedAt, arrivedAt, completedAt } = visit;
  const entry = await findCompletionEntry(workspace, visit);
  return {
    own: {
      ...ownTimes,
      minutes: ownTimes.completedAt && getOwnEntryValues(chain, ownTimes, entry).minutes,
    },
    recorded: { travelStartedAt, arrivedAt, completedAt, minutes: completedAt && (entry?.minutes ?? 0) },
  };
}
