import { openPhoneWithTicket } from './openTestPhone';
import { addPhotoComment } from './operationFactories';

/** The phone is online, but its comment has not got through. */
export async function openPhoneWithUnsentComment(options) {
  const { phone, ticket } = await openPhoneWithTicket(options);
  phone.network.failRequests('POST /comments');
  await addPhotoComment(phone.workspace, ticket);
  await phone.waitUntilIdle();
  phone.network.clearFaults();
  return phone;
}

export async function listKeys({ services }, prefix) {
  return (await services.keyValueStorage.getAllKeys()).filter((key) => key.startsWith(prefix));
}
