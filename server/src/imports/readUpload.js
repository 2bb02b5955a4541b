import { isWorkerExhausted, runInWorker } from '../capacity/workerThread.js';
import { ImportError } from './importError.js';
import { IMPORT_LIMITS } from './limits.js';

const READER_URL = new URL('./files/readerWorker.js', import.meta.url);

/** @returns {Promise<import('./runImport.js').Upload>} with the fields that its headers suggest */
export async function readUpload(bytes, kind) {
  const { tableJson, refusal } = await runReader(bytes, kind);
  if (refusal) throw new ImportError(refusal.code, refusal.values, { cause: refusal.cause });
  const table = JSON.parse(tableJson);
  return { kind, table, fields: kind.recognizeColumns(table.headers) };
}

async function runReader(bytes, kind) {
  try {
    return await runInWorker(READER_URL, { bytes, kindName: kind.name }, IMPORT_LIMITS.reader);
  } catch (cause) {
    throw isWorkerExhausted(cause) ? new ImportError('tooComplex', {}, { cause }) : cause;
  }
}
