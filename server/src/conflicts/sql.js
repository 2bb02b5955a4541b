import { prepareStatement } from '../database/statement.js';
import { INSTANT, JSON_DOCUMENT, PLAIN } from '../sync/fieldTypes.js';
import { defineRecordTable } from '../sync/recordTable.js';

export const CONFLICTS = defineRecordTable({
  resource: 'conflicts',
  fields: {
    userId: PLAIN,
    resource: PLAIN,
    recordId: PLAIN,
    kind: PLAIN,
    lostValues: JSON_DOCUMENT,
    record: JSON_DOCUMENT,
    replacedBy: PLAIN,
    replacedAt: INSTANT,
  },
});

const selectOwnConflicts = prepareStatement(`
  SELECT ${CONFLICTS.recordSql} AS conflict FROM conflicts
  WHERE record_id = $1 AND desk_id = $2 AND user_id = $3 AND deleted_at IS NULL`);

/** Lists the writer's conflicts on one record. */
export async function listOwnConflicts(write, recordId) {
  const { rows } = await write.client.query(selectOwnConflicts([recordId, write.deskId, write.member.userId]));
  return rows.map((row) => row.conflict);
}
