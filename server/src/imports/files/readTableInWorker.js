import { once } from 'node:events';
import { Worker } from 'node:worker_threads';
import { ImportError } from '../importError.js';
import { IMPORT_LIMITS } from '../limits.js';

const EXHAUSTION_CODES = ['ERR_WORKER_OUT_OF_MEMORY', 'ABORT_ERR'];

/**
 * Runs `readTable` in a thread with limited memory and time, so that no file can stall or end the server.
 * @returns {Promise<import('./table.js').Table>}
 */
export async function readTableInWorker(bytes, kind) {
  const worker = new Worker(new URL('./readerWorker.js', import.meta.url), {
    workerData: { bytes, kindName: kind.name },
    resourceLimits: { maxOldGenerationSizeMb: IMPORT_LIMITS.readerMemoryMb },
  });
  try {
    const signal = AbortSignal.timeout(IMPORT_LIMITS.readerTimeoutMs);
    const [{ tableJson, refusal }] = await once(worker, 'message', { signal });
    if (refusal) throw new ImportError(refusal.code, refusal.values, { cause: refusal.cause });
    return JSON.parse(tableJson);
  } catch (cause) {
    throw EXHAUSTION_CODES.includes(cause.code) ? new ImportError('tooComplex', {}, { cause }) : cause;
  } finally {
    await worker.terminate();
  }
}
