/** The real time plus `settings.clockOffsetMs`. Timers follow the adjusted time, so `advance` fires the due ones. */
export function createAdjustableClock(settings) {
  const timers = new Set();

  function now() {
    return Date.now() + settings.getSettings().clockOffsetMs;
  }

  function runTimer(timer) {
    cancelTimer(timer);
    timer.callback();
  }

  function scheduleTimer(timer) {
    clearTimeout(timer.handle);
    timer.handle = setTimeout(() => runTimer(timer), timer.dueAt - now());
  }

  function startTimer(callback, delayMs = 0) {
    const timer = { callback, dueAt: now() + delayMs };
    timers.add(timer);
    scheduleTimer(timer);
    return timer;
  }

  function cancelTimer(timer) {
    if (timers.delete(timer)) clearTimeout(timer.handle);
  }

  async function advance(durationMs) {
    settings.updateSettings({ clockOffsetMs: settings.getSettings().clockOffsetMs + durationMs });
    for (const timer of [...timers].sort((left, right) => left.dueAt - right.dueAt)) {
      // An earlier callback may have cancelled this timer.
      if (!timers.has(timer)) continue;
      if (timer.dueAt <= now()) runTimer(timer);
      else scheduleTimer(timer);
    }
  }

  return {
    now,
    setTimeout: startTimer,
    clearTimeout: cancelTimer,
    advance,
    reset: () => settings.updateSettings({ clockOffsetMs: 0 }),
  };
}
