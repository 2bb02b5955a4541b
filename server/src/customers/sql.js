import { CONTACTS } from '../contacts/sql.js';
import { CONTRACTS } from '../contracts/sql.js';
import { prepareStatement } from '../database/statement.js';
import { MAINTENANCE_PLANS } from '../maintenance-plans/sql.js';
import { SITES } from '../sites/sql.js';
import { INSTANT, TEXT } from '../sync/fieldTypes.js';
import { defineRecordTable } from '../sync/recordTable.js';

export const CUSTOMERS = defineRecordTable({
  resource: 'customers',
  fields: {
    name: TEXT,
    address: TEXT,
    phone: TEXT,
    notes: TEXT,
    createdAt: INSTANT,
  },
});

const selectReferenceCounts = prepareStatement(`
  SELECT
    (SELECT count(*) FROM tickets WHERE customer_id = $1 AND desk_id = $2)::integer AS "ticketCount",
    (SELECT count(*) FROM visits WHERE customer_id = $1 AND desk_id = $2 AND deleted_at IS NULL)::integer AS "visitCount",
    (SELECT count(*) FROM contracts WHERE customer_id = $1 AND desk_id = $2 AND deleted_at IS NULL)::integer AS "contractCount",
    (SELECT count(*) FROM maintenance_plans WHERE customer_id = $1 AND desk_id = $2 AND deleted_at IS NULL)::integer AS "planCount"`);

export async function countCustomerReferences(write, customerId) {
  const { rows } = await write.client.query(selectReferenceCounts([customerId, write.deskId]));
  return rows[0];
}

/**
 * Lists a customer's contacts, contracts, sites and plans that have this `deletedAt`; null selects the live ones.
 * @returns {Promise<{ table: object, row: import('../sync/records.js').Row }[]>}
 */
export async function listCustomerChildren(write, customerId, deletedAt) {
  const children = [];
  for (const table of [CONTACTS, CONTRACTS, SITES, MAINTENANCE_PLANS]) {
    const { rows } = await write.client.query(
      `SELECT ${table.rowSql} FROM ${table.name}
       WHERE customer_id = $1 AND desk_id = $2 AND deleted_at IS NOT DISTINCT FROM $3`,
      [customerId, write.deskId, deletedAt],
    );
    children.push(...rows.map((row) => ({ table, row })));
  }
  return children;
}
