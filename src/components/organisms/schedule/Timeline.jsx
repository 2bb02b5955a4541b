import { View } from 'react-native';
import { getAxisPosition } from '@calculations/dayAxis';
import { getExtent, layOutBlocks } from '@calculations/timelineBlocks';
import { useStyles } from '@hooks/layout/useStyles';
import { formatPercentage, getExtentStyle } from './axisStyles';
import { TimelineBlock } from './TimelineBlock';
import { TimelineGrid } from './TimelineGrid';

const SINGLE_LANE_HEIGHT = 28;
const SHARED_LANE_HEIGHT = 22;

/**
 * A picture of one member's day. It takes no input and is hidden from screen readers, so its row supplies both.
 * `nowMs` draws the now line, and `proposal`, an interval, the outline of a planned visit.
 */
export function Timeline({ axis, bookings, customersById, urgentTicketIds, nowMs, proposal, ref }) {
  const styles = useStyles(createStyles);
  const { blocks, laneCount } = layOutBlocks(axis, bookings);
  const laneHeight = laneCount === 1 ? SINGLE_LANE_HEIGHT : SHARED_LANE_HEIGHT;

  return (
    <View ref={ref} aria-hidden style={[styles.timeline, { height: laneCount * laneHeight }]}>
      <TimelineGrid segments={axis.segments} />
      {/* The line passes behind the blocks, so that their labels stay readable. */}
      {Boolean(nowMs) && <View style={[styles.nowLine, { left: formatPercentage(getAxisPosition(axis, nowMs)) }]} />}
      {/* Index keys let a recycled row keep its views. */}
      {blocks.map((block, index) => (
        <TimelineBlock
          key={index}
          block={block}
          laneHeight={laneHeight}
          label={customersById.get(block.visit.customerId)?.name}
          isUrgent={urgentTicketIds?.has(block.visit.ticketId)}
        />
      ))}
      {proposal && <View style={[styles.proposal, getExtentStyle(getExtent(axis, proposal))]} />}
    </View>
  );
}

function createStyles({ colors, radii }) {
  const fullHeight = { position: 'absolute', top: 0, bottom: 0 };
  return {
    timeline: { pointerEvents: 'none', borderRadius: radii.small, backgroundColor: colors.background },
    proposal: {
      ...fullHeight,
      zIndex: 2,
      borderWidth: 2,
      borderStyle: 'dashed',
      borderColor: colors.primary,
      borderRadius: radii.small,
    },
    nowLine: { ...fullHeight, top: -4, bottom: -4, width: 2, marginLeft: -1, backgroundColor: colors.error },
  };
}
