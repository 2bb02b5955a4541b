import { createRecord } from './recordOperations';

export async function listCustomers(workspace) {
  const customers = await workspace.records.listRecords('customers');
  const collator = new Intl.Collator(undefined, { sensitivity: 'base', numeric: true });
  return [...customers].sort((first, second) => collator.compare(first.name, second.name));
}

/** @returns {Promise<string>} the new customer's id */
export function createCustomer(workspace, { name, address = '', phone = null, notes = '' }) {
  return createRecord(workspace, 'customers', { name, address, phone, notes });
}
