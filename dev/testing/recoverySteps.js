import { planRecovery, recoverOperation } from '@repositories/recovery/recoveryRepository';

export async function reconnectPhone(phone) {
  await phone.setOnline(true);
  await phone.waitUntilIdle();
}

export function findFirstFailure(phone) {
  return phone.workspace.queue.listOperations().find(({ isFailed }) => isFailed);
}

/** @returns {Promise<string[]>} the actions that the card of the first refused operation offers */
export async function listOfferedActions(phone) {
  return (await planRecovery(phone.workspace, findFirstFailure(phone))).actions;
}

/**
 * Takes `action`, or by default the main one.
 * @returns {Promise<string|undefined>} what `recoverOperation` resolves to, once sync has settled
 */
export async function recoverFirstFailure(phone, action, input) {
  const chosenAction = action ?? (await listOfferedActions(phone))[0];
  const result = await recoverOperation(phone.workspace, findFirstFailure(phone).id, chosenAction, input);
  await phone.waitUntilIdle();
  return result;
}
