import { buildCustomerSearchRows } from '@calculations/customerSearch';
import { excludeRefused } from '@calculations/refusedRecords';
import { assertCanDeleteCustomer, getLaterInstant, isTicketOpen, listChildResources } from '@waydesk/domain';
import { defineCommand } from './defineCommand';
import { getCurrentMember } from './memberRepository';
import { createRecord, deleteRecord, updateRecord } from './recordCommands';
import { assertResourcesAreDownloaded, listCustomerRecords, requireRecord } from './recordQueries';

/** @import { Customer, Values } from '@services/api/recordTypes' */
/** @typedef {Values<'CustomerCreate'>} CustomerValues */

// `listRecords` returns the same array until a customer changes, so a ticket change repeats neither the sort
// nor the search keys.
const sortedCustomersByList = new WeakMap();
const searchRowsByList = new WeakMap();

/** @returns {Promise<Customer[]>} */
export async function listCustomers(workspace) {
  const customers = await workspace.records.listRecords('customers');
  if (!sortedCustomersByList.has(customers)) {
    const collator = new Intl.Collator(undefined, { sensitivity: 'base', numeric: true });
    const sortedCustomers = [...customers].sort((first, second) => collator.compare(first.name, second.name));
    sortedCustomersByList.set(customers, sortedCustomers);
  }
  return sortedCustomersByList.get(customers);
}

/** @returns {Promise<import('@calculations/customerSearch').CustomerSearchRow[]>} by name */
export async function listCustomerSearchRows(workspace) {
  const [customers, contacts, sites] = await Promise.all([
    listCustomers(workspace),
    workspace.records.listRecords('contacts'),
    workspace.records.listRecords('sites'),
  ]);
  const cached = searchRowsByList.get(customers);
  if (cached?.contacts !== contacts || cached.sites !== sites) {
    searchRowsByList.set(customers, { contacts, sites, rows: buildCustomerSearchRows(customers, contacts, sites) });
  }
  return searchRowsByList.get(customers).rows;
}

/** Adds `openTicketCount` to the rows of `listCustomerSearchRows`. */
export async function listCustomerRows(workspace) {
  const [rows, tickets] = await Promise.all([
    listCustomerSearchRows(workspace),
    workspace.records.listRecords('tickets'),
  ]);
  const openTicketCounts = new Map();
  for (const { customerId } of excludeRefused(tickets).filter(isTicketOpen)) {
    openTicketCounts.set(customerId, (openTicketCounts.get(customerId) ?? 0) + 1);
  }
  return rows.map((row) => ({ ...row, openTicketCount: openTicketCounts.get(row.id) ?? 0 }));
}

/**
 * @param {CustomerValues} values
 * @returns {Promise<string>} the new customer's id
 */
export const createCustomer = defineCommand((workspace, { name, address = '', phone = null, notes = '' }) => {
  return createRecord(workspace, 'customers', { name, address, phone, notes });
});

/**
 * @param {Customer} customer the customer as the user saw it
 * @param {Partial<CustomerValues>} values
 */
export const updateCustomer = defineCommand(async (workspace, customer, values) => {
  await requireRecord(workspace, 'customers', customer.id);
  await updateRecord(workspace, 'customers', customer, values);
});

/**
 * Rejects with `customer_in_use` or `manager_required`, or with `download_incomplete` while the counts cannot be known.
 * @param {Customer} customer
 */
export async function assertCustomerIsDeletable(workspace, customer) {
  assertResourcesAreDownloaded(workspace, ['tickets', 'visits', 'contracts']);
  const [member, tickets, visits, contracts, plans] = await Promise.all([
    getCurrentMember(workspace),
    listCustomerRecords(workspace, 'tickets', customer.id),
    listCustomerRecords(workspace, 'visits', customer.id),
    listCustomerRecords(workspace, 'contracts', customer.id),
    listCustomerRecords(workspace, 'maintenance-plans', customer.id),
  ]);
  assertCanDeleteCustomer({
    member,
    customer,
    ticketCount: tickets.length,
    visitCount: visits.length,
    contractCount: excludeRefused(contracts).length,
    planCount: excludeRefused(plans).length,
  });
}

/** The server deletes the customer's contacts, sites, contracts and plans with it. */
export const deleteCustomer = defineCommand(async (workspace, customerId) => {
  const customer = await requireRecord(workspace, 'customers', customerId);
  await assertCustomerIsDeletable(workspace, customer);
  await deleteRecord(workspace, 'customers', customer, await getCustomerDeletionBase(workspace, customer));
});

/**
 * @param {Customer} customer
 * @returns {Promise<{ baseChangedAt?: string }>} the latest change that the phone has of the customer and its children
 */
export async function getCustomerDeletionBase(workspace, customer) {
  const children = await Promise.all(
    listChildResources('customerId').map((resource) => listCustomerRecords(workspace, resource, customer.id)),
  );
  const changeTimes = [customer, ...children.flat()].map(({ changedAt }) => changedAt).filter(Boolean);
  return changeTimes.length > 0 ? { baseChangedAt: changeTimes.reduce(getLaterInstant) } : {};
}
