import { readTableInWorker } from './files/readTableInWorker.js';

/** @returns {Promise<import('./runImport.js').Upload>} with the fields that its headers suggest */
export async function readUpload(bytes, kind) {
  const table = await readTableInWorker(bytes, kind);
  return { kind, table, fields: kind.recognizeColumns(table.headers) };
}
