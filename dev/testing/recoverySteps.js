import { recoverOperation } from '@repositories/recovery/recoveryRepository';

export async function reconnectPhone(phone) {
  await phone.setOnline(true);
  await phone.waitUntilIdle();
}

/** @returns {Promise<string|undefined>} what `recoverOperation` resolves to, once sync has settled */
export async function recoverFirstFailure(phone) {
  const failedOperation = phone.workspace.queue.listOperations().find(({ isFailed }) => isFailed);
  const result = await recoverOperation(phone.workspace, failedOperation.id);
  await phone.waitUntilIdle();
  return result;
}
