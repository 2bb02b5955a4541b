const MILEAGE_FIELDS = ['mileageKm', 'mileageSource'];

const FIELD_GROUPS = {
  visits: [['address', 'lat', 'lng'], ['plannedStart', 'plannedEnd'], MILEAGE_FIELDS],
  costs: [['quantity', 'unitPrice']],
  tasks: [['done', 'doneAt']],
};

/** @returns {string[]} the fields that are sent and merged together with `field`, itself included */
export function getFieldGroup(resource, field) {
  return FIELD_GROUPS[resource]?.find((group) => group.includes(field)) ?? [field];
}

export function hasChangedField(record, changes, field) {
  return changes[field] !== undefined && changes[field] !== record[field];
}

export function hasChangedFields(record, changes) {
  return Object.keys(changes).some((field) => hasChangedField(record, changes, field));
}

export function canReplaceMileage(visit, mileageSource) {
  return mileageSource === 'manual' || visit.mileageSource !== 'manual';
}

/** @returns {string} `updatedAt`, or the server's time if that is earlier, as ISO UTC with milliseconds */
export function clampUpdatedAt(updatedAt, serverTimeMs) {
  return new Date(Math.min(Date.parse(updatedAt), serverTimeMs)).toISOString();
}

/**
 * Last-write-wins per field group; a tie goes to this edit, the later arrival.
 * Between mileage of different sources, manual wins whatever the times.
 * @param {object} edit
 * @param {string} edit.resource route name
 * @param {object} edit.record the stored record
 * @param {Record<string, string>} [edit.fieldUpdatedAt] when each field was last edited; empty for a new record
 * @param {object} edit.changes the edited fields, without `updatedAt`
 * @param {string} edit.updatedAt from `clampUpdatedAt`
 * @returns {{ acceptedChanges: object, supersededFields: string[], fieldUpdatedAt: Record<string, string> }}
 */
export function mergeFields({ resource, record, fieldUpdatedAt = {}, changes, updatedAt }) {
  const result = { acceptedChanges: {}, supersededFields: [], fieldUpdatedAt: { ...fieldUpdatedAt } };

  for (const [field, value] of Object.entries(changes)) {
    const isMileage = MILEAGE_FIELDS.includes(field);
    if (isMileage && !canReplaceMileage(record, changes.mileageSource)) continue;

    const replacesGpsMileage = isMileage && record.mileageSource === 'gps' && changes.mileageSource === 'manual';
    const hasLaterEdit = getFieldGroup(resource, field).some((groupField) => fieldUpdatedAt[groupField] > updatedAt);
    if (hasLaterEdit && !replacesGpsMileage) {
      result.supersededFields.push(field);
    } else {
      result.acceptedChanges[field] = value;
      result.fieldUpdatedAt[field] = updatedAt;
    }
  }
  return result;
}
