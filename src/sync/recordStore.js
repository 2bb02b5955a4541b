import { createEmitter } from '@services/emitter';
import { getParentId } from '@waydesk/domain';
import { findHeldOperationIds } from './operationDependencies';
import { listRecordReducers } from './operationReducers';

/**
 * Reads what screens show: cached server records with the queued operations applied on top.
 * A record that an operation touches carries `syncState`, 'pending' or 'failed'. Callers must not mutate results.
 *
 * An operation that is refused, or held behind a refused one, only marks its own record as 'failed'. The exception is
 * a record that such an operation creates: it is listed, with `isRefused`, and no total may count it.
 */
export function createRecordStore({ cache, queue }) {
  const changes = createEmitter();
  const fullLists = new Map();
  let reducerIndex = null;
  let heldIds = findHeldOperationIds(queue.listOperations());

  function handleChange(resources) {
    resources.forEach((resource) => fullLists.delete(resource));
    changes.emit(resources);
  }

  cache.subscribeToChanges(handleChange);
  queue.subscribe((operations) => {
    if (operations.length === 0) return;
    reducerIndex = null;
    const previousHeldIds = heldIds;
    heldIds = findHeldOperationIds(queue.listOperations());
    const switchedOperations = queue.listOperations().filter(({ id }) => heldIds.has(id) !== previousHeldIds.has(id));
    handleChange([
      ...new Set([...operations, ...switchedOperations].flatMap(listRecordReducers).map(({ resource }) => resource)),
    ]);
  });

  function getReducersById(resource) {
    reducerIndex ??= indexReducers(queue.listOperations(), heldIds);
    return reducerIndex.get(resource) ?? new Map();
  }

  function applyOperations(resource, cachedRecords) {
    const reducersById = getReducersById(resource);
    if (reducersById.size === 0) return cachedRecords;
    const touchedRecords = new Map();
    const records = [];
    for (const record of cachedRecords) {
      if (reducersById.has(record.id)) touchedRecords.set(record.id, record);
      else records.push(record);
    }
    for (const [id, reducers] of reducersById) {
      const record = applyReducers(touchedRecords.get(id), reducers);
      if (record) records.push(record);
    }
    return records;
  }

  function applyRecordOperations(resource, id, cachedRecord) {
    const reducers = getReducersById(resource).get(id);
    return reducers ? applyReducers(cachedRecord, reducers) : cachedRecord;
  }

  /** Resolves to null when absent. Child resources are read with `listChildRecords`. */
  async function getRecord(resource, id) {
    return applyRecordOperations(resource, id, await cache.getRecord(resource, id)) ?? null;
  }

  /** Returns what `getRecord` would if the cached record is already in memory, and otherwise undefined. */
  function peekRecord(resource, id) {
    const cachedRecord = cache.peekRecord(resource, id);
    return cachedRecord && applyRecordOperations(resource, id, cachedRecord);
  }

  async function readFullList(resource) {
    try {
      return applyOperations(resource, await cache.listRecords(resource));
    } catch (error) {
      fullLists.delete(resource);
      throw error;
    }
  }

  /** Resolves to the same array, in no particular order, until the resource changes. */
  function listRecords(resource) {
    if (!fullLists.has(resource)) fullLists.set(resource, readFullList(resource));
    return fullLists.get(resource);
  }

  /** Lists the tasks, comments, time entries, costs or signatures whose `visitId ?? ticketId` is in `parentIds`. */
  async function listChildRecords(resource, parentIds) {
    const parentIdSet = new Set(parentIds);
    const records = applyOperations(resource, await cache.listChildRecords(resource, parentIds));
    return records.filter((record) => parentIdSet.has(getParentId(resource, record)));
  }

  return {
    getRecord,
    peekRecord,
    listRecords,
    listChildRecords,
    /** Whether the resource has been downloaded to the end. Until then an absent record may still arrive. */
    isComplete: cache.isComplete,
    /** It changes when the server is restored from a backup. */
    getCacheVersion: () => cache.getState().cacheVersion,
    /** The listener receives the names of the resources that changed. */
    subscribe: changes.subscribe,
  };
}

function indexReducers(operations, heldIds) {
  const index = new Map();
  for (const operation of operations) {
    const isHeld = heldIds.has(operation.id);
    const [ownReducer, ...relatedReducers] = listRecordReducers(operation);
    const reducers = isHeld
      ? [{ ...ownReducer, isHeld, isHeldCreation: operation.kind === 'create' }]
      : [ownReducer, ...relatedReducers];
    for (const { resource, recordId, ...reducer } of reducers) {
      if (!index.has(resource)) index.set(resource, new Map());
      const reducersById = index.get(resource);
      if (!reducersById.has(recordId)) reducersById.set(recordId, []);
      reducersById.get(recordId).push(reducer);
    }
  }
  return index;
}

function applyReducers(cachedRecord, reducers) {
  const isRefused = !cachedRecord && reducers.some(({ isHeldCreation }) => isHeldCreation);
  const appliedReducers = isRefused ? reducers : reducers.filter(({ isHeld }) => !isHeld);
  const record = appliedReducers.reduce((current, { reduce }) => reduce(current), cachedRecord);
  const syncState = reducers.some(({ isHeld }) => isHeld) ? 'failed' : 'pending';
  return record && { ...record, syncState, ...(isRefused && { isRefused }) };
}
