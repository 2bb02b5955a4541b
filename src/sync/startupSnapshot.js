const DAY_MS = 86_400_000;
// It outlasts a long weekend.
const VALID_DAY_COUNT = 5;

/**
 * Keeps what the first screen shows under one storage key, so that a start need not read every visit before its first
 * paint. It only stands in until the records are read; no command uses it.
 */
export function createStartupSnapshot({ services: { appInfo, clock }, cache, records }) {
  let storedSnapshot = null;
  let isCurrent = true;

  records.subscribe(() => {
    isCurrent = false;
  });

  async function loadSnapshot() {
    storedSnapshot = await cache.readStartupSnapshot();
  }

  /** Returns the stored content, or null once it has expired or any record has changed. */
  function getContent() {
    // Another version of the app may have stored another shape.
    if (!isCurrent || storedSnapshot?.appVersion !== appInfo.version) return null;
    const { period, content } = storedSnapshot;
    return clock.now() >= period.startMs && clock.now() < period.endMs ? content : null;
  }

  /** @param {(period: { startMs: number, endMs: number }) => Promise<object>} readContent for a start in `period` */
  async function saveSnapshot(readContent) {
    // The period starts at a whole day, so that unchanged content is written once a day at most.
    const startMs = Math.floor(clock.now() / DAY_MS) * DAY_MS;
    const period = { startMs, endMs: startMs + VALID_DAY_COUNT * DAY_MS };
    const snapshot = { appVersion: appInfo.version, period, content: await readContent(period) };
    await cache.saveStartupSnapshot(snapshot);
  }

  return { loadSnapshot, getContent, saveSnapshot };
}
