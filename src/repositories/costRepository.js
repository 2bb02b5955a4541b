/** @typedef {{ description: string, quantity: string, unitPrice: string }} CostValues the numbers are decimal strings */

import Big from 'big.js';
import { resolveEntryParent } from './entryRepository';
import { createRecord, deleteRecord, updateRecord } from './recordOperations';

/**
 * @param {import('./entryRepository').EntryParent} parent
 * @param {CostValues} values
 */
export async function createCost(workspace, parent, values) {
  return createRecord(workspace, 'costs', { ...(await resolveEntryParent(workspace, parent)), ...values });
}

/** @param {CostValues} values */
export async function updateCost(workspace, cost, values) {
  await resolveEntryParent(workspace, cost);
  // "12.5" and "12.50" are one value. Sent as a change, it would overwrite another member's correction.
  const hasSameAmounts = new Big(values.quantity).eq(cost.quantity) && new Big(values.unitPrice).eq(cost.unitPrice);
  await updateRecord(workspace, 'costs', cost, hasSameAmounts ? { description: values.description } : values);
}

export async function deleteCost(workspace, cost) {
  await resolveEntryParent(workspace, cost);
  await deleteRecord(workspace, 'costs', cost);
}
