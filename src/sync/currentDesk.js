import { createEmitter } from '@services/emitter';

const RESOURCE = 'desk-settings';
const SYNCED_FIELDS = ['name', 'currency', 'countryCode', 'distanceUnit'];

/**
 * Keeps the SYNCED_FIELDS of `storedDesk` equal to the cached settings. Without a cached record they keep their last
 * values, which are undefined for `countryCode` and `distanceUnit` until a manager sets them.
 */
export function createCurrentDesk(cache, storedDesk) {
  const changes = createEmitter();
  let desk = storedDesk;

  function applySettings(settings) {
    const changedFields = SYNCED_FIELDS.filter((field) => settings && settings[field] !== (desk[field] ?? null));
    if (changedFields.length === 0) return;
    desk = { ...desk, ...Object.fromEntries(changedFields.map((field) => [field, settings[field]])) };
    changes.emit();
  }

  cache.subscribeToChanges((resources) => {
    if (resources.includes(RESOURCE)) applySettings(cache.peekRecord(RESOURCE, desk.id));
  });

  return {
    getDesk: () => desk,
    loadSettings: async () => applySettings(await cache.getRecord(RESOURCE, desk.id)),
    subscribe: changes.subscribe,
  };
}
