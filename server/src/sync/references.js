import { CUSTOMERS } from '../customers/sql.js';
import { MEMBERS } from '../members/sql.js';
import { TICKETS } from '../tickets/sql.js';
import { VISITS } from '../visits/sql.js';

const TABLES_BY_REFERENCE_FIELD = {
  customerId: CUSTOMERS,
  ticketId: TICKETS,
  visitId: VISITS,
  assigneeId: MEMBERS,
  technicianId: MEMBERS,
};

/** @returns {{ table: object, id: string }[]} the rows that the rules for creating `body` will read */
export function listReferencedRows(body) {
  return Object.entries(TABLES_BY_REFERENCE_FIELD)
    .filter(([field]) => body[field])
    .map(([field, table]) => ({ table, id: body[field] }));
}
