/** @typedef {{ description: string, quantity: string, unitPrice: string }} CostValues the numbers are decimal strings */

import { resolveEntryParent } from './entryRepository';
import { createRecord, deleteRecord, updateRecord } from './recordCommands';

/**
 * @param {import('./entryRepository').EntryParent} parent
 * @param {CostValues} values
 */
export async function createCost(workspace, parent, values) {
  return createRecord(workspace, 'costs', { ...(await resolveEntryParent(workspace, parent)), ...values });
}

/** @param {Partial<CostValues>} values */
export async function updateCost(workspace, cost, values) {
  await resolveEntryParent(workspace, cost);
  await updateRecord(workspace, 'costs', cost, values);
}

export async function deleteCost(workspace, cost) {
  await resolveEntryParent(workspace, cost);
  await deleteRecord(workspace, 'costs', cost);
}
