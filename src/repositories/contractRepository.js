import { assertCanDeleteContract, assertCanSaveContract, compareByPrecedence } from '@waydesk/domain';
import { defineCommand } from './defineCommand';
import { getCurrentMember } from './memberRepository';
import { createRecord, deleteRecord, updateRecord } from './recordCommands';
import { getChangedFields } from './recordOperations';
import { listCustomerRecords, requireRecord } from './recordQueries';

/** @import { Contract, Values } from '@services/api/recordTypes' */
/** @typedef {Omit<Values<'ContractCreate'>, 'customerId'>} ContractValues */

/**
 * Lists a customer's contracts, the latest start first.
 * @returns {Promise<Contract[]>}
 */
export async function listContracts(workspace, customerId) {
  const contracts = await listCustomerRecords(workspace, 'contracts', customerId);
  return contracts.sort(compareByPrecedence);
}

/**
 * @param {ContractValues} values
 * @returns {Promise<string>} the new contract's id
 */
export const createContract = defineCommand(async (workspace, customerId, values) => {
  assertCanSaveContract({ member: await getCurrentMember(workspace), contract: values });
  await requireRecord(workspace, 'customers', customerId);
  return createRecord(workspace, 'contracts', { customerId, ...values });
});

/**
 * @param {Contract} contract the contract as the user saw it
 * @param {Partial<ContractValues>} values
 */
export const updateContract = defineCommand(async (workspace, contract, values) => {
  const currentContract = await requireRecord(workspace, 'contracts', contract.id);
  const changes = getChangedFields('contracts', contract, values);
  assertCanSaveContract({ member: await getCurrentMember(workspace), contract: { ...currentContract, ...changes } });
  await updateRecord(workspace, 'contracts', contract, changes);
});

/** @param {Contract} contract */
export const deleteContract = defineCommand(async (workspace, contract) => {
  assertCanDeleteContract({ member: await getCurrentMember(workspace) });
  await deleteRecord(workspace, 'contracts', contract);
});
