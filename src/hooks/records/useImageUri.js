import { useEffect } from 'react';
import { getImageUri } from '@repositories/mediaRepository';
import { useLastSyncedAt } from '../sync/useSyncStatus';
import { useWorkspaceQuery } from './useWorkspaceQuery';

/**
 * Reads a displayable URI for an image key. A failed download is repeated after the next sync.
 * @param {import('@sync/mediaCache').ImageVariant} variant
 */
export function useImageUri(key, variant) {
  const lastSyncedAt = useLastSyncedAt();
  const query = useWorkspaceQuery({
    queryKey: ['image', key, variant],
    // The image moves from the outbox to the media cache when its record is sent.
    resources: [variant === 'signature' ? 'signatures' : 'comments'],
    read: (workspace) => getImageUri(workspace, key, variant),
  });
  const { errorUpdatedAt, data, refetch } = query;
  const hasFailed = errorUpdatedAt > 0 && !data;

  useEffect(() => {
    if (hasFailed) refetch();
  }, [hasFailed, lastSyncedAt, refetch]);

  return query;
}
