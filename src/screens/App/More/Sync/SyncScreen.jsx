import { faCircleCheck } from '@fortawesome/free-solid-svg-icons/faCircleCheck';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { EmptyState } from '@components/molecules/EmptyState';
import { Notice } from '@components/molecules/Notice';
import { SectionHeader } from '@components/molecules/SectionHeader';
import { List } from '@components/organisms/List';
import { Screen } from '@components/organisms/Screen';
import { Conflicts } from '@components/organisms/sync/Conflicts';
import { FailedChanges } from '@components/organisms/sync/FailedChanges';
import { UnsentWorkCard } from '@components/organisms/sync/UnsentWorkCard';
import { useStyles } from '@hooks/layout/useStyles';
import { useOrphanedDrafts } from '@hooks/records/useCommentDraft';
import { useDesksWithUnsentWork } from '@hooks/session/useClosedDeskWork';
import { useOpenConflicts } from '@hooks/sync/useConflicts';
import { useFailedChanges, useWaitingChanges } from '@hooks/sync/useOperationQueue';
import { useIsStorageFull, useSyncNow } from '@hooks/sync/useSyncStatus';
import { OrphanedDraftCard } from './OrphanedDraftCard';
import { SyncFooter } from './SyncFooter';
import { SyncSummaryCard } from './SyncSummaryCard';
import { WaitingChangeRow } from './WaitingChangeRow';

export function SyncScreen() {
  const { t } = useTranslation('sync');
  const styles = useStyles(createStyles);
  const syncNow = useSyncNow();
  const isStorageFull = useIsStorageFull();
  const waitingChanges = useWaitingChanges();
  const orphanedDrafts = useOrphanedDrafts();
  const otherDesks = useDesksWithUnsentWork();
  const needsAttention = [useFailedChanges(), useOpenConflicts(), orphanedDrafts, otherDesks].some(
    (items) => items.length > 0,
  );
  const hasWaitingChanges = waitingChanges.length > 0;

  const header = (
    <View style={[styles.header, hasWaitingChanges && styles.headerAboveRows]}>
      <SyncSummaryCard />
      {isStorageFull && <Notice type="warning" title={t('storageFull.title')} message={t('storageFull.message')} />}
      {needsAttention && <SectionHeader title={t('needsAttention')} />}
      <FailedChanges />
      <Conflicts />
      {otherDesks.map((desk) => (
        <UnsentWorkCard
          key={desk.id}
          desk={desk}
          message={t('otherDesk.message', { desk: desk.name, identifier: desk.identifier })}
        />
      ))}
      {orphanedDrafts.map((draft) => (
        <OrphanedDraftCard key={draft.id} draft={draft} />
      ))}
      {hasWaitingChanges && <SectionHeader title={t('waiting')} />}
    </View>
  );

  return (
    <Screen title={t('title')}>
      <List
        data={waitingChanges}
        header={header}
        renderItem={({ item, index }) => (
          <WaitingChangeRow change={item} isFirst={index === 0} isLast={index === waitingChanges.length - 1} />
        )}
        ItemSeparatorComponent={null}
        ListFooterComponent={<SyncFooter />}
        emptyState={
          <>
            {!needsAttention && (
              <EmptyState icon={faCircleCheck} title={t('empty.title')} message={t('empty.message')} />
            )}
            <SyncFooter />
          </>
        }
        onRefresh={syncNow}
      />
    </Screen>
  );
}

function createStyles({ spacing }) {
  return { header: { gap: spacing.md }, headerAboveRows: { marginBottom: spacing.md } };
}
