import { useRef } from 'react';
import { getStartInGap } from '@calculations/dayAgenda';
import { getAxisInstant } from '@calculations/dayAxis';
import { findPressedBlocks, layOutBlocks } from '@calculations/timelineBlocks';
import { Touchable } from '@components/atoms/Touchable';
import { ROW_PADDING } from '@components/organisms/schedule/axisStyles';
import { Timeline } from '@components/organisms/schedule/Timeline';
import { useTheme } from '@context/ThemeContext';
import { useStyles } from '@hooks/layout/useStyles';

/**
 * One control for the whole day, because most blocks are narrower than a finger. A press opens the visit or schedules in
 * the gap under it. One that is ambiguous, or comes from a screen reader or keyboard, opens the day as a list.
 */
export function PressableTimeline({ row: { member, bookings }, board, onOpenVisit, onSchedule, onOpenAgenda }) {
  const { sizes } = useTheme();
  const styles = useStyles(createStyles);
  const timelineRef = useRef(null);
  const { t, axis, nowMs, isToday, customersById, urgentTicketIds } = board;

  function handlePress(event) {
    const pageX = event?.nativeEvent?.pageX;
    if (!pageX) return onOpenAgenda();

    const { left, width } = timelineRef.current.getBoundingClientRect();
    const position = (pageX - left) / width;
    const blocks = findPressedBlocks(layOutBlocks(axis, bookings).blocks, position, sizes.touchTarget / width);
    if (blocks.length === 1) return onOpenVisit(blocks[0].visit.id);
    if (blocks.length > 1 || !onSchedule) return onOpenAgenda();
    return onSchedule(getStartInGap(bookings, getAxisInstant(axis, position), nowMs));
  }

  return (
    <Touchable
      aria-label={t('row.day', { name: member.displayName, visits: t('counts.visits', { count: bookings.length }) })}
      onPress={handlePress}
      // Without this, VoiceOver sends a touch to the middle of the timeline.
      onAccessibilityTap={onOpenAgenda}
      style={styles.target}
    >
      <Timeline
        ref={timelineRef}
        axis={axis}
        bookings={bookings}
        customersById={customersById}
        urgentTicketIds={urgentTicketIds}
        nowMs={isToday ? nowMs : null}
      />
    </Touchable>
  );
}

function createStyles() {
  return { target: { paddingHorizontal: ROW_PADDING, paddingTop: 6, paddingBottom: 10 } };
}
