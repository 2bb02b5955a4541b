/** @import { Checklist } from '@services/api/recordTypes' */

/**
 * Lists the desk's checklists by name.
 * @returns {Promise<Checklist[]>}
 */
export async function listChecklists(workspace) {
  const checklists = await workspace.records.listRecords('checklists');
  return [...checklists].sort((first, second) => first.name.localeCompare(second.name));
}
