import { createLogger } from '@services/logging/createLogger';
import { createFakeKeyValueStorage } from './createFakeKeyValueStorage';
import { createManualClock } from './createManualClock';
import { createMemoryStore } from './createMemoryStore';

/** The real logger on a store of its own, so that its writes do not use up a test's injected storage failures. */
export function createInMemoryLogger(clock = createManualClock()) {
  return createLogger({ keyValueStorage: createFakeKeyValueStorage(createMemoryStore()), clock });
}
