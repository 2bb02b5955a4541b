import { isManager } from '@waydesk/domain';
import { resolveAccountEmail } from '../auth/email.js';
import { deleteDeskLink } from '../desks/sql.js';
import { MEMBERS } from '../members/sql.js';
import { runDeskWrite } from '../sync/deskWrite.js';
import { findRow, insertRecord, updateRecord } from '../sync/records.js';
import { listDeskMembers, transferDeskOwnership, upsertUser } from './sql.js';

/**
 * Adds a member, brings back a removed one, or changes a current member's name and role.
 * @returns {Promise<{ member: object, isNew: boolean }>} `isNew` is false for a current member
 */
export function addMember(context, deskId, { email, name: displayName, role }) {
  return runDeskWrite(context, { deskId }, async (write) => {
    const userId = await upsertUser(write.client, { email, displayName });
    const row = await findRow(write, MEMBERS, userId);
    if (!row) {
      const member = await insertRecord(write, MEMBERS, { id: userId, displayName, role, updatedAt: write.now });
      return { member, isNew: true };
    }

    if (role !== 'manager') await transferManagement(write, row.record);
    const changes = { displayName, role, removedAt: null };
    const member = await updateRecord(write, MEMBERS, row.record, { changes, updatedAt: write.now });
    return { member, isNew: row.record.removedAt !== null };
  });
}

export function removeMember(context, deskId, typedEmail) {
  return runDeskWrite(context, { deskId }, async (write) => {
    const email = await resolveAccountEmail(write.client, typedEmail);
    const members = await listDeskMembers(write.client, deskId);
    const member = members.find((candidate) => candidate.email === email);
    if (!member) throw new Error(`${email} is not a member of this desk; list-members shows them`);
    if (member.removedAt) return member;

    await transferManagement(write, member);
    await deleteDeskLink(write.client, member);
    write.events.unshift({ type: 'access_revoked', recipientId: member.userId });
    const changes = { removedAt: write.now, pushEndpoint: null };
    return updateRecord(write, MEMBERS, member, { changes, updatedAt: write.now });
  });
}

/** A desk always has a manager, and its owner is always one of its managers. */
async function transferManagement(write, member) {
  const members = await listDeskMembers(write.client, write.deskId);
  const successor = members.find((other) => isManager(other) && !other.removedAt && other.id !== member.id);
  if (!successor) throw new Error(`${member.email} is the desk's only manager; add another manager first`);
  await transferDeskOwnership(write.client, { deskId: write.deskId, fromUserId: member.id, toUserId: successor.id });
}
