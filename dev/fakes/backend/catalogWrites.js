import { assertCanWrite, RuleError } from '@waydesk/domain';

/** Writes a checklist or price item. The app has no reducers for them, because phones only read them. */
export function applyCatalogWrite({ tables, member, kind, resource, recordId, body, updatedAt }) {
  const row = tables.findRow(resource, recordId);
  if (kind === 'create' && row) throw new RuleError('duplicate_id', `${resource} already has id ${recordId}`);
  if (kind === 'delete' && row?.isDeleted) return undefined;
  const record = kind === 'create' ? body : tables.requireRecord(resource, recordId);
  assertCanWrite({ member, kind, resource, record, changes: body }, {});

  if (kind === 'delete') return tables.deleteRecord(resource, record);
  const { baseChangedAt, ...changes } = body;
  return { ...tables.saveRecord(resource, { ...record, ...changes, updatedAt }), relatedRecords: {} };
}
