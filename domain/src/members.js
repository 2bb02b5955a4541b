import { RuleError } from './ruleError.js';

export function isManager(member) {
  return member.role === 'manager';
}

export function isManagerOrUser(member, userId) {
  return isManager(member) || member.userId === userId;
}

export function assertIsActiveMember({ member }) {
  if (member.removedAt) {
    throw new RuleError('membership_removed', `user ${member.userId} was removed from the desk`);
  }
}

/** Guards a profile or saved filter, which not even a manager changes for another `userId`. */
export function assertCanChangeOwnRecord({ member, userId }) {
  if (member.userId !== userId) {
    throw new RuleError('not_own_record', `user ${member.userId} cannot change the record of user ${userId}`);
  }
}
