import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@components/atoms/Button';
import { Text } from '@components/atoms/Text';
import { ErrorNotice } from '@components/molecules/ErrorNotice';
import { ListRow } from '@components/molecules/ListRow';
import { RowGroup } from '@components/molecules/RowGroup';
import { SectionHeader } from '@components/molecules/SectionHeader';
import { SkeletonCard } from '@components/molecules/SkeletonCard';
import { PendingDownload } from '@components/organisms/PendingDownload';
import { StaleDataNotice } from '@components/organisms/sync/StaleDataNotice';
import { useStyles } from '@hooks/layout/useStyles';
import { useIsDownloaded } from '@hooks/sync/useSyncStatus';

const COLLAPSED_ROW_COUNT = 20;

/** The layout and states that TimeEntryList and CostList share. `query` comes from `useEntries(resource, …)`. */
export function EntrySection({ resource, query, title, totalText, addLabel, onAdd, ...rowsProps }) {
  const { t } = useTranslation('entries');
  const styles = useStyles(createStyles);
  const isDownloaded = useIsDownloaded([resource]);
  const entries = query.data ?? [];
  const hasEntries = entries.length > 0;
  const awaitsDownload = query.isSuccess && !hasEntries && !isDownloaded;

  return (
    <View style={styles.section}>
      <SectionHeader title={hasEntries ? `${title} · ${totalText}` : title} actionLabel={addLabel} onAction={onAdd} />
      {query.isError && <ErrorNotice error={query.error} onRetry={query.refetch} />}
      {query.isPending && <SkeletonCard />}
      {awaitsDownload && (
        <PendingDownload>
          <SkeletonCard />
        </PendingDownload>
      )}
      {query.isSuccess && !awaitsDownload && <EntryRows entries={entries} {...rowsProps} />}
      {hasEntries && !isDownloaded && (
        <Text variant="caption" color="onSurfaceSubtle">
          {t('incompleteTotal')}
        </Text>
      )}
      {hasEntries && <StaleDataNotice isCompact />}
    </View>
  );
}

function EntryRows({ entries, icon, emptyMessage, renderEntry, footer }) {
  const { t } = useTranslation('entries');
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleEntries = (isExpanded ? [...entries] : entries.slice(-COLLAPSED_ROW_COUNT)).reverse();
  const hiddenCount = entries.length - visibleEntries.length;

  return (
    <RowGroup>
      {entries.length === 0 && <ListRow icon={icon} title={emptyMessage} titleColor="onSurfaceSubtle" />}
      {visibleEntries.map(renderEntry)}
      {hiddenCount > 0 && (
        <Button
          variant="text"
          size="small"
          label={t('showEarlier', { count: hiddenCount })}
          onPress={() => setIsExpanded(true)}
        />
      )}
      {footer}
    </RowGroup>
  );
}

function createStyles({ spacing }) {
  return { section: { gap: spacing.md } };
}
