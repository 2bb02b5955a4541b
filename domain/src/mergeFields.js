import {
  getFieldGroup,
  hasChangedFields,
  hasGpsMileage,
  listDifferingFields,
  pickFields,
  splitIntoGroups,
} from './fieldValues.js';

/**
 * The last edit of one field, as the server stores it.
 * @typedef {object} FieldEdit
 * @property {string} [updatedAt] when it was made; absent for a value that any edit replaces
 * @property {string} changedAt when it was stored
 * @property {string[]} authorIds the users who saved the current value
 *
 * @typedef {{ record: object, fieldEdits: Record<string, FieldEdit> }} Row
 *
 * Something that `userId` saved, and that lost to a write which was not made on top of it.
 * @typedef {object} Loss
 * @property {string} userId
 * @property {'edit'|'deletion'} kind
 * @property {object} lostValues empty for a deletion
 * @property {?string} replacedBy
 * @property {string} replacedAt
 */

export function canReplaceMileage(visit, mileageSource) {
  return mileageSource === 'manual' || visit.mileageSource !== 'manual';
}

/** @returns {string} `updatedAt`, or the server's time if that is earlier, as ISO UTC with milliseconds */
export function clampUpdatedAt(updatedAt, serverTimeMs) {
  return new Date(Math.min(Date.parse(updatedAt), serverTimeMs)).toISOString();
}

export function getLaterInstant(instant, otherInstant) {
  return otherInstant > instant ? otherInstant : instant;
}

/**
 * Merges a PATCH, one field group at a time. An edit made on top of the stored value replaces it. Otherwise the later
 * `updatedAt` wins, and a tie goes to this edit. Between mileage of different sources, manual wins whatever the times.
 * A value that equals its `baseValues` entry is no edit.
 * @param {Row} row
 * @param {object} patch
 * @param {string} patch.resource route name
 * @param {string} patch.userId
 * @param {string} patch.updatedAt from `clampUpdatedAt`
 * @param {object} patch.changes
 * @param {object} [patch.baseValues] what the editor saw of `changes`
 * @returns {{ acceptedChanges: object, supersededFields: string[], fieldEdits: object, losses: Loss[] }}
 *   `fieldEdits` has the entries to replace, without `changedAt`
 */
export function mergeFields(row, patch) {
  const result = { acceptedChanges: {}, supersededFields: [], fieldEdits: {}, losses: [] };

  for (const values of splitIntoGroups(patch.resource, patch.changes)) {
    if (values.mileageSource && !canReplaceMileage(row.record, values.mileageSource)) continue;
    const fields = Object.keys(values);
    const groupPatch = { ...patch, changes: values, baseValues: pickFields(patch.baseValues ?? {}, fields) };
    const isUnedited =
      fields.every((field) => field in groupPatch.baseValues) && !hasChangedFields(groupPatch.baseValues, values);
    if (isUnedited) continue;
    const laterEdit = findWinningEdit(row, groupPatch);

    if (!laterEdit) {
      Object.assign(result.acceptedChanges, values);
      Object.assign(result.fieldEdits, buildFieldEdits(row, groupPatch, patch.updatedAt));
      result.losses.push(...listOverwrittenValues(row, groupPatch));
      continue;
    }
    result.supersededFields.push(...fields);
    if (listDifferingFields(values, row.record).length === 0) {
      Object.assign(result.fieldEdits, buildFieldEdits(row, groupPatch, laterEdit.updatedAt));
    } else if (!hasGpsMileage(values) && !laterEdit.authorIds.includes(patch.userId)) {
      result.losses.push(buildLossToEdit(laterEdit, { userId: patch.userId, kind: 'edit', lostValues: values }));
    }
  }
  return { ...result, losses: combineLosses(result.losses) };
}

/** @returns {Loss} of a write that `winningEdit` supersedes */
export function buildLossToEdit(winningEdit, loss) {
  return { ...loss, replacedBy: winningEdit.authorIds.at(-1) ?? null, replacedAt: winningEdit.updatedAt };
}

/** @returns {Loss[]} the stored values of `fields`, each for those of its authors who are not `write.userId` */
export function listAuthorLosses({ record, fieldEdits }, fields, { resource, userId, updatedAt }) {
  const losses = fields.flatMap((field) =>
    (fieldEdits[field]?.authorIds ?? [])
      .filter((authorId) => authorId !== userId)
      .map((authorId) => ({
        userId: authorId,
        kind: 'edit',
        lostValues: pickFields(record, getFieldGroup(resource, field)),
        replacedBy: userId,
        replacedAt: updatedAt,
      })),
  );
  return combineLosses(losses);
}

/**
 * A user's new edit settles the values that they lost earlier, if it repeats them or was made on top of them.
 * @returns {object} the rest of `lostValues`
 */
export function removeSettledValues(lostValues, { resource, changes, baseValues = {} }) {
  const unsettledGroups = splitIntoGroups(resource, lostValues).filter(
    (values) => !containsValues(changes, values) && !containsValues(baseValues, values),
  );
  return Object.assign({}, ...unsettledGroups);
}

function containsValues(container, values) {
  const hasSharedField = Object.keys(values).some((field) => field in container);
  return hasSharedField && listDifferingFields(values, container).length === 0;
}

/** @returns {FieldEdit|undefined} the stored edit that supersedes the patch of one group */
function findWinningEdit({ record, fieldEdits }, { resource, changes, baseValues, updatedAt }) {
  const replacesMeasurement = changes.mileageSource === 'manual' && hasGpsMileage(record);
  if (replacesMeasurement || containsValues(record, baseValues)) return undefined;
  return getFieldGroup(resource, Object.keys(changes)[0])
    .map((field) => fieldEdits[field])
    .find((edit) => edit?.updatedAt > updatedAt);
}

function listOverwrittenValues(row, patch) {
  const unseenFields = listDifferingFields(patch.baseValues, row.record);
  const replacedFields = listDifferingFields(patch.changes, row.record);
  const overwrittenFields = replacedFields.filter((field) => unseenFields.includes(field));
  return listAuthorLosses(row, overwrittenFields, patch);
}

function buildFieldEdits({ record, fieldEdits }, { changes, userId }, updatedAt) {
  const replacedFields = listDifferingFields(changes, record);
  function listAuthorIds(field) {
    // A GPS total has no author, so it causes no conflict.
    if (hasGpsMileage(changes)) return [];
    const earlierAuthorIds = replacedFields.includes(field) ? [] : (fieldEdits[field]?.authorIds ?? []);
    return [...new Set([...earlierAuthorIds, userId])];
  }
  return Object.fromEntries(
    Object.keys(changes).map((field) => [field, { updatedAt, authorIds: listAuthorIds(field) }]),
  );
}

/** Joins the losses of one user to one write. */
function combineLosses(losses) {
  const lossesByKey = new Map();
  for (const loss of losses) {
    const key = [loss.userId, loss.replacedBy, loss.replacedAt].join();
    lossesByKey.set(key, { ...loss, lostValues: { ...lossesByKey.get(key)?.lostValues, ...loss.lostValues } });
  }
  return [...lossesByKey.values()];
}
