import { getAxisPosition } from './dayAxis';

/** @import { Booking } from './availability' */
/** @import { DayAxis } from './dayAxis' */

/**
 * @typedef {{ left: number, width: number, isCutAtStart: boolean, isCutAtEnd: boolean }} Extent
 * @typedef {Booking & Extent & { laneIndex: number }} Block
 */

const MIN_BLOCK_WIDTH = 0.02;
// Further overlapping visits share the last lane, which bounds the height of a row.
const MAX_LANE_COUNT = 4;

/**
 * A very short interval is widened, so that it stays visible.
 * @param {DayAxis} axis
 * @returns {Extent}
 */
export function getExtent(axis, { startMs, endMs }) {
  const left = Math.min(getAxisPosition(axis, startMs), 1 - MIN_BLOCK_WIDTH);
  const width = Math.max(getAxisPosition(axis, endMs) - left, MIN_BLOCK_WIDTH);
  return { left, width, isCutAtStart: startMs < axis.startMs, isCutAtEnd: endMs > axis.endMs };
}

/**
 * Positions one member's bookings. Those that overlap get different lanes.
 * @param {DayAxis} axis
 * @param {Booking[]} bookings earliest first
 * @returns {{ blocks: Block[], laneCount: number }}
 */
export function layOutBlocks(axis, bookings) {
  const laneEndsMs = [];
  const blocks = bookings.map((booking) => {
    const freeLaneIndex = laneEndsMs.findIndex((endMs) => endMs <= booking.startMs);
    const laneIndex = freeLaneIndex === -1 ? Math.min(laneEndsMs.length, MAX_LANE_COUNT - 1) : freeLaneIndex;
    laneEndsMs[laneIndex] = Math.max(laneEndsMs[laneIndex] ?? 0, booking.endMs);
    return { ...booking, ...getExtent(axis, booking), laneIndex };
  });
  return { blocks, laneCount: Math.max(laneEndsMs.length, 1) };
}

/**
 * Lists the blocks that a press at `position` can mean. Each block's target is at least `targetWidth` wide. A block
 * under the finger wins over a neighbour's target, unless that neighbour is too narrow to aim at.
 * @param {Block[]} blocks
 */
export function findPressedBlocks(blocks, position, targetWidth) {
  const isWithin = ({ left, width }, minWidth) =>
    Math.abs(position - left - width / 2) <= Math.max(width, minWidth) / 2;
  const nearBlocks = blocks.filter((block) => isWithin(block, targetWidth));
  const likelyBlocks = nearBlocks.filter((block) => isWithin(block, 0) || block.width < targetWidth / 2);
  return likelyBlocks.length > 0 ? likelyBlocks : nearBlocks;
}
