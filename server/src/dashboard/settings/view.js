import { LIMITS } from '@waydesk/domain';
import { getSettingValues } from '../../desk-settings/rules.js';
import { serializeBaseValues } from './form.js';
import { createSettingsFormatters } from './formatters.js';

const LIMIT_NAMES_BY_FIELD = { name: 'deskName' };

/**
 * Builds the variables of settings.njk.
 * @param {object} locals the response's
 * @param {{ settings: object, isCurrencyLocked: boolean }} deskState
 * @param {object} [form] a submission that was not saved
 * @param {object} [form.editedValues] shown in place of the stored values
 * @param {Record<string, string>} [form.texts] shown as they were typed
 * @param {object} [form.baseValues] by default the stored values
 * @param {Record<string, string>} [form.problems]
 */
export function buildSettingsView(locals, { settings, isCurrencyLocked }, form = {}) {
  const storedValues = getSettingValues(settings);
  const { editedValues = storedValues, baseValues = storedValues, texts, problems = {} } = form;
  const formatters = createSettingsFormatters(locals, settings);

  function describeProblem(field, problem) {
    if (field === 'logoKey' && problem === 'changedMeanwhile')
      return locals.t('settings.problems.logoChangedMeanwhile');
    const limit = LIMITS[LIMIT_NAMES_BY_FIELD[field] ?? field];
    const storedValue = formatters.formatSetting(field, storedValues[field]);
    return locals.t(`settings.problems.${problem}`, { ...limit, storedValue });
  }

  // The control of the logo is named `file`.
  const errors = Object.entries(problems).map(([field, problem]) => [
    field === 'logoKey' ? 'file' : field,
    describeProblem(field, problem),
  ]);

  return {
    values: {
      ...formatControlValues(editedValues, formatters),
      ...texts,
      ...(isCurrencyLocked && { currency: settings.currency }),
    },
    errors: Object.fromEntries(errors),
    hasErrors: errors.length > 0,
    baseValues: serializeBaseValues(baseValues),
    isCurrencyLocked,
    listOptions: formatters.listOptions,
    rateHistory: listRateHistory(settings, formatters),
  };
}

function formatControlValues({ hourlyRate, mileageRate, ...values }, { formatAmountInput }) {
  return {
    ...values,
    hourlyRate: formatAmountInput(hourlyRate),
    mileageRate: formatAmountInput(mileageRate?.amount),
    mileageUnit: mileageRate?.unit,
  };
}

/** @returns {{ field: string, periods: { rate: string, date: ?string }[] }[]} the latest period first */
function listRateHistory({ hourlyRates, mileageRates }, { formatSetting, formatDate }) {
  function describePeriods(field, periods, getValue) {
    const descriptions = periods.map((period) => ({
      rate: formatSetting(field, period.amount && getValue(period)),
      date: period.from && formatDate(period.from),
    }));
    return { field, periods: descriptions.reverse() };
  }

  return [
    describePeriods('hourlyRate', hourlyRates, (period) => period.amount),
    describePeriods('mileageRate', mileageRates, (period) => period),
  ].filter(({ periods }) => periods.length > 0);
}
