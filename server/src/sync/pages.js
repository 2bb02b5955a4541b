import { promisify } from 'node:util';
import pg from 'pg';

const CHUNK_LENGTH = 64 * 1024;

/**
 * Reads one page of a list as JSON text. `writeChunk` gets the start of a long page while PostgreSQL builds the rest,
 * so that building, compressing and sending it overlap.
 * @param {pg.Pool | pg.ClientBase} client
 * @param {{ deskId: string, userId?: string, updatedSince: ?Date, limit: number }} range
 * @param {(text: string) => void} writeChunk
 * @returns {Promise<string>} the text after the last chunk, which for a short page is all of it
 */
export async function streamPage(client, table, { deskId, userId, updatedSince, limit }, writeChunk) {
  const parameters = [deskId, updatedSince, limit];
  const query = new pg.Query(table.selectPage(table.isPerUser ? [...parameters, userId] : parameters));
  const deletedRecords = [];
  let text = '{"items":[';
  let separator = '';
  let lastRow;

  query.on('row', (row) => {
    lastRow = row;
    if (row.isDeleted) {
      deletedRecords.push(JSON.parse(row.recordJson));
      return;
    }
    text += separator + row.recordJson;
    separator = ',';
    if (text.length >= CHUNK_LENGTH) {
      writeChunk(text);
      text = '';
    }
  });
  // With query_timeout set, pg reports an error only to a callback, and emits no 'error' event.
  await promisify(client.query).call(client, query);

  const otherFields = JSON.stringify({
    deletedIds: deletedRecords.map(({ id }) => id),
    deletedParentIds: listParentIds(table, deletedRecords),
    nextUpdatedSince: lastRow ? JSON.parse(lastRow.recordJson).changedAt : updatedSince,
    hasMore: lastRow?.hasMore ?? false,
  });
  return `${text}],${otherFields.slice('{'.length)}`;
}

/** As `streamPage`, and resolves to the parsed page. */
export async function readPage(client, table, range) {
  const chunks = [];
  const lastChunk = await streamPage(client, table, range, (chunk) => chunks.push(chunk));
  return JSON.parse(chunks.join('') + lastChunk);
}

function listParentIds({ cacheParentFields }, records) {
  const parentIds = records.map((record) => cacheParentFields.map((field) => record[field]).find(Boolean));
  return [...new Set(parentIds.filter(Boolean))].sort();
}
