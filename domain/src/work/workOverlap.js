import { compareByEarliestOccurrence } from './workItemOrder.js';

const MINUTE_MS = 60_000;

/**
 * Gives each time entry and timed trip its `overlapMinutes`: those that an earlier item of the same member also spans.
 * @param {import('./workItems.js').WorkItem[]} items
 * @returns {import('./workItems.js').WorkItem[]} earliest first
 */
export function addOverlapMinutes(items) {
  const latestEndMsByUserId = new Map();
  return [...items].sort(compareByEarliestOccurrence).map((item) => {
    if (!item.interval) return item;
    const { startMs, endMs } = item.interval;
    const latestEndMs = latestEndMsByUserId.get(item.userId) ?? startMs;
    latestEndMsByUserId.set(item.userId, Math.max(latestEndMs, endMs));

    const overlapMs = Math.min(latestEndMs, endMs) - startMs;
    // Durations are whole minutes, so an overlap of less than one is rounding.
    const spannedMinutes = overlapMs < MINUTE_MS ? 0 : Math.round(overlapMs / MINUTE_MS);
    // The interval includes the item's break, which is not counted in the first place.
    return { ...item, overlapMinutes: Math.min(spannedMinutes, item.minutes ?? item.travelMinutes) };
  });
}
