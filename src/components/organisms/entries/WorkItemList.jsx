import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { JoinedRow } from '@components/molecules/JoinedRow';
import { SectionHeader } from '@components/molecules/SectionHeader';
import { List } from '@components/organisms/List';
import { useSession } from '@context/SessionContext';
import { useFormatters } from '@hooks/formatting/useFormatters';
import { useStyles } from '@hooks/layout/useStyles';
import { useSyncNow } from '@hooks/sync/useSyncStatus';
import { calculateWorkTotals, groupItemsByDay } from '@waydesk/domain';

/**
 * Work items under a heading per day. Each item is a list row of its own, because a team's day can have hundreds.
 * Other props go to List.
 */
export function WorkItemList({ items, renderWorkItem, ...listProps }) {
  const syncNow = useSyncNow();
  const rows = useMemo(() => buildRows(items), [items]);

  function renderRow({ item: row }) {
    if (row.type === 'day') {
      return <DayHeading day={row.id} items={row.items} />;
    }
    return (
      <JoinedRow isFirst={row.isFirst} isLast={row.isLast}>
        {renderWorkItem(row.item)}
      </JoinedRow>
    );
  }

  return (
    <List
      data={rows}
      renderItem={renderRow}
      getItemType={getRowType}
      ItemSeparatorComponent={null}
      onRefresh={syncNow}
      {...listProps}
    />
  );
}

function DayHeading({ day, items }) {
  const { t } = useTranslation('workLog');
  const { convertFromKm, formatConvertedDistance, formatDayLabel, formatDuration, formatMoney } = useFormatters();
  const { currency } = useSession().desk;
  const styles = useStyles(createStyles);
  const { minutes, travelMinutes, distance, costTotal } = calculateWorkTotals(items, { convertFromKm, currency });
  const times = [
    minutes > 0 && formatDuration(minutes),
    travelMinutes > 0 && t('figure.travel', { duration: formatDuration(travelMinutes) }),
  ].filter(Boolean);
  const amounts = [
    distance > 0 && formatConvertedDistance(distance),
    Number(costTotal) > 0 && formatMoney(costTotal, currency),
  ].filter(Boolean);
  // More than two figures do not fit beside the day on a small phone.
  const lines = times.length + amounts.length > 2 ? [times, amounts] : [[...times, ...amounts]];
  const detail = lines.map((figures) => figures.join(' · ')).join('\n');

  return <SectionHeader title={formatDayLabel(day)} detail={detail} style={styles.heading} />;
}

function buildRows(items) {
  return [...groupItemsByDay(items)].flatMap(([day, dayItems]) => [
    { id: day, type: 'day', items: dayItems },
    ...dayItems.map((item, index) => ({
      id: item.id,
      type: 'item',
      item,
      isFirst: index === 0,
      isLast: index === dayItems.length - 1,
    })),
  ]);
}

function getRowType(row) {
  return row.type;
}

function createStyles({ spacing }) {
  return { heading: { paddingTop: spacing.lg, paddingBottom: spacing.sm } };
}
