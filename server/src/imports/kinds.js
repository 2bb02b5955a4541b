import { CUSTOMER_FIELD_GROUPS, recognizeCustomerColumns } from './customers/columns.js';
import { createCustomerEntryReader } from './customers/entries.js';
import { createCustomerPlanner } from './customers/planner.js';
import { PRICE_FIELD_GROUPS, recognizePriceColumns } from './prices/columns.js';
import { createPriceEntryReader } from './prices/entries.js';
import { createPricePlanner } from './prices/planner.js';

/**
 * @typedef {object} ImportKind
 * @property {string} name
 * @property {string} resource of the record that a row is about
 * @property {Record<string, string[]>} fieldGroups the fields that a column can have
 * @property {string[][]} requiredFields some column must have a field of each list
 * @property {(headers: string[]) => (string|null)[]} recognizeColumns
 * @property {(table: object, fields: (string|null)[]) => (row: object) => object} createEntryReader an entry has the
 *   row's values, `errors` and `warnings`
 * @property {(entry: object) => object} getMainValues what a report shows of an entry
 * @property {(deskId: string) => Planner} createPlanner
 *
 * @typedef {object} Planner
 * @property {object[]} indexes from `createRecordIndex`
 * @property {(entry: object, addRecord: Function) => { recordId: string, keptFields: string[] }} planEntry calls
 *   `addRecord(index, record)` for each record that the desk lacks. `keptFields` differ from the desk's values.
 */

/** @type {Record<string, ImportKind>} */
export const IMPORT_KINDS = {
  customers: {
    name: 'customers',
    resource: 'customers',
    fieldGroups: CUSTOMER_FIELD_GROUPS,
    requiredFields: [['name', 'company', 'contactName', 'firstName', 'lastName']],
    recognizeColumns: recognizeCustomerColumns,
    createEntryReader: createCustomerEntryReader,
    getMainValues: ({ name, locations, phone, contacts }) => ({
      name,
      addresses: locations.map(({ address }) => address),
      phone,
      contacts: contacts.map((contact) => [contact.name, contact.email ?? contact.phone].filter(Boolean).join(' · ')),
    }),
    createPlanner: createCustomerPlanner,
  },
  prices: {
    name: 'prices',
    resource: 'price-items',
    fieldGroups: PRICE_FIELD_GROUPS,
    requiredFields: [['description'], ['unitPrice']],
    recognizeColumns: recognizePriceColumns,
    createEntryReader: createPriceEntryReader,
    getMainValues: ({ description, unitPrice = null }) => ({ description, unitPrice }),
    createPlanner: createPricePlanner,
  },
};

/** @returns {string|undefined} a required field that no column has */
export function findMissingField(kind, fields) {
  return kind.requiredFields.find((choices) => !choices.some((field) => fields.includes(field)))?.[0];
}
