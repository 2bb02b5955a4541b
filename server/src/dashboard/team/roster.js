import { isManager } from '@waydesk/domain';
import { findOtherManager } from '../../members/membership.js';
import { listDeskMembers, listInvitedUserIds, MEMBERS } from '../../members/sql.js';
import { listPhones } from '../../phones/rules.js';
import { createNotFoundError } from '../../sync/records.js';
import { runPageRead } from '../common/deskWork.js';
import { countHeldWork } from './sql.js';

/**
 * Lists a desk's members, removed ones too, by name. Each also has `phones`, `isInvited`, `isLastManager`, and the
 * `visitCount` and `ticketCount` that they hold.
 */
export async function listRoster(context, deskId) {
  const members = await listDeskMembers(context.pool, deskId);
  const invitedUserIds = await listInvitedUserIds(context.pool, deskId);
  const phones = await listPhones(context, deskId);
  const heldWorkCounts = await countHeldWork(context.pool, deskId);

  return members
    .map((member) => ({
      ...member,
      ...heldWorkCounts.find(({ userId }) => userId === member.userId),
      phones: phones.filter(({ userId }) => userId === member.userId),
      isInvited: invitedUserIds.includes(member.userId),
      isLastManager: isManager(member) && !findOtherManager(members, member, invitedUserIds),
    }))
    .sort((first, second) => first.displayName.localeCompare(second.displayName));
}

/** Gets one entry of the roster of the page's desk. */
export async function getRosterMember(context, response, userId) {
  const roster = await runPageRead(context, response, () => listRoster(context, response.locals.desk.id));
  const member = roster.find((candidate) => candidate.userId === userId);
  if (!member) throw createNotFoundError(MEMBERS, userId);
  return member;
}
