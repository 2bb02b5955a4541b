import { assertCanDeleteCustomer } from '@waydesk/domain';
import { deleteRecord } from '../sync/deletions.js';
import { mergePatch, savePatch } from '../sync/patches.js';
import { insertRecord } from '../sync/records.js';
import { countCustomerReferences, CUSTOMERS, listCustomerChildren } from './sql.js';

export function createCustomer(write, body) {
  return insertRecord(write, CUSTOMERS, body);
}

export async function updateCustomer(write, id, body) {
  return savePatch(write, await mergePatch(write, CUSTOMERS, id, body));
}

export function deleteCustomer(write, id, query) {
  return deleteRecord(write, CUSTOMERS, id, query, {
    async beforeDelete(customer) {
      assertCanDeleteCustomer({ member: write.member, customer, ...(await countCustomerReferences(write, id)) });
    },
    listChildren: () => listCustomerChildren(write, id, null),
  });
}
