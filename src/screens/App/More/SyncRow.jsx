import { faRotate } from '@fortawesome/free-solid-svg-icons/faRotate';
import { useTranslation } from 'react-i18next';
import { Chip } from '@components/atoms/Chip';
import { IconTile } from '@components/atoms/IconTile';
import { ListRow } from '@components/molecules/ListRow';
import { useOrphanedDrafts } from '@hooks/records/useCommentDraft';
import { useDesksWithUnsentWork } from '@hooks/session/useClosedDeskWork';
import { useOpenConflicts } from '@hooks/sync/useConflicts';
import { useSyncStatus } from '@hooks/sync/useSyncStatus';

export function SyncRow({ onPress }) {
  const { t } = useTranslation('more');
  const { waitingCount, failedCount, unreadableCount, isFirstSyncComplete, isStorageFull } = useSyncStatus();
  const decisionCount = useOrphanedDrafts().length + useOpenConflicts().length + useDesksWithUnsentWork().length;
  const problemCount = failedCount + unreadableCount + decisionCount;
  const unsentCount = waitingCount + problemCount;

  function getSubtitle() {
    if (problemCount > 0) return t('sync.needsAttention', { count: problemCount });
    if (waitingCount > 0) return t('sync:summary.unsent', { count: waitingCount });
    if (isStorageFull) return t('sync:storageFull.title');
    return t(isFirstSyncComplete ? 'sync:empty.title' : 'sync:summary.downloading');
  }

  return (
    <ListRow
      leading={<IconTile icon={faRotate} tone={problemCount > 0 ? 'red' : 'primary'} />}
      title={t('sync.title')}
      subtitle={getSubtitle()}
      trailing={unsentCount > 0 && <Chip label={String(unsentCount)} tone={problemCount > 0 ? 'red' : 'amber'} />}
      onPress={onPress}
    />
  );
}
