import { createHash } from 'node:crypto';
import { readPage } from '../sync/pages.js';

const PAGE_RECORD_COUNT = 500;

/**
 * A desk's records of one resource in memory, with those that an import plans to add.
 * @param {object} table from `defineRecordTable`
 * @param {(record: object) => string[]} listKeys the keys under which `listRecords` finds a record
 */
export function createRecordIndex(deskId, table, listKeys) {
  const recordsById = new Map();
  const recordsByKey = new Map();
  const deletedIds = new Set();
  let cursor = null;

  function addRecord(record) {
    removeRecord(record.id);
    deletedIds.delete(record.id);
    recordsById.set(record.id, record);
    for (const key of listKeys(record)) recordsByKey.set(key, (recordsByKey.get(key) ?? new Set()).add(record));
  }

  function removeRecord(id) {
    const record = recordsById.get(id);
    if (!record) return;
    recordsById.delete(id);
    for (const key of listKeys(record)) recordsByKey.get(key).delete(record);
  }

  /** Reads what has changed since the last call, as a phone does. */
  async function loadChanges(client) {
    let page;
    do {
      page = await readPage(client, table, { deskId, updatedSince: cursor, limit: PAGE_RECORD_COUNT });
      page.items.forEach(addRecord);
      for (const id of page.deletedIds) {
        removeRecord(id);
        deletedIds.add(id);
      }
      cursor = page.nextUpdatedSince;
    } while (page.hasMore);
  }

  /**
   * An imported record's id derives from the values that it was imported with. So a later import of the same row finds
   * it even after it has been renamed or corrected. A deleted record's id is passed over.
   */
  function deriveId(...values) {
    for (let generation = 0; ; generation += 1) {
      const id = createNameBasedId(JSON.stringify([deskId, table.resource, generation, values]));
      if (!deletedIds.has(id)) return id;
    }
  }

  return {
    table,
    addRecord,
    /** Makes a stored record findable by the values that it was imported with, for the file's later rows. */
    addAlias: (record) => addRecord({ ...record, id: `${record.id}/alias` }),
    loadChanges,
    deriveId,
    findRecord: (id) => recordsById.get(id),
    listRecords: (key) => [...(recordsByKey.get(key) ?? [])],
    hasKey: (key) => recordsByKey.get(key)?.size > 0,
    /** For a record inserted under the same lock as the last `loadChanges`, which need not be read back. */
    markLoaded({ changedAt }) {
      cursor = changedAt;
    },
  };
}

/** A version 8 UUID from SHA-256, as in appendix B.2 of RFC 9562. */
function createNameBasedId(name) {
  const bytes = createHash('sha256').update(name).digest();
  bytes[6] = (bytes[6] & 0x0f) | 0x80;
  bytes[8] = (bytes[8] & 0x3f) | 0x80;
  return bytes.toString('hex', 0, 16).replace(/^(.{8})(.{4})(.{4})(.{4})/, '$1-$2-$3-$4-');
}
