import { clampUpdatedAt, getInitialValues, getLaterInstant, RuleError } from '@waydesk/domain';

// The functions here take the `write` of `runDeskWrite` and a table from `defineRecordTable`.

/** @typedef {{ record: object, deletedAt: ?Date, fieldEdits: ?object }} Row */

/** @returns {Promise<Row | undefined>} tombstones too */
export async function findRow(write, table, id) {
  // The dashboard also reads outside a write, with only `client` and `deskId`.
  return write.prefetchedRows?.get(buildRowKey(table, id)) ?? selectRow(write.client, write.deskId, table, id);
}

/**
 * Starts its queries synchronously, so they share a round trip with those that the caller has just started.
 * @param {{ table: object, id: string }[]} targets
 * @returns {Promise<Map<string, Row | undefined>>} the `prefetchedRows` of a write
 */
export async function prefetchRows(client, deskId, targets) {
  const rows = await Promise.all(targets.map(({ table, id }) => selectRow(client, deskId, table, id)));
  return new Map(targets.map(({ table, id }, index) => [buildRowKey(table, id), rows[index]]));
}

async function selectRow(client, deskId, table, id) {
  const { rows } = await client.query(table.selectRow([id, deskId]));
  return rows[0];
}

function buildRowKey(table, id) {
  return `${table.resource}/${id}`;
}

/** Gets the row that a request's path names. */
export async function getRow(write, table, id) {
  const row = await findRow(write, table, id);
  if (!row || row.deletedAt) throw createNotFoundError(table, id, row);
  return row;
}

/** Gets the record that the body's `field` refers to, or null if `id` is null. */
export async function getReferencedRecord(write, table, field, id) {
  if (!id) return null;
  const row = await findRow(write, table, id);
  if (!row || row.deletedAt) throw createReferenceError(field, id, row);
  return row.record;
}

export function createNotFoundError({ resource }, id, deletedRow) {
  const details = { resource, ...describeAuthor(deletedRow?.fieldEdits?.deletion) };
  return new RuleError('record_not_found', `id ${id} does not exist in ${resource}`, details);
}

export function createReferenceError(field, id, deletedRow) {
  const details = { field, ...describeAuthor(deletedRow?.fieldEdits.deletion) };
  return new RuleError('reference_not_found', `${field} (${id}) does not exist in this desk`, details);
}

export function createDuplicateError({ resource }, id) {
  return new RuleError('duplicate_id', `id ${id} already exists in ${resource}`, { field: 'id' });
}

/** @returns {{ changedBy?: string }} the problem detail that names who made `fieldEdit`, if that is known */
export function describeAuthor(fieldEdit) {
  const changedBy = fieldEdit?.authorIds[0] ?? fieldEdit?.parentAuthorId;
  return changedBy ? { changedBy } : {};
}

/** Fields that `values` omits get the resource's initial values, or else null. `createdAt` defaults to `updatedAt`. */
export async function insertRecord(write, table, values) {
  const updatedAt = clampUpdatedAt(values.updatedAt, write.nowMs);
  // An admin command writes as no member.
  const authorIds = write.member ? [write.member.userId] : [];
  const fieldEdits = table.isDeletable ? { creation: { updatedAt, authorIds } } : {};
  const createdAt = clampUpdatedAt(values.createdAt ?? updatedAt, write.nowMs);
  const initialValues = getInitialValues(table.resource, write.member?.userId);
  const parameters = buildParameters(write, table, { ...initialValues, ...values, createdAt, updatedAt }, fieldEdits);
  const { rows } = await write.client.query(table.insertRow(parameters));
  if (rows.length === 0) throw createDuplicateError(table, values.id);
  return write.trackRecord(table, rows[0].record);
}

/**
 * Stores `changes` on top of `record`.
 * @param {{ changes?: object, updatedAt?: string, fieldEdits?: object }} edit `updatedAt` never lowers the record's
 */
export async function updateRecord(write, table, record, { changes, updatedAt = record.updatedAt, fieldEdits = {} }) {
  const latestUpdatedAt = getLaterInstant(record.updatedAt, clampUpdatedAt(updatedAt, write.nowMs));
  const parameters = buildParameters(write, table, { ...record, ...changes, updatedAt: latestUpdatedAt }, fieldEdits);
  const { rows } = await write.client.query(table.updateRow(parameters));
  return write.trackRecord(table, rows[0].record);
}

/** Turns a row into a tombstone, or with `deletedAt` null back into a record, which it returns. */
export async function setDeletedAt(write, table, id, { deletedAt, fieldEdits = {} }) {
  const changedAt = write.issueChangedAt();
  const parameters = [
    id,
    write.deskId,
    deletedAt,
    changedAt,
    ...buildFieldEditParameters(table, fieldEdits, changedAt),
  ];
  const { rows } = await write.client.query(table.setDeletedAt(parameters));
  return rows[0].record;
}

function buildParameters(write, table, values, fieldEdits) {
  const issuedValues = { deskId: write.deskId, changedAt: write.issueChangedAt() };
  const columnValues = table.writableColumns.map(({ field, serialize }) => {
    const value = issuedValues[field] ?? values[field] ?? null;
    return serialize && value !== null ? serialize(value) : value;
  });
  return [...columnValues, ...buildFieldEditParameters(table, fieldEdits, issuedValues.changedAt)];
}

function buildFieldEditParameters(table, fieldEdits, changedAt) {
  if (!table.isMergeable) return [];
  return [Object.fromEntries(Object.entries(fieldEdits).map(([field, edit]) => [field, { ...edit, changedAt }]))];
}
