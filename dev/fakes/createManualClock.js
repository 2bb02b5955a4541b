import { setImmediate as waitForPendingPromises } from 'node:timers/promises';

/** A clock that moves only when told to. `advance` runs the due timers in order, each at its own time. */
export function createManualClock(startTime = '2027-01-12T09:00:00.000Z') {
  const timers = new Set();
  let nowMs = new Date(startTime).getTime();

  function setTimeout(callback, delayMs = 0) {
    const timer = { callback, dueAt: nowMs + Math.max(delayMs, 0) };
    timers.add(timer);
    return timer;
  }

  function findNextTimer(endMs) {
    return [...timers].filter((timer) => timer.dueAt <= endMs).sort((left, right) => left.dueAt - right.dueAt)[0];
  }

  async function advance(durationMs) {
    const endMs = nowMs + durationMs;
    await waitForPendingPromises();
    for (let timer = findNextTimer(endMs); timer; timer = findNextTimer(endMs)) {
      timers.delete(timer);
      nowMs = Math.max(nowMs, timer.dueAt);
      timer.callback();
      // An async callback may set its next timer only after an await.
      await waitForPendingPromises();
    }
    nowMs = endMs;
  }

  /** As on a suspended phone, no timer runs meanwhile, and the overdue ones run once at the end. */
  function skipTime(durationMs) {
    nowMs += durationMs;
    return advance(0);
  }

  return {
    now: () => nowMs,
    setTimeout,
    clearTimeout: (timer) => timers.delete(timer),
    advance,
    skipTime,
    getTimerCount: () => timers.size,
  };
}
