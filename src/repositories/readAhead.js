import pLimit from 'p-limit';
import { splitIntoBatches } from '@services/storage/jsonStorage';
import { listPartitionIndexes } from '@services/storage/partitioning';
import { waitForIdle } from '@services/waitForIdle';

/** What the work log and a customer's screen read whole. The order is the priority within `maxRecordCount`. */
export const READ_AHEAD_RESOURCES = [
  'desk-settings',
  'members',
  'customers',
  'contacts',
  'sites',
  'contracts',
  'visits',
  'tickets',
  'time-entries',
  'costs',
];

// About 40 MB of heap.
const MAX_RECORD_COUNT = 80_000;
// A batch is parsed without yielding, so it delays an input that arrives meanwhile.
const BATCH_RECORD_COUNT = 2_500;
// Storage reads the next batches while one is parsed.
const CONCURRENT_BATCH_COUNT = 3;

/**
 * Loads READ_AHEAD_RESOURCES into memory in batches that start when idle. It stops at the first resource that
 * would exceed `maxRecordCount`, which screens then read on demand.
 * @param {{ signal: AbortSignal, maxRecordCount?: number }} options
 */
export async function readAhead({ records }, { signal, maxRecordCount = MAX_RECORD_COUNT }) {
  // A download would add all of its records to the partitions that are in memory.
  const canContinue = () => !signal.aborted && READ_AHEAD_RESOURCES.every(records.isComplete);
  if (!canContinue()) return;

  async function loadBatch({ resource, indexes }) {
    if (records.isInMemory(resource)) return;
    await waitForIdle(signal);
    if (canContinue()) await records.preloadPartitions(resource, indexes);
  }

  const limit = pLimit(CONCURRENT_BATCH_COUNT);
  const batches = await planBatches(records, maxRecordCount);
  await Promise.all(batches.map((batch) => limit(loadBatch, batch)));
}

/** Records are partitioned by a hash, so the size of a resource's first partition estimates that of the others. */
async function planBatches(records, maxRecordCount) {
  const partitionSizes = await Promise.all(
    READ_AHEAD_RESOURCES.map((resource) => records.preloadPartitions(resource, [0])),
  );
  let recordCount = 0;
  return READ_AHEAD_RESOURCES.flatMap((resource, resourceIndex) => {
    const partitionSize = Math.max(partitionSizes[resourceIndex], 1);
    const allIndexes = listPartitionIndexes(resource);
    recordCount += partitionSize * allIndexes.length;
    if (recordCount > maxRecordCount) return [];
    const batches = splitIntoBatches(allIndexes, Math.ceil(BATCH_RECORD_COUNT / partitionSize));
    return batches.map((indexes) => ({ resource, indexes }));
  });
}
