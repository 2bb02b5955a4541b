import { isDeepStrictEqual } from 'node:util';
import { addRatePeriod } from '@waydesk/domain';
import { assertMediaExists } from '../media/rules.js';
import { runDeskWrite } from '../sync/deskWrite.js';
import { updateRecord } from '../sync/records.js';
import { DESK_SETTINGS, getDeskSettings, hasDeskAmounts, updateDeskColumns } from './sql.js';

/**
 * The settings as a manager edits them: the record's own fields, with the current rates in place of their histories.
 * @typedef {object} SettingValues
 * @property {?string} [hourlyRate]
 * @property {?{ amount: string, unit: 'km'|'mi' }} [mileageRate]
 */

/** Nothing was saved. `problems` has a code for each field at fault. */
export class SettingsError extends Error {
  /**
   * @param {Record<string, string>} problems
   * @param {object} [settings] the record that the values were checked against
   */
  constructor(problems, settings) {
    const descriptions = Object.entries(problems).map(([field, problem]) => `${field} (${problem})`);
    super(`refused settings: ${descriptions.join(', ')}`);
    this.name = 'SettingsError';
    this.problems = problems;
    this.settings = settings;
  }
}

/** @returns {SettingValues} */
export function getSettingValues({ hourlyRates, mileageRates, ...fields }) {
  const { amount = null, unit } = mileageRates.at(-1) ?? {};
  return { ...fields, hourlyRate: hourlyRates.at(-1)?.amount ?? null, mileageRate: amount && { amount, unit } };
}

/**
 * Stores `values`, which are valid already, and returns the record.
 * @param {{ deskId: string, member?: object }} request
 * @param {SettingValues} values
 * @param {object} [options]
 * @param {SettingValues} [options.baseValues] what the editor saw. If someone has changed one of `values` since, the
 *   write is refused with 'changedMeanwhile'.
 * @param {boolean} [options.isRateCorrection] a changed rate replaces the current one since that began
 */
export function updateDeskSettings(context, request, values, { baseValues = {}, isRateCorrection = false } = {}) {
  return runDeskWrite(context, request, async (write) => {
    const settings = await getDeskSettings(write.client, write.deskId);
    const storedValues = getSettingValues(settings);
    const changes = pickChangedValues(values, storedValues);
    if (Object.keys(changes).length === 0) return settings;

    const staleFields = Object.keys(pickChangedValues(baseValues, storedValues)).filter((field) => field in changes);
    const problems = Object.fromEntries(staleFields.map((field) => [field, 'changedMeanwhile']));
    if ('currency' in changes && (await hasDeskAmounts(write.client, write.deskId))) problems.currency = 'amountsExist';
    if (Object.keys(problems).length > 0) throw new SettingsError(problems, settings);

    if (changes.logoKey) await assertMediaExists(write, 'logoKey', [changes.logoKey]);

    const histories = buildRateHistories(settings, changes, { now: write.now, isCorrection: isRateCorrection });
    await updateDeskColumns(write.client, { ...settings, ...changes });
    return updateRecord(write, DESK_SETTINGS, settings, {
      changes: { ...changes, ...histories },
      updatedAt: write.now,
    });
  });
}

/** @returns {object} the entries of `values` that differ from those of `otherValues` */
export function pickChangedValues(values, otherValues) {
  return Object.fromEntries(
    Object.entries(values).filter(([field, value]) => !isDeepStrictEqual(value, otherValues[field])),
  );
}

function buildRateHistories({ hourlyRates, mileageRates }, changes, options) {
  return {
    ...('hourlyRate' in changes && {
      hourlyRates: addRatePeriod(hourlyRates, { amount: changes.hourlyRate }, options),
    }),
    ...('mileageRate' in changes && {
      mileageRates: addRatePeriod(mileageRates, changes.mileageRate ?? { amount: null }, options),
    }),
  };
}
