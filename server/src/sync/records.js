import { clampUpdatedAt, mergeFields, RuleError } from '@waydesk/domain';

// The functions here take the `write` of `runDeskWrite` and a table from `defineRecordTable`.

/** @returns {Promise<{ record: object, deletedAt: ?Date, fieldUpdatedAt: ?object } | undefined>} tombstones too */
export async function findRow(write, table, id) {
  const { rows } = await write.client.query(table.selectRow([id, write.deskId]));
  return rows[0];
}

/** Gets the row that a request's path names. */
export async function getRow(write, table, id) {
  const row = await findRow(write, table, id);
  if (!row || row.deletedAt) throw createNotFoundError(table, id);
  return row;
}

/** @returns {Promise<?object>} the record, or null if it is deleted already */
export async function findRecordToDelete(write, table, id) {
  const row = await findRow(write, table, id);
  if (!row) throw createNotFoundError(table, id);
  return row.deletedAt ? null : row.record;
}

/** Gets the record that the body's `field` refers to, or null if `id` is null. */
export async function getReferencedRecord(write, table, field, id) {
  if (!id) return null;
  const row = await findRow(write, table, id);
  if (!row || row.deletedAt) throw createReferenceError(field, id);
  return row.record;
}

export function createReferenceError(field, id) {
  return new RuleError('reference_not_found', `${field} (${id}) does not exist in this desk`, { field });
}

/** Fields that `values` omits are null, except `createdAt`, which defaults to `updatedAt`. */
export async function insertRecord(write, table, values) {
  const updatedAt = clampUpdatedAt(values.updatedAt, write.nowMs);
  const parameters = buildParameters(write, table, { createdAt: updatedAt, ...values, updatedAt });
  const { rows } = await write.client.query(table.insertRow(parameters));
  if (rows.length === 0) {
    throw new RuleError('duplicate_id', `id ${values.id} already exists in ${table.resource}`, { field: 'id' });
  }
  return write.trackRecord(table, rows[0].record);
}

/**
 * Stores `changes` on top of `record`.
 * @param {{ changes?: object, updatedAt?: string, fieldUpdatedAt?: object }} edit `updatedAt` never lowers the record's
 */
export async function updateRecord(write, table, record, { changes, updatedAt = record.updatedAt, fieldUpdatedAt }) {
  const latestUpdatedAt = getLaterInstant(record.updatedAt, clampUpdatedAt(updatedAt, write.nowMs));
  const parameters = buildParameters(write, table, { ...record, ...changes, updatedAt: latestUpdatedAt });
  if (table.isMergeable) parameters.push(fieldUpdatedAt ?? {});
  const { rows } = await write.client.query(table.updateRow(parameters));
  return write.trackRecord(table, rows[0].record);
}

/**
 * The first half of a PATCH: drops the fields that lost to a later edit. Check the rules on the resulting `changes`,
 * then pass the result to `savePatch`.
 */
export async function mergePatch(write, table, id, { updatedAt: sentUpdatedAt, ...sentChanges }) {
  const row = await getRow(write, table, id);
  const updatedAt = clampUpdatedAt(sentUpdatedAt, write.nowMs);
  const { acceptedChanges, ...merge } = mergeFields({
    ...row,
    resource: table.resource,
    changes: sentChanges,
    updatedAt,
  });
  return { ...merge, table, record: row.record, changes: acceptedChanges, updatedAt };
}

export async function savePatch(write, { table, record, supersededFields, ...edit }) {
  const hasChanges = Object.keys(edit.changes).length > 0;
  const savedRecord = hasChanges ? await updateRecord(write, table, record, edit) : record;
  return { ...savedRecord, supersededFields };
}

export async function deleteRecord(write, table, id, deletedAt = write.issueChangedAt()) {
  await write.client.query(table.setDeletedAt([id, write.deskId, deletedAt, write.issueChangedAt()]));
}

export async function restoreRecord(write, table, id) {
  const { rows } = await write.client.query(table.setDeletedAt([id, write.deskId, null, write.issueChangedAt()]));
  return write.trackRecord(table, rows[0].record);
}

export function getLaterInstant(instant, otherInstant) {
  return otherInstant > instant ? otherInstant : instant;
}

function buildParameters(write, table, values) {
  const record = { ...values, deskId: write.deskId, changedAt: write.issueChangedAt() };
  return table.writableColumns.map(({ field, serialize }) => {
    const value = record[field] ?? null;
    return serialize && value !== null ? serialize(value) : value;
  });
}

function createNotFoundError({ resource }, id) {
  return new RuleError('record_not_found', `id ${id} does not exist in ${resource}`, { resource });
}
