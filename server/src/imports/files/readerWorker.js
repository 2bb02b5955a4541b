import { parentPort, workerData } from 'node:worker_threads';
import { ImportError } from '../importError.js';
import { IMPORT_KINDS } from '../kinds.js';
import { IMPORT_LIMITS } from '../limits.js';
import { readTable } from './table.js';

try {
  const table = await readTable(Buffer.from(workerData.bytes), IMPORT_KINDS[workerData.kindName]);
  const tableJson = JSON.stringify(table);
  if (tableJson.length > IMPORT_LIMITS.tableLength) throw new ImportError('tooComplex');
  parentPort.postMessage({ tableJson });
} catch (error) {
  if (!(error instanceof ImportError)) throw error;
  parentPort.postMessage({ refusal: { code: error.code, values: error.values, cause: error.cause } });
}
