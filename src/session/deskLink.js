import { linkDesk, unlinkDesk } from '@services/api/deskApi';
import { normalizeTypedIdentifier } from '@waydesk/domain';
import { leaveDesk, saveAccount } from './activeAccount';

// Each function takes the SessionContext first.

export async function connectDesk(context, deskIdentifier) {
  const { user } = context.getState();
  const desk = await linkDesk(context.apiClients.openClient(user.id), normalizeTypedIdentifier(deskIdentifier));
  await saveAccount(context, { user, desk }, 'needsDesk');
}

/** Shows the desk's screens. The phone may have been locked since the user pressed the button. */
export function enterDesk({ getState, setState }) {
  const { workspace, lockReason } = getState();
  if (workspace && !lockReason) setState({ status: 'ready', awaitsDownload: false });
}

export async function disconnectDesk(context) {
  const { user, desk } = context.getState();
  await unlinkDesk(context.apiClients.openClient(user.id), desk.id);
  await leaveDesk(context, { user, desk: null });
}

/** If storage fails here, the next request is refused the same way and repeats the attempt. */
export async function handleRemoval(context, refusedWorkspace) {
  const { user, desk, workspace, lockReason } = context.getState();
  if (!workspace || workspace !== refusedWorkspace || lockReason) return;
  await leaveDesk(context, { user, desk: null, removedDesk: desk });
}

export function dismissRemovedDesk(context) {
  const { user, lockReason } = context.getState();
  return saveAccount(context, { user, desk: null, lockReason });
}
