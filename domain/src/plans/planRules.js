import { isManager } from '../members.js';
import { RuleError } from '../ruleError.js';

/** For creation, update and deletion. */
export function assertCanChangePlan({ member }) {
  if (!isManager(member)) {
    throw new RuleError('manager_required', `role ${member.role} cannot change maintenance plans`);
  }
}
