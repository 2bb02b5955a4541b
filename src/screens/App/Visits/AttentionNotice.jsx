import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@components/molecules/Notice';
import { useDesksWithUnsentWork } from '@hooks/session/useClosedDeskWork';
import { useOpenConflicts } from '@hooks/sync/useConflicts';
import { useFailedChanges } from '@hooks/sync/useOperationQueue';
import { useIsStorageFull } from '@hooks/sync/useSyncStatus';

/** Leads from the first screen to the work that waits for a decision, which may belong to no record in any list. */
export const AttentionNotice = memo(function AttentionNotice({ style }) {
  const { t } = useTranslation('sync');
  const navigation = useNavigation();
  const failedCount = useFailedChanges().length;
  const conflictCount = useOpenConflicts().length;
  const otherDesks = useDesksWithUnsentWork();
  const isStorageFull = useIsStorageFull();

  const lines = [
    failedCount > 0 && t('visits:list.notSent', { count: failedCount }),
    conflictCount > 0 && t('conflict.notice', { count: conflictCount }),
    ...otherDesks.map((desk) => t('otherDesk.notice', { desk: desk.name })),
    isStorageFull && t('storageFull.title'),
  ].filter(Boolean);

  if (lines.length === 0) return null;
  return (
    <Notice
      type={failedCount > 0 ? 'error' : 'warning'}
      title={lines.join('\n')}
      actionLabel={t(failedCount > 0 ? 'visits:list.reviewNotSent' : 'review')}
      onAction={() => navigation.navigate('Sync')}
      style={style}
    />
  );
});
