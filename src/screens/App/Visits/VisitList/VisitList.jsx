import { useScrollToTop } from '@react-navigation/native';
import { useMemo, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { groupVisitsByDay } from '@calculations/visitGroups';
import { IncompleteListNotice } from '@components/molecules/IncompleteListNotice';
import { List } from '@components/organisms/List';
import { useStyles } from '@hooks/layout/useStyles';
import { useCurrentMember, useFormatMemberName } from '@hooks/records/useMembers';
import { useIsDownloaded, useSyncNow } from '@hooks/sync/useSyncStatus';
import { EmptyVisitList } from './EmptyVisitList';
import { VisitCard } from './VisitCard';
import { EmptyTodayRow, PastDivider, VisitGroupHeader } from './VisitGroupRows';
import { buildVisitListRows } from './visitListRows';

export function VisitList({ visits, customersById, isTeamView, todayMs }) {
  const { t } = useTranslation('visits');
  const styles = useStyles(createStyles);
  const { userId } = useCurrentMember();
  const formatMemberName = useFormatMemberName();
  const isDownloaded = useIsDownloaded(['visits']);
  const syncNow = useSyncNow();
  const listRef = useRef(null);
  useScrollToTop(listRef);

  const rows = useMemo(() => {
    const visibleVisits = isTeamView ? visits : visits.filter((visit) => visit.technicianId === userId);
    return buildVisitListRows(groupVisitsByDay(visibleVisits, todayMs));
  }, [visits, isTeamView, userId, todayMs]);

  function getTechnicianName({ technicianId }) {
    if (technicianId === userId) return t('words.you');
    return formatMemberName(technicianId);
  }

  function renderRow({ item: { type, group, visit } }) {
    if (type === 'header') return <VisitGroupHeader group={group} />;
    if (type === 'emptyToday') return <EmptyTodayRow />;
    if (type === 'pastDivider') return <PastDivider />;
    return (
      <VisitCard
        visit={visit}
        customerName={customersById.get(visit.customerId)?.name}
        technicianName={isTeamView ? getTechnicianName(visit) : undefined}
        isOverdue={group.kind === 'overdue'}
      />
    );
  }

  const isPartial = rows.length > 0 && !isDownloaded;
  return (
    <List
      ref={listRef}
      data={rows}
      renderItem={renderRow}
      getItemType={getRowType}
      header={isPartial ? <IncompleteListNotice /> : null}
      emptyState={<EmptyVisitList hasTeamVisits={visits.length > 0} />}
      onRefresh={syncNow}
      hasFloatingButton
      contentStyle={styles.content}
    />
  );
}

function getRowType(row) {
  return row.type;
}

function createStyles({ spacing }) {
  return { content: { paddingTop: spacing.md } };
}
