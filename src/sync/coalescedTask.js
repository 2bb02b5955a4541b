/**
 * Runs `task` one at a time. Any number of requests during a run cause one more run.
 * @param {() => Promise<void>} task
 * @param {(error: Error) => void} onError receives what `task` throws; `requestRun` never rejects
 */
export function createCoalescedTask(task, onError) {
  let activeRun = null;
  let isRunRequested = false;

  async function runWhileRequested() {
    while (isRunRequested) {
      isRunRequested = false;
      try {
        await task();
      } catch (error) {
        onError(error);
      }
    }
    activeRun = null;
  }

  /** Resolves when no run is active or requested. */
  function requestRun() {
    isRunRequested = true;
    // The run starts in a microtask, so that `activeRun` is set before `task` can request another.
    activeRun ??= Promise.resolve().then(runWhileRequested);
    return activeRun;
  }

  return { requestRun, waitUntilIdle: async () => activeRun, isRunning: () => activeRun !== null };
}
