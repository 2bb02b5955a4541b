import { isManager } from '@waydesk/domain';
import { deleteDeskLink } from '../desks/sql.js';
import { findRow, insertRecord, updateRecord } from '../sync/records.js';
import {
  listDeskMembers,
  listInvitedUserIds,
  MEMBERS,
  renameSingleDeskUser,
  transferDeskOwnership,
  upsertUser,
} from './sql.js';

// What the dashboard and the admin command do to a desk's members. Each function takes the `write` of `runDeskWrite`.

export class LastManagerError extends Error {
  constructor(member) {
    super(`${member.email} is the desk's only manager; add another manager first`);
    this.name = 'LastManagerError';
  }
}

/**
 * Adds a member, or restores a removed one with `role`. A current member is left unchanged.
 * @returns {Promise<{ member: object, isNew: boolean }>} `isNew` is false for a current member
 */
export async function enrolMember(write, { email, displayName, role }) {
  const userId = await upsertUser(write.client, { email, displayName });
  const row = await findRow(write, MEMBERS, userId);
  if (!row) {
    const member = await insertRecord(write, MEMBERS, { id: userId, displayName, role, updatedAt: write.now });
    return { member, isNew: true };
  }
  if (!row.record.removedAt) return { member: row.record, isNew: false };
  return { member: await restoreMember(write, row.record, role), isNew: true };
}

export async function renameMember(write, member, displayName) {
  if (displayName === member.displayName) return member;
  await renameSingleDeskUser(write.client, member, displayName);
  return saveMember(write, member, { displayName });
}

export async function changeMemberRole(write, member, role) {
  if (role === member.role) return member;
  await transferManagement(write, member);
  return saveMember(write, member, { role });
}

export async function endMembership(write, member) {
  if (member.removedAt) return member;
  await transferManagement(write, member);
  await deleteDeskLink(write.client, member);
  write.events.unshift({ type: 'access_revoked', recipientId: member.userId });
  return saveMember(write, member, { removedAt: write.now, pushEndpoint: null });
}

export async function restoreMember(write, member, role = member.role) {
  return member.removedAt ? saveMember(write, member, { role, removedAt: null }) : member;
}

/** @returns {object | undefined} a current manager among `members`, other than `member` and `invitedUserIds` */
export function findOtherManager(members, member, invitedUserIds) {
  const excludedIds = [member.id, ...invitedUserIds];
  return members.find((other) => isManager(other) && !other.removedAt && !excludedIds.includes(other.id));
}

/** A desk always has a manager, and its owner is always one of its managers. */
async function transferManagement(write, member) {
  if (!isManager(member)) return;
  // An invitation can have a mistyped address, which only the operator could then correct.
  const invitedUserIds = write.member ? await listInvitedUserIds(write.client, write.deskId) : [];
  const successor = findOtherManager(await listDeskMembers(write.client, write.deskId), member, invitedUserIds);
  if (!successor) throw new LastManagerError(member);
  await transferDeskOwnership(write.client, { deskId: write.deskId, fromUserId: member.id, toUserId: successor.id });
}

function saveMember(write, member, changes) {
  return updateRecord(write, MEMBERS, member, { changes, updatedAt: write.now });
}
