import { once } from 'node:events';
import { Worker } from 'node:worker_threads';

/**
 * Runs the module at `url` in a thread with limited memory and time, so that it cannot stall or end the server.
 * @param {{ timeoutMs: number, memoryMb: number }} limits
 * @returns {Promise<unknown>} the first message that the module posts
 */
export async function runInWorker(url, workerData, { timeoutMs, memoryMb }) {
  const worker = new Worker(url, { workerData, resourceLimits: { maxOldGenerationSizeMb: memoryMb } });
  try {
    const [message] = await once(worker, 'message', { signal: AbortSignal.timeout(timeoutMs) });
    return message;
  } finally {
    await worker.terminate();
  }
}

/** Whether `runInWorker` rejected because the thread ran out of memory or time. */
export function isWorkerExhausted({ code }) {
  return code === 'ERR_WORKER_OUT_OF_MEMORY' || code === 'ABORT_ERR';
}
