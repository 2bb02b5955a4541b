import { fetchChanges } from '@services/api/recordApi';
import { isCachedByParent } from '@services/storage/partitioning';

// Storing a batch rewrites nearly every partition. Batches double in size, which keeps the total work linear.
const MIN_BATCH_RECORD_COUNT = 10_000;

/**
 * Downloads one resource's changes from its cursor to the end.
 * @param {(recordCount: number) => void} options.onPage
 */
export async function downloadResource({ apiClient, cache, deskId, resource, canContinue, onPage }) {
  let storedRecordCount = 0;
  let hasMore = true;
  while (hasMore && canContinue()) {
    const batchSize = Math.max(storedRecordCount, MIN_BATCH_RECORD_COUNT);
    const batch = createBatch(cache.getCursor(resource));
    try {
      while (batch.hasMore && batch.itemsById.size < batchSize && canContinue()) {
        const page = await fetchChanges(apiClient, deskId, resource, batch.cursor);
        addPage(batch, resource, page);
        onPage(page.items.length);
      }
    } finally {
      // The pages that arrived before a failure are kept, so the next download resumes after them.
      if (batch.pageCount > 0) await saveBatch(cache, resource, batch);
    }
    storedRecordCount += batch.itemsById.size;
    hasMore = batch.hasMore;
  }
}

function createBatch(cursor) {
  return {
    previousCursor: cursor,
    cursor,
    hasMore: true,
    pageCount: 0,
    itemsById: new Map(),
    deletedIds: new Set(),
    deletedPartitionIds: new Set(),
  };
}

function addPage(batch, resource, { items, deletedIds, deletedParentIds, nextUpdatedSince, hasMore }) {
  for (const id of deletedIds) {
    batch.itemsById.delete(id);
    batch.deletedIds.add(id);
  }
  (isCachedByParent(resource) ? deletedParentIds : deletedIds).forEach((id) => batch.deletedPartitionIds.add(id));
  for (const item of items) {
    batch.deletedIds.delete(item.id);
    batch.itemsById.set(item.id, item);
  }
  batch.cursor = nextUpdatedSince ?? batch.cursor;
  batch.hasMore = hasMore;
  batch.pageCount += 1;
}

function saveBatch(cache, resource, { previousCursor, cursor, hasMore, itemsById, deletedIds, deletedPartitionIds }) {
  return cache.saveDownload(resource, {
    previousCursor,
    cursor,
    hasMore,
    items: [...itemsById.values()],
    deletedIds: [...deletedIds],
    deletedPartitionIds: [...deletedPartitionIds],
  });
}
