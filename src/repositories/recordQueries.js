import { isCachedByParent } from '@services/storage/partitioning';
import { getParentId, RuleError } from '@waydesk/domain';

/** Resolves to null when `id` is not set or the record is absent. */
export async function findRecord(workspace, resource, id) {
  return id ? workspace.records.getRecord(resource, id) : null;
}

/** Resolves to the current version of `copy`, which can be of a child resource, or to null. */
export async function findCurrentRecord(workspace, resource, copy) {
  if (!isCachedByParent(resource)) return workspace.records.getRecord(resource, copy.id);
  const siblings = await workspace.records.listChildRecords(resource, [getParentId(resource, copy)]);
  return siblings.find(({ id }) => id === copy.id) ?? null;
}

/** Rejects with `record_not_found` for a record that has been deleted since the screen showed it. */
export async function requireRecord(workspace, resource, id) {
  const record = await workspace.records.getRecord(resource, id);
  if (!record) throw new RuleError('record_not_found', `${resource} has no record with id ${id}`, { resource });
  return record;
}

/** Lists the contacts, contracts, tickets or visits of one customer, in no particular order. */
export function listCustomerRecords(workspace, resource, customerId) {
  return workspace.records.listRecordsBy(resource, 'customerId', [customerId]);
}

/** Throws `download_incomplete` unless every one of `resources` has been downloaded to the end. */
export function assertResourcesAreDownloaded(workspace, resources) {
  const incompleteResources = resources.filter((resource) => !workspace.records.isComplete(resource));
  if (incompleteResources.length > 0) {
    throw new RuleError('download_incomplete', `resources not downloaded: ${incompleteResources.join(', ')}`);
  }
}
