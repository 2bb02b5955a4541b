import { parseISO } from 'date-fns/parseISO';
import { useMemo } from 'react';
import { View } from 'react-native';
import { addDayGroup, groupVisitsByDay } from '@calculations/visitGroups';
import { IncompleteListNotice } from '@components/molecules/IncompleteListNotice';
import { List } from '@components/organisms/List';
import { useStyles } from '@hooks/layout/useStyles';
import { useIsDownloaded, useSyncNow } from '@hooks/sync/useSyncStatus';
import { EmptyVisitList } from './EmptyVisitList';
import { useDayScrolling } from './useDayScrolling';
import { VisitCard } from './VisitCard';
import { EmptyDayRow, PastDivider, VisitGroupHeader } from './VisitGroupRows';
import { buildVisitListRows } from './visitListRows';

/**
 * One technician's visits by day.
 * @param {object} props
 * @param {object} props.visitList the result of `getVisitList`
 * @param {string} [props.nextVisitId] the visit that `header` shows
 * @param {{ message: string, onSchedule?: Function }} props.emptyState
 */
export function VisitList({ visitList, daySelection, nextVisitId, header, emptyState, hasFloatingButton = false }) {
  const { visits, listedVisitsById } = visitList;
  const { today, jump } = daySelection;
  const styles = useStyles(createStyles);
  const isDownloaded = useIsDownloaded(['visits']);
  const syncNow = useSyncNow();
  const visitGroups = useMemo(() => groupVisitsByDay(visits, parseISO(today).getTime()), [visits, today]);
  const groups = useMemo(
    () => addDayGroup(visitGroups, visits, jump.day ?? today),
    [visitGroups, visits, jump.day, today],
  );
  const rows = useMemo(() => buildVisitListRows(groups, nextVisitId), [groups, nextVisitId]);
  const scrollingProps = useDayScrolling(rows, daySelection);

  function renderRow({ item: { type, day, group, visitId } }) {
    if (type === 'header') return <VisitGroupHeader group={group} isSelected={day !== null && day === jump.day} />;
    if (type === 'emptyDay') return <EmptyDayRow group={group} />;
    if (type === 'pastDivider') return <PastDivider />;
    return <VisitCard listedVisit={listedVisitsById.get(visitId)} dayStart={group.dayStart} />;
  }

  return (
    <List
      key={jump.id}
      {...scrollingProps}
      data={rows}
      renderItem={renderRow}
      getItemType={getRowType}
      header={
        <View>
          {rows.length > 0 && !isDownloaded && <IncompleteListNotice />}
          {header}
        </View>
      }
      emptyState={<EmptyVisitList {...emptyState} />}
      onRefresh={syncNow}
      hasFloatingButton={hasFloatingButton}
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
