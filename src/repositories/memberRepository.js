import { defineCommand } from './defineCommand';
import { updateRecord } from './recordCommands';
import { requireRecord } from './recordQueries';

/** @import { Member } from '@services/api/recordTypes' */

/**
 * Includes removed members, whose names stay on their past work.
 * @returns {Promise<Member[]>}
 */
export async function listMembers(workspace) {
  const members = await workspace.records.listRecords('members');
  return [...members].sort((first, second) => first.displayName.localeCompare(second.displayName));
}

/**
 * Until the members are downloaded, the signed-in account stands for the member.
 * @returns {Promise<Member>}
 */
export async function getCurrentMember(workspace) {
  return (await workspace.records.getRecord('members', workspace.userId)) ?? buildAccountMember(workspace);
}

export function buildAccountMember({ user, desk }) {
  return { ...user, userId: user.id, deskId: desk.id, role: desk.role, removedAt: null };
}

export const updateDisplayName = defineCommand(async (workspace, displayName) => {
  const member = await requireRecord(workspace, 'members', workspace.userId);
  await updateRecord(workspace, 'members', member, { displayName });
});
