/**
 * @typedef {object} ContractValues
 * @property {'time'|'managed'} type
 * @property {string} startDate YYYY-MM-DD
 * @property {string|null} endDate YYYY-MM-DD, included in the term
 * @property {number|null} includedHours
 * @property {string} hourlyRate a decimal string
 */

import { compareByPrecedence } from '@waydesk/domain';
import { assertCanDeleteContract, assertCanSaveContract } from '@waydesk/domain';
import { getCurrentMember } from './memberRepository';
import { createRecord, deleteRecord, updateRecord } from './recordCommands';
import { getChangedFields } from './recordOperations';
import { listCustomerRecords, requireRecord } from './recordQueries';

/** Lists a customer's contracts, the latest start first. */
export async function listContracts(workspace, customerId) {
  const contracts = await listCustomerRecords(workspace, 'contracts', customerId);
  return contracts.sort(compareByPrecedence);
}

/**
 * @param {ContractValues} values
 * @returns {Promise<string>} the new contract's id
 */
export async function createContract(workspace, customerId, values) {
  assertCanSaveContract({ member: await getCurrentMember(workspace), contract: values });
  await requireRecord(workspace, 'customers', customerId);
  return createRecord(workspace, 'contracts', { customerId, ...values });
}

/**
 * @param {object} contract the contract as the user saw it
 * @param {Partial<ContractValues>} values
 */
export async function updateContract(workspace, contract, values) {
  const currentContract = await requireRecord(workspace, 'contracts', contract.id);
  const changes = getChangedFields('contracts', contract, values);
  assertCanSaveContract({ member: await getCurrentMember(workspace), contract: { ...currentContract, ...changes } });
  await updateRecord(workspace, 'contracts', contract, changes);
}

export async function deleteContract(workspace, contract) {
  assertCanDeleteContract({ member: await getCurrentMember(workspace) });
  await deleteRecord(workspace, 'contracts', contract);
}
