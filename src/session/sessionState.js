import { createEmitter } from '@services/emitter';

/**
 * @typedef {object} SessionState
 * @property {'loading'|'signedOut'|'needsDesk'|'ready'} status
 * @property {object|null} user
 * @property {object|null} desk follows its synced settings; set with status 'needsDesk' while the link awaits `enterDesk`
 * @property {import('@sync/workspace').Workspace|null} workspace stays open while the phone is locked
 * @property {import('@services/storage/accountStorage').LockReason|null} lockReason set when the status is 'signedOut'
 *   because the server refused the refresh token
 * @property {boolean} awaitsDownload the records were deleted while the desk's screens were open; until `enterDesk`
 * @property {object|null} removedDesk the desk that removed the user, until `dismissRemovedDesk`
 * @property {Error|null} loadError why `restoreSession` could not read the phone's storage
 */

/** @type {SessionState} */
export const SIGNED_OUT_STATE = {
  status: 'signedOut',
  user: null,
  desk: null,
  workspace: null,
  lockReason: null,
  awaitsDownload: false,
  removedDesk: null,
  loadError: null,
};

export function createSessionState() {
  const changes = createEmitter();
  let state = { ...SIGNED_OUT_STATE, status: 'loading' };

  /** @returns {SessionState} */
  function getState() {
    return state;
  }

  /** @param {Partial<SessionState>} stateChanges */
  function setState(stateChanges) {
    state = { ...state, ...stateChanges };
    changes.emit();
  }

  return { getState, setState, subscribe: changes.subscribe };
}
