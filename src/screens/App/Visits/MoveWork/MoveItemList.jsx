import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { findFollowingTicketIds } from '@calculations/workMove';
import { Text } from '@components/atoms/Text';
import { JoinedRow } from '@components/molecules/JoinedRow';
import { SectionHeader } from '@components/molecules/SectionHeader';
import { List } from '@components/organisms/List';
import { useStyles } from '@hooks/layout/useStyles';
import { useSyncNow } from '@hooks/sync/useSyncStatus';
import { MoveItemRow } from './MoveItemRow';

/** The visits and the other tickets, as two sections of one virtualized list. */
export function MoveItemList({ work, move, header, emptyState, onChoose }) {
  const { t } = useTranslation('dispatch');
  const styles = useStyles(createStyles);
  const syncNow = useSyncNow();
  const followingTicketIds = useMemo(() => findFollowingTicketIds(work), [work]);
  const rows = [...buildSectionRows('visits', move.visitItems), ...buildSectionRows('tickets', move.ticketItems)];

  function renderSectionHeader({ id, items }) {
    const selectedCount = items.filter(({ isSelected }) => isSelected).length;
    const isSelected = selectedCount < items.length;
    return (
      <SectionHeader
        title={t(`move.section.${id}`)}
        detail={t('move.selected', { count: selectedCount })}
        actionLabel={t(isSelected ? 'move.selectAll' : 'move.selectNone')}
        onAction={items.length > 1 ? () => move.changeItems(items, { isSelected }) : undefined}
        style={styles.sectionHeader}
      />
    );
  }

  function renderRow({ item: row }) {
    if (row.type === 'header') return renderSectionHeader(row);
    const { item, isFirst, isLast } = row;
    return (
      <JoinedRow isFirst={isFirst} isLast={isLast}>
        <MoveItemRow
          item={item}
          customersById={work.customersById}
          doesTicketFollow={followingTicketIds.has(item.ticket?.id)}
          conflict={move.conflictsByVisitId.get(item.id)}
          nowMs={move.nowMs}
          onToggle={(isSelected) => move.changeItems([item], { isSelected })}
          onChoose={() => onChoose(item)}
        />
      </JoinedRow>
    );
  }

  return (
    <List
      data={rows}
      renderItem={renderRow}
      getItemType={getRowType}
      ItemSeparatorComponent={null}
      header={header}
      emptyState={emptyState}
      onRefresh={syncNow}
      contentStyle={styles.content}
      ListFooterComponent={
        <Text variant="secondary" color="onSurfaceSubtle" style={styles.note}>
          {t('move.note')}
        </Text>
      }
    />
  );
}

function buildSectionRows(id, items) {
  if (items.length === 0) return [];
  const lastIndex = items.length - 1;
  return [
    { type: 'header', id, items },
    ...items.map((item, index) => ({ type: id, id: item.id, item, isFirst: index === 0, isLast: index === lastIndex })),
  ];
}

function getRowType({ type }) {
  return type;
}

function createStyles({ spacing }) {
  return {
    content: { paddingTop: spacing.sm },
    sectionHeader: { paddingTop: spacing.lg, paddingBottom: spacing.md },
    note: { paddingTop: spacing.md, paddingHorizontal: spacing.xs },
  };
}
