import { isCachedByParent } from '@services/storage/partitioning';
import { getParentId, isPerUserResource, RESOURCES, RuleError } from '@waydesk/domain';

/** One desk's rows. A row is `{ record, fieldEdits, isDeleted }`; a deleted row stays as a tombstone. */
export function createDeskTables({ deskId, clock }) {
  const tables = new Map(RESOURCES.map((resource) => [resource, new Map()]));
  let lastChangedAtMs = 0;

  function issueChangedAt() {
    lastChangedAtMs = Math.max(clock.now(), lastChangedAtMs + 1);
    return new Date(lastChangedAtMs).toISOString();
  }

  function findRow(resource, id) {
    return tables.get(resource).get(id);
  }

  function findRecord(resource, id) {
    const row = findRow(resource, id);
    return row && !row.isDeleted ? row.record : null;
  }

  function requireRecord(resource, id) {
    const record = findRecord(resource, id);
    const details = { resource, changedBy: findRow(resource, id)?.fieldEdits.deletion?.authorIds[0] };
    if (!record) throw new RuleError('record_not_found', `${resource} has no record with id ${id}`, details);
    return record;
  }

  /** @returns {object[]} in the order of their first save */
  function listRecords(resource) {
    return [...tables.get(resource).values()].filter((row) => !row.isDeleted).map((row) => row.record);
  }

  /** @param {object} [newEdits] the entries of the row's `fieldEdits` to replace */
  function saveRecord(resource, fields, newEdits = {}) {
    const record = { ...fields, deskId, changedAt: issueChangedAt() };
    const fieldEdits = { ...findRow(resource, record.id)?.fieldEdits };
    for (const [field, edit] of Object.entries(newEdits)) fieldEdits[field] = { ...edit, changedAt: record.changedAt };
    tables.get(resource).set(record.id, { record, fieldEdits, isDeleted: false });
    return record;
  }

  function deleteRecord(resource, record, deletion) {
    saveRecord(resource, record, deletion && { deletion });
    findRow(resource, record.id).isDeleted = true;
  }

  function listVisibleRows(resource, userId) {
    const rows = [...tables.get(resource).values()];
    return isPerUserResource(resource) ? rows.filter(({ record }) => record.userId === userId) : rows;
  }

  function listChanges(resource, { userId, updatedSince = '', limit }) {
    const rows = listVisibleRows(resource, userId)
      .filter(({ record }) => record.changedAt > updatedSince)
      .sort((first, second) => (first.record.changedAt < second.record.changedAt ? -1 : 1));
    const pageRows = rows.slice(0, limit);
    const deletedRecords = pageRows.filter((row) => row.isDeleted).map((row) => row.record);
    return {
      items: pageRows.filter((row) => !row.isDeleted).map((row) => row.record),
      deletedIds: deletedRecords.map(({ id }) => id),
      deletedParentIds: isCachedByParent(resource)
        ? [...new Set(deletedRecords.map((record) => getParentId(resource, record)))]
        : [],
      nextUpdatedSince: pageRows.at(-1)?.record.changedAt ?? (updatedSince || null),
      hasMore: rows.length > limit,
    };
  }

  function getCursors(userId) {
    function getCursor(resource) {
      const changeTimes = listVisibleRows(resource, userId).map(({ record }) => record.changedAt);
      return changeTimes.sort().at(-1) ?? null;
    }
    return Object.fromEntries(RESOURCES.map((resource) => [resource, getCursor(resource)]));
  }

  return { findRow, findRecord, requireRecord, listRecords, saveRecord, deleteRecord, listChanges, getCursors };
}
