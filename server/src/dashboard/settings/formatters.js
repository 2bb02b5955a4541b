import { getCurrencyDecimalCount } from '@waydesk/domain';
import { SETTING_CHOICES } from '../../desk-settings/choices.js';
import { getDeskLocale } from '../../desk-settings/locale.js';

/** Formats settings for the page's language and the desk's country. */
export function createSettingsFormatters({ t, language }, settings) {
  const { currency, timeZone } = settings;
  const locale = getDeskLocale(language, settings);
  const decimalSeparator = new Intl.NumberFormat(locale).format(1.5)[1];
  const currencyNames = new Intl.DisplayNames(locale, { type: 'currency' });
  const countryNames = new Intl.DisplayNames(locale, { type: 'region' });
  const minimumFractionDigits = getCurrencyDecimalCount(currency);
  const moneyFormat = new Intl.NumberFormat(locale, {
    style: 'currency',
    currency,
    minimumFractionDigits,
    maximumFractionDigits: 4,
  });
  const dateFormat = new Intl.DateTimeFormat(locale, { dateStyle: 'medium', timeZone: timeZone ?? 'UTC' });

  const formattersByField = {
    currency: (code) => `${code} · ${currencyNames.of(code)}`,
    countryCode: (code) => countryNames.of(code),
    timeZone: formatTimeZone,
    language: (code) => t('common.languageName', { lng: code }),
    distanceUnit: (unit) => t(`settings.units.${unit}`),
    hourlyRate: (amount) => t('settings.rate.hour', { amount: moneyFormat.format(amount) }),
    mileageRate: ({ amount, unit }) => t(`settings.rate.${unit}`, { amount: moneyFormat.format(amount) }),
  };

  function formatSetting(field, value) {
    if (value === null) return t('settings.notSet');
    return formattersByField[field]?.(value) ?? value;
  }

  /** The stored value is an option even if it is not a listed one, or saving the form would replace it. */
  function listOptions(field) {
    const values = [...new Set([...SETTING_CHOICES[field], settings[field]])].filter(Boolean);
    const options = values.map((value) => ({ value, label: formatSetting(field, value) }));
    const { compare } = new Intl.Collator(locale);
    return options.sort((first, second) => compare(first.label, second.label));
  }

  return {
    decimalSeparator,
    formatSetting,
    listOptions,
    formatAmountInput: (amount) => amount?.replace('.', decimalSeparator),
    formatDate: (instant) => dateFormat.format(new Date(instant)),
  };
}

/** The city comes first, so that typing its name in the list finds it. */
function formatTimeZone(name) {
  const [city, ...regions] = name.replaceAll('_', ' ').split('/').reverse();
  return regions.length > 0 ? `${city} (${regions.join(', ')})` : city;
}
