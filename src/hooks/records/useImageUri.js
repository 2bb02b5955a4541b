import { keepPreviousData } from '@tanstack/react-query';
import { useEffect } from 'react';
import { cacheThumbnails, getImageUri } from '@repositories/mediaRepository';
import { useLastSyncedAt } from '../sync/useSyncStatus';
import { useWorkspaceQuery, useWorkspaceSnapshot } from './useWorkspaceQuery';

/**
 * Reads a displayable URI for an image key. A failed download is repeated after the next sync.
 * @param {import('@sync/mediaCache').ImageVariant} variant
 */
export function useImageUri(key, variant) {
  const lastSyncedAt = useLastSyncedAt();
  const query = useWorkspaceQuery({
    queryKey: ['image', key, variant],
    // The image moves from the outbox to the media cache when the last record that has it is sent.
    resources: variant === 'signature' ? ['signatures'] : ['comments', 'signatures'],
    read: (workspace) => getImageUri(workspace, key, variant),
  });
  const { errorUpdatedAt, data, refetch } = query;
  const hasFailed = errorUpdatedAt > 0 && !data;

  useEffect(() => {
    if (hasFailed) refetch();
  }, [hasFailed, lastSyncedAt, refetch]);

  return query;
}

/**
 * Downloads the thumbnails of `keys` for offline use, also those that no mounted row shows, and again after each sync.
 * @returns {string[]} the keys that could not be downloaded
 */
export function useThumbnailDownload(keys) {
  const lastSyncedAt = useLastSyncedAt();
  const { data: missingKeys = [] } = useWorkspaceSnapshot({
    queryKey: ['thumbnailDownload', keys, lastSyncedAt],
    read: (workspace) => cacheThumbnails(workspace, keys),
    placeholderData: keepPreviousData,
  });
  return missingKeys;
}
