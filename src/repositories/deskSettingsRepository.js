import { buildDefaultDeskSettings } from '@waydesk/domain';

/** @returns {Promise<import('@services/api/recordTypes').DeskSettings>} the defaults until the record is downloaded */
export async function getDeskSettings(workspace) {
  const settings = await workspace.records.getRecord('desk-settings', workspace.deskId);
  return settings ?? buildDefaultDeskSettings(workspace.desk);
}
