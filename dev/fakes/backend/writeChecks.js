import { ENTRY_RESOURCES } from '@repositories/entryRepository';
import * as rules from '@waydesk/domain';

/** Throws unless every record and image that `fields` names exists. */
export function assertReferencesExist({ tables, images, resource }, fields) {
  const missingField =
    rules
      .listReferences(resource, fields)
      .find((reference) => !isUsable(tables.findRecord(reference.resource, reference.id)))?.field ??
    ['photoKeys', 'imageKey'].find((field) => [fields[field] ?? []].flat().some((key) => !images.has(key)));
  if (missingField) {
    const message = `${missingField} ${fields[missingField]} does not exist`;
    throw new rules.RuleError('reference_not_found', message, { field: missingField });
  }
  const mediaKeys = fields.workSummary
    ? rules.listSummaryMediaKeys(fields.workSummary).filter((key) => !images.has(key))
    : [];
  if (mediaKeys.length > 0) {
    const details = { field: 'workSummary', mediaKeys };
    throw new rules.RuleError('reference_not_found', `media ${mediaKeys} does not exist`, details);
  }
}

function isUsable(record) {
  return record !== null && !record.removedAt;
}

/**
 * Loads what the write's assertion in @waydesk/domain needs, and calls it.
 * @param {object} write
 * @param {object} write.record the stored record, or the new one for a create
 * @param {object} [write.changes] the fields that won the merge, or the body of a visit action
 */
export function assertCanWrite(tables, write) {
  const { member, record, changes } = write;
  const countRecords = (resource) => tables.listRecords(resource).filter((row) => row.customerId === record.id).length;
  try {
    rules.assertCanWrite(write, {
      ticket: tables.findRecord('tickets', { ...record, ...changes }.ticketId),
      ticketCount: countRecords('tickets'),
      visitCount: countRecords('visits'),
      contractCount: countRecords('contracts'),
      planCount: countRecords('maintenance-plans'),
      serverTimeMs: write.clock.now(),
      hasEntries: ENTRY_RESOURCES.flatMap(tables.listRecords).some((entry) => entry.visitId === record.id),
      activeVisit: tables
        .listRecords('visits')
        .find((visit) => visit.technicianId === member.userId && rules.isVisitActive(visit)),
    });
  } catch (error) {
    const { ticketId, visitId } = error.details ?? {};
    const row = tables.findRow(visitId ? 'visits' : 'tickets', visitId ?? ticketId);
    if (row) error.details.changedBy = row.fieldEdits.status?.authorIds[0];
    throw error;
  }
}
