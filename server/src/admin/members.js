import { resolveAccountEmail } from '../auth/email.js';
import { changeMemberRole, endMembership, enrolMember, renameMember } from '../members/membership.js';
import { listDeskMembers } from '../members/sql.js';
import { runDeskWrite } from '../sync/deskWrite.js';

/**
 * Adds a member, brings back a removed one, or changes a current member's name and role.
 * @returns {Promise<{ member: object, isNew: boolean }>} `isNew` is false for a current member
 */
export function addMember(context, deskId, { email, name: displayName, role }) {
  return runDeskWrite(context, { deskId }, async (write) => {
    const { member, isNew } = await enrolMember(write, { email, displayName, role });
    const renamedMember = await renameMember(write, member, displayName);
    return { member: await changeMemberRole(write, renamedMember, role), isNew };
  });
}

export function removeMember(context, deskId, typedEmail) {
  return runDeskWrite(context, { deskId }, async (write) => {
    const email = await resolveAccountEmail(write.client, typedEmail);
    const members = await listDeskMembers(write.client, deskId);
    const member = members.find((candidate) => candidate.email === email);
    if (!member) throw new Error(`${email} is not a member of this desk; list-members shows them`);
    return endMembership(write, member);
  });
}
