import { listRecordReducers } from './operationReducers';

/**
 * Indexes what the queued operations do to each record. An appended operation extends the index and its records'
 * previous results, so that a long queue does not slow the next write.
 */
export function createPendingRecords(queue) {
  let entriesByResource = null;
  let lastSequence = 0;

  function getEntry(resource, recordId) {
    if (!entriesByResource.has(resource)) entriesByResource.set(resource, new Map());
    const entries = entriesByResource.get(resource);
    if (!entries.has(recordId)) entries.set(recordId, { reducers: [], isHeld: false, hasHeldCreation: false });
    return entries.get(recordId);
  }

  function addOperation(operation) {
    const isHeld = queue.isHeld(operation.id);
    const reducers = listRecordReducers(operation);
    // A held operation only marks its own record.
    for (const { resource, recordId, reduce } of isHeld ? reducers.slice(0, 1) : reducers) {
      const entry = getEntry(resource, recordId);
      entry.reducers.push({ reduce, isHeld });
      entry.isHeld ||= isHeld;
      entry.hasHeldCreation ||= isHeld && operation.kind === 'create';
    }
    lastSequence = operation.sequence;
  }

  /** @param {object[]} operations what the queue reported as changed */
  function applyQueueChange(operations) {
    const isAppend = operations.every(({ id, sequence }) => sequence > lastSequence && queue.findOperation(id));
    if (entriesByResource && isAppend) operations.forEach(addOperation);
    else entriesByResource = null;
  }

  /** @returns {Map<string, object>} by record id, for `applyEntry` */
  function getEntries(resource) {
    if (!entriesByResource) {
      entriesByResource = new Map();
      queue.listOperations().forEach(addOperation);
    }
    return entriesByResource.get(resource) ?? new Map();
  }

  return { getEntries, applyQueueChange };
}

/** @returns {object|undefined} the same object until `cachedRecord` or the entry changes */
export function applyEntry(entry, cachedRecord) {
  const isRefused = !cachedRecord && entry.hasHeldCreation;
  const canContinue =
    entry.result && entry.result.cachedRecord === cachedRecord && entry.result.isRefused === isRefused;
  const previous = canContinue ? entry.result : { reducerCount: 0, values: cachedRecord };
  if (previous.reducerCount === entry.reducers.length) return previous.record;

  const values = entry.reducers
    .slice(previous.reducerCount)
    .filter(({ isHeld }) => isRefused || !isHeld)
    .reduce((current, { reduce }) => reduce(current), previous.values);
  const syncState = entry.isHeld ? 'failed' : 'pending';
  const record = values && { ...values, syncState, ...(isRefused && { isRefused }) };
  entry.result = { cachedRecord, isRefused, reducerCount: entry.reducers.length, values, record };
  return record;
}
