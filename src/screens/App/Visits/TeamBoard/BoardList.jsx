import { useScrollToTop } from '@react-navigation/native';
import { useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { buildTeamBoard } from '@calculations/teamBoard';
import { IncompleteListNotice } from '@components/molecules/IncompleteListNotice';
import { JoinedRow } from '@components/molecules/JoinedRow';
import { List } from '@components/organisms/List';
import { TimeAxis } from '@components/organisms/schedule/TimeAxis';
import { useNow } from '@hooks/device/useNow';
import { useIsTextLarge } from '@hooks/layout/useIsTextLarge';
import { useStyles } from '@hooks/layout/useStyles';
import { useCurrentMember } from '@hooks/records/useMembers';
import { useSyncNow } from '@hooks/sync/useSyncStatus';
import { AgendaSheet } from './AgendaSheet';
import { BacklogCard } from './BacklogCard';
import { MemberRow } from './MemberRow';

const AXIS_ITEM = { id: 'axis' };
const STICKY_INDEXES = [0];
// About one row, in points. Every mounted row renders again when the day changes.
const DRAW_DISTANCE = 100;

export function BoardList({ members, visits, customersById, unseenNotifications, backlogQuery, day, isPartial }) {
  const { t } = useTranslation('board');
  const styles = useStyles(createStyles);
  const isTextLarge = useIsTextLarge();
  const viewer = useCurrentMember();
  const nowMs = useNow();
  const syncNow = useSyncNow();
  const [agendaMemberId, setAgendaMemberId] = useState(null);
  const listRef = useRef(null);
  useScrollToTop(listRef);

  const dayMs = day.getTime();
  const { axis, rows, isToday } = useMemo(
    () =>
      buildTeamBoard(
        { members, visits, unseenNotifications: unseenNotifications ?? [] },
        { day: new Date(dayMs), nowMs, userId: viewer.userId },
      ),
    [members, visits, unseenNotifications, dayMs, nowMs, viewer.userId],
  );
  const items = useMemo(() => (isTextLarge ? rows : [AXIS_ITEM, ...rows]), [rows, isTextLarge]);
  const urgentTicketIds = backlogQuery.data?.urgentTicketIds;
  const board = useMemo(
    () => ({ t, axis, dayMs, nowMs, isToday, viewer, customersById, urgentTicketIds }),
    [t, axis, dayMs, nowMs, isToday, viewer, customersById, urgentTicketIds],
  );
  const agendaRow = rows.find(({ id }) => id === agendaMemberId);

  // The sticky axis is drawn outside the list's padding, so each item has its own.
  function renderItem({ item, index }) {
    return (
      <View style={[styles.item, isTextLarge && styles.separateItem]}>
        {item === AXIS_ITEM ? (
          <TimeAxis axis={axis} />
        ) : (
          <JoinedRow isFirst={isTextLarge} isLast={isTextLarge || index === items.length - 1}>
            <MemberRow row={item} board={board} onOpenAgenda={setAgendaMemberId} />
          </JoinedRow>
        )}
      </View>
    );
  }

  return (
    <>
      <List
        ref={listRef}
        data={items}
        renderItem={renderItem}
        getItemType={getItemType}
        stickyHeaderIndices={isTextLarge ? undefined : STICKY_INDEXES}
        drawDistance={DRAW_DISTANCE}
        ItemSeparatorComponent={null}
        header={
          <View style={styles.header}>
            {isPartial && <IncompleteListNotice />}
            <BacklogCard backlog={backlogQuery.data} hasError={backlogQuery.isError} viewer={viewer} nowMs={nowMs} />
          </View>
        }
        onRefresh={syncNow}
        hasFloatingButton
        contentStyle={styles.content}
      />
      {agendaRow && <AgendaSheet row={agendaRow} board={board} onDismiss={() => setAgendaMemberId(null)} />}
    </>
  );
}

function getItemType(item) {
  return item === AXIS_ITEM ? 'axis' : 'member';
}

function createStyles({ colors, spacing }) {
  return {
    content: { paddingHorizontal: 0, paddingTop: 0 },
    header: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
    item: { paddingHorizontal: spacing.lg, backgroundColor: colors.background },
    separateItem: { paddingBottom: spacing.md },
  };
}
