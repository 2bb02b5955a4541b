import { isManager } from './members.js';
import { RuleError } from './ruleError.js';

/**
 * For any write of a checklist or price item. These are edited online, so a concurrent edit is refused, not merged.
 * @param {object} write
 * @param {object} [write.record] the stored record
 * @param {string} [write.baseChangedAt] the version of `record` that the member saw; by default the current one
 */
export function assertCanChangeCatalog({ member, record, baseChangedAt }) {
  if (!isManager(member)) {
    throw new RuleError('manager_required', `role ${member.role} cannot change checklists or price items`);
  }
  if (baseChangedAt && Date.parse(baseChangedAt) !== Date.parse(record.changedAt)) {
    const message = `record ${record.id} has changedAt ${record.changedAt}, not baseChangedAt ${baseChangedAt}`;
    throw new RuleError('record_changed', message);
  }
}
