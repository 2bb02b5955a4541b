/** Stores the startup snapshot of a record cache. It is used only while `hasVisits()`, since it is a copy of them. */
export function createStartupSnapshotStorage({ jsonStorage, key, hasVisits }) {
  let storedText = null;

  async function readSnapshot() {
    if (!hasVisits()) return null;
    const snapshot = await jsonStorage.readValue(key);
    storedText = JSON.stringify(snapshot);
    return snapshot;
  }

  async function writeSnapshot(snapshot) {
    const text = JSON.stringify(snapshot);
    if (!hasVisits() || text === storedText) return;
    await jsonStorage.writeValue(key, snapshot);
    storedText = text;
  }

  function removeSnapshot() {
    storedText = null;
    return jsonStorage.removeByPrefix(key);
  }

  return { readSnapshot, writeSnapshot, removeSnapshot };
}
