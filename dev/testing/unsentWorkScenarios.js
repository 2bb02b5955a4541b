import { addPhotoComment } from './operationFactories';
import { DESK, TECHNICIAN } from './recordFactories';

export const TECHNICIAN_SCOPE = { userId: TECHNICIAN.id, deskId: DESK.id };

/** Queues a comment with a photo, which stays unsent until `phone.network.clearFaults()`. */
export async function queueUnsentComment(phone, ticket) {
  phone.network.failRequests('POST /comments');
  const photos = await addPhotoComment(phone.workspace, ticket);
  await phone.waitUntilIdle();
  return photos;
}

/** Lists the storage keys of DESK, except the cache's state, which a cleared cache keeps with no cursors. */
export async function listDeskKeys({ keyValueStorage }) {
  const keys = await keyValueStorage.getAllKeys();
  return keys.filter((key) => key.includes(DESK.id) && !key.endsWith(`${DESK.id}:state`));
}
