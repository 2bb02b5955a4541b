import pLimit from 'p-limit';
import { createJsonStorage } from '../storage/jsonStorage';
import { describeError } from './describeError';

const LOG_KEY = 'log';
const MAX_ENTRY_COUNT = 100;

/**
 * @typedef {object} LogEntry
 * @property {'info'|'warn'|'error'} level
 * @property {string} message
 * @property {import('./describeError').ErrorDescription} [error]
 * @property {number} count how often it has occurred
 * @property {string} firstAt
 * @property {string} lastAt
 */

/**
 * Keeps the latest distinct entries on the phone. A repetition is counted, so a retry loop cannot displace other entries.
 * @returns {import('../device/interfaces').Logger}
 */
export function createLogger({ keyValueStorage, clock }) {
  const logger = {
    info: (message, error) => writeEntry('info', message, error),
    warn: (message, error) => writeEntry('warn', message, error),
    error: (message, error) => writeEntry('error', message, error),
    readEntries,
  };
  const jsonStorage = createJsonStorage(keyValueStorage, logger);
  const runExclusive = pLimit(1);
  let entries = [];
  let isLoaded = false;

  function addEntry(level, message, error) {
    const time = new Date(clock.now()).toJSON();
    const description = error === undefined ? {} : { error: describeError(error) };
    entries = mergeEntries([...entries, { level, message, ...description, count: 1, firstAt: time, lastAt: time }]);
  }

  async function loadEntries() {
    if (isLoaded) return;
    isLoaded = true;
    try {
      const storedEntries = await jsonStorage.readValue(LOG_KEY);
      entries = mergeEntries([...(storedEntries ?? []), ...entries]);
    } catch (error) {
      addEntry('warn', 'log read failed', error);
    }
  }

  async function saveEntries() {
    await loadEntries();
    try {
      await jsonStorage.writeValue(LOG_KEY, entries);
    } catch (error) {
      // The entries stay in memory, and the next write stores them.
      addEntry('warn', 'log write failed', error);
    }
  }

  function writeEntry(level, message, error) {
    addEntry(level, message, error);
    if (runExclusive.pendingCount === 0) runExclusive(saveEntries);
  }

  async function readEntries() {
    await runExclusive(saveEntries);
    return entries;
  }

  return logger;
}

function mergeEntries(entries) {
  const entriesByContent = new Map();
  for (const entry of entries) {
    const content = JSON.stringify([entry.level, entry.message, entry.error]);
    const earlier = entriesByContent.get(content);
    entriesByContent.delete(content);
    entriesByContent.set(
      content,
      earlier ? { ...entry, count: earlier.count + entry.count, firstAt: earlier.firstAt } : entry,
    );
  }
  return [...entriesByContent.values()].slice(-MAX_ENTRY_COUNT);
}
