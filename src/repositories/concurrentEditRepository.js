import { getFieldGroup, listDifferingFields, pickFields, splitIntoGroups } from '@waydesk/domain';
import { readReferencedRecords } from './changeSubjectRepository';
import { findCurrentRecord } from './recordQueries';

/**
 * Finds what has changed in `fields` since a form was opened on `openedRecord`.
 * @returns {Promise<{ values: object, referencedRecords: Map<string, object> }>} the current values, in whole groups
 */
export async function readConcurrentChanges(workspace, resource, openedRecord, fields) {
  const record = await findCurrentRecord(workspace, resource, openedRecord);
  const changedFields = record ? listDifferingFields(pickFields(record, fields), openedRecord) : [];
  const values = pickFields(
    record ?? {},
    changedFields.flatMap((field) => getFieldGroup(resource, field)),
  );
  return { values, referencedRecords: await readReferencedRecords(workspace, [values]) };
}

/** @returns {object} those of `concurrentValues` that saving `formValues` would replace */
export function selectReplacedValues(resource, { openedRecord, concurrentValues, formValues }) {
  const replacedGroups = splitIntoGroups(resource, concurrentValues).filter((storedValues) => {
    const ownValues = pickFields(formValues, Object.keys(storedValues));
    return [openedRecord, storedValues].every((other) => listDifferingFields(ownValues, other).length > 0);
  });
  return Object.assign({}, ...replacedGroups);
}
