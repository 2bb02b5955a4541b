import { listOfferedActions, takeOfferedAction } from './actions/recoveryActions';
import { describeOperation } from './deliveryInvariants';

// An action can uncover another obstacle, which has an action of its own.
const MAX_ACTIONS_PER_OPERATION = 4;

/**
 * Takes the actions that the phone offers until it offers none. No action may be refused for the cause that it was
 * offered for.
 * @param {() => Promise<void>} settle syncs every phone
 */
export async function findRecoveryViolations(phone, { random, runLog }, settle) {
  const maxActionCount = MAX_ACTIONS_PER_OPERATION * phone.getWorkspace().queue.listOperations().length;
  for (let actionCount = 0; actionCount <= maxActionCount; actionCount += 1) {
    const workspace = phone.getWorkspace();
    const offers = await listOfferedActions(workspace);
    if (offers.length === 0) return [];

    const offer = random.drawItem(offers);
    const earlierIds = workspace.queue.listOperations().map(({ id }) => id);
    await takeOfferedAction({ workspace, runLog, phone }, offer);
    await settle();
    const newOperations = phone
      .getWorkspace()
      .queue.listOperations()
      .filter(({ id }) => !earlierIds.includes(id));
    if (newOperations.some((operation) => isRefusedAgain(operation, offer))) {
      return [`${describeOperation(offer.operation)} was refused again after ${offer.action}`];
    }
  }
  return [`phone ${phone.name} still offers actions after ${maxActionCount} of them`];
}

/** Without an obstacle, the app has said that the operation can be sent as it is. */
function isRefusedAgain({ kind, recordId, payload, isFailed, lastError }, { operation, obstacle }) {
  const isSameWrite =
    kind === operation.kind && recordId === operation.recordId && payload?.updatedAt === operation.payload?.updatedAt;
  if (!isFailed || !isSameWrite) return false;
  return !obstacle || (lastError.code === obstacle.code && lastError.details.field === obstacle.details.field);
}
