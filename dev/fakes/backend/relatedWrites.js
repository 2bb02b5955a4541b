import { ENTRY_RESOURCES } from '@repositories/entryRepository';

// The changes to other records that only the server makes. `saveRelatedRecord` also reports a record in the response.

const CUSTOMER_CHILD_RESOURCES = ['contacts', 'contracts'];

export function deleteCustomerChildren(tables, customerId) {
  const deletedChildren = CUSTOMER_CHILD_RESOURCES.flatMap((resource) =>
    tables
      .listRecords(resource)
      .filter((record) => record.customerId === customerId)
      .map((record) => ({ resource, record })),
  );
  deletedChildren.forEach(({ resource, record }) => tables.deleteRecord(resource, record));
  tables.findRow('customers', customerId).deletedChildren = deletedChildren;
}

export function restoreCustomer(tables, customerId, saveRelatedRecord) {
  const row = tables.findRow('customers', customerId);
  if (!row?.isDeleted) return;
  saveRelatedRecord('customers', row.record);
  row.deletedChildren.forEach(({ resource, record }) => saveRelatedRecord(resource, record));
}

export function moveEntriesToTicket(tables, { id, ticketId }, saveRelatedRecord) {
  for (const resource of ENTRY_RESOURCES) {
    const entries = tables.listRecords(resource).filter((entry) => entry.visitId === id && entry.ticketId !== ticketId);
    entries.forEach((entry) => saveRelatedRecord(resource, { ...entry, ticketId }));
  }
}
