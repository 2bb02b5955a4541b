import { assertCanDeleteContract, assertCanSaveContract } from '@waydesk/domain';
import { deleteRecord } from '../sync/deletions.js';
import { mergePatch, savePatch } from '../sync/patches.js';
import { insertRecord } from '../sync/records.js';
import { ensureCustomerExists } from '../sync/restoration.js';
import { CONTRACTS } from './sql.js';

export async function createContract(write, body) {
  assertCanSaveContract({ member: write.member, contract: body });
  await ensureCustomerExists(write, body.customerId);
  return insertRecord(write, CONTRACTS, body);
}

export async function updateContract(write, id, body) {
  const patch = await mergePatch(write, CONTRACTS, id, body);
  assertCanSaveContract({ member: write.member, contract: { ...patch.record, ...patch.changes } });
  return savePatch(write, patch);
}

export function deleteContract(write, id, query) {
  return deleteRecord(write, CONTRACTS, id, query, {
    beforeDelete: () => assertCanDeleteContract({ member: write.member }),
  });
}
