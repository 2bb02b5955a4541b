import { assertCanDeleteContract, assertCanSaveContract } from '@waydesk/domain';
import { CUSTOMERS } from '../customers/sql.js';
import {
  deleteRecord,
  findRecordToDelete,
  getReferencedRecord,
  insertRecord,
  mergePatch,
  savePatch,
} from '../sync/records.js';
import { CONTRACTS } from './sql.js';

export async function createContract(write, body) {
  assertCanSaveContract({ member: write.member, contract: body });
  await getReferencedRecord(write, CUSTOMERS, 'customerId', body.customerId);
  return insertRecord(write, CONTRACTS, body);
}

export async function updateContract(write, id, body) {
  const patch = await mergePatch(write, CONTRACTS, id, body);
  assertCanSaveContract({ member: write.member, contract: { ...patch.record, ...patch.changes } });
  return savePatch(write, patch);
}

export async function deleteContract(write, id) {
  assertCanDeleteContract({ member: write.member });
  const contract = await findRecordToDelete(write, CONTRACTS, id);
  if (!contract) return;
  await deleteRecord(write, CONTRACTS, id);
}
