import { defineCommand } from './defineCommand';
import { resolveEntryParent } from './entryRepository';
import { createRecord, deleteRecord, updateRecord } from './recordCommands';

/** @import { Cost, Values } from '@services/api/recordTypes' */
/** @typedef {Required<Values<'CostPatch'>>} CostValues */

/**
 * @param {import('./entryRepository').EntryParent} parent
 * @param {CostValues} values
 */
export const createCost = defineCommand(async (workspace, parent, values) => {
  return createRecord(workspace, 'costs', { ...(await resolveEntryParent(workspace, parent)), ...values });
});

/**
 * @param {Cost} cost
 * @param {Partial<CostValues>} values
 */
export const updateCost = defineCommand(async (workspace, cost, values) => {
  await resolveEntryParent(workspace, cost);
  await updateRecord(workspace, 'costs', cost, values);
});

/** @param {Cost} cost */
export const deleteCost = defineCommand(async (workspace, cost) => {
  await resolveEntryParent(workspace, cost);
  await deleteRecord(workspace, 'costs', cost);
});
