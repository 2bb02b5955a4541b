import { createInMemoryBackend } from '../fakes/backend/createInMemoryBackend';
import { decodeBase64 } from '../fakes/base64';
import { createManualClock } from '../fakes/createManualClock';
import { buildDeskSettings, CUSTOMER, DESK, MANAGER, TECHNICIAN } from './recordFactories';
import { IMAGE_BASE64 } from './testImages';

/**
 * Creates an in-memory backend with TECHNICIAN, MANAGER and `records`. CUSTOMER is added if a record refers to it,
 * the desk's settings default to kilometres, and an image is stored for every `photoKeys`, `imageKey` and `logoKey`.
 * @param {{ records?: Record<string, object[]>, desk?: object, clock?: object }} [options]
 */
export function createTestBackend({ records = {}, desk, clock = createManualClock() } = {}) {
  const allRecords = Object.values(records).flat();
  const defaultCustomers = allRecords.some(({ customerId }) => customerId === CUSTOMER.id) ? [CUSTOMER] : [];
  const imageKeys = allRecords.flatMap(({ photoKeys, imageKey, logoKey }) => photoKeys ?? imageKey ?? logoKey ?? []);
  const { name, currency } = { ...DESK, ...desk };
  return createInMemoryBackend({
    clock,
    desk: { ...DESK, ...desk },
    records: {
      'desk-settings': [buildDeskSettings({ name, currency, distanceUnit: 'km' })],
      ...records,
      members: [TECHNICIAN, MANAGER, ...(records.members ?? [])],
      customers: [...defaultCustomers, ...(records.customers ?? [])],
    },
    images: Object.fromEntries(imageKeys.map((key) => [key, decodeBase64(IMAGE_BASE64)])),
  });
}
