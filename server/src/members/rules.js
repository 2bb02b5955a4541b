import { assertCanChangeOwnRecord } from '@waydesk/domain';
import { mergePatch, savePatch } from '../sync/patches.js';
import { createReferenceError, getReferencedRecord } from '../sync/records.js';
import { MEMBERS, updateUserDisplayName } from './sql.js';

export async function updateMember(write, userId, body) {
  const patch = await mergePatch(write, MEMBERS, userId, body);
  assertCanChangeOwnRecord({ member: write.member, userId });
  if (patch.changes.displayName) await updateUserDisplayName(write.client, userId, patch.changes.displayName);
  return savePatch(write, patch);
}

/** Checks that the body's `field` names a current member. */
export async function assertCanAssignMember(write, field, userId) {
  const member = await getReferencedRecord(write, MEMBERS, field, userId);
  if (member?.removedAt) throw createReferenceError(field, userId);
}
