import {
  findTextProblem,
  LIMITS,
  normalizeTypedText,
  parseEmailAddress,
  removeControlCharacters,
} from '@waydesk/domain';
import { SETTING_CHOICES } from './choices.js';
import { parseHourlyRate, parseMileageRate } from './rateInput.js';

/** @typedef {{ value: unknown } | { problem: string }} ParsedSetting */

const REQUIRED_FIELDS = ['name', 'currency', 'language'];

const PARSERS = {
  name: (text) => checkText(removeControlCharacters(text).replace(/\s+/g, ' ').trim(), LIMITS.deskName),
  phone: parsePhone,
  email: parseEmail,
  address: parseAddress,
  currency: (text) => parseChoice(text, SETTING_CHOICES.currency),
  countryCode: (text) => parseChoice(text, SETTING_CHOICES.countryCode),
  timeZone: parseTimeZone,
  language: (text) => parseChoice(text, SETTING_CHOICES.language),
  distanceUnit: (text) => parseChoice(text, SETTING_CHOICES.distanceUnit),
  hourlyRate: parseHourlyRate,
  mileageRate: parseMileageRate,
  installUrl: parseInstallUrl,
};

export const TYPED_SETTING_FIELDS = Object.keys(PARSERS);

/**
 * Reads settings as people type them. A field that `texts` lacks is left out, and an empty one becomes null.
 * @param {Record<string, string>} texts by TYPED_SETTING_FIELDS, with `mileageUnit` for the mileage rate
 * @param {{ decimalSeparator: string, distanceUnit: ?string }} options `distanceUnit` is the desk's stored one
 * @returns {{ values: import('./rules.js').SettingValues, problems: Record<string, string> }}
 */
export function parseSettings(texts, { decimalSeparator, distanceUnit }) {
  const options = { decimalSeparator, chosenUnit: texts.mileageUnit, deskUnit: texts.distanceUnit ?? distanceUnit };
  const values = {};
  const problems = {};
  for (const field of TYPED_SETTING_FIELDS.filter((name) => typeof texts[name] === 'string')) {
    const { value, problem } = parseSetting(field, texts[field], options);
    if (problem) problems[field] = problem;
    else values[field] = value;
  }
  return { values, problems };
}

/** @returns {ParsedSetting} */
function parseSetting(field, text, options) {
  if (normalizeTypedText(removeControlCharacters(text)) !== '') return PARSERS[field](text, options);
  return REQUIRED_FIELDS.includes(field) ? { problem: 'required' } : { value: null };
}

function checkText(text, limit) {
  const problem = findTextProblem(text, limit);
  return problem ? { problem } : { value: text };
}

function parsePhone(text) {
  const phone = normalizeTypedText(removeControlCharacters(text)).replace(/^tel: ?/i, '');
  return /(\d\D*){3}/.test(phone) ? checkText(phone, LIMITS.phone) : { problem: 'phone' };
}

function parseEmail(text) {
  const { address, problem } = parseEmailAddress(text);
  if (!problem) return checkText(address, LIMITS.email);
  return { problem: problem === 'invalid' ? 'email' : problem };
}

function parseAddress(text) {
  const lines = removeControlCharacters(text).split('\n');
  const filledLines = lines.map((line) => line.trim()).filter(Boolean);
  return checkText(filledLines.join('\n'), LIMITS.address);
}

function parseChoice(text, choices) {
  const value = choices.find((choice) => choice.toLowerCase() === text.trim().toLowerCase());
  return value ? { value } : { problem: 'choice' };
}

/** Takes any IANA name, also one that is not listed. An offset is refused: it would ignore daylight saving time. */
function parseTimeZone(text) {
  try {
    const { timeZone } = new Intl.DateTimeFormat('en', { timeZone: text.trim() }).resolvedOptions();
    return /^[+-]/.test(timeZone) ? { problem: 'choice' } : { value: timeZone };
  } catch (error) {
    if (!(error instanceof RangeError)) throw error;
    return { problem: 'choice' };
  }
}

function parseInstallUrl(text) {
  // An iPhone's keyboard turns "--" into an em dash, and mail programs put links in angle brackets.
  const link = normalizeTypedText(text.replaceAll('—', '--')).replace(/^<(.*)>$/, '$1');
  const href = /^[a-z][a-z\d+-]*:(?!\d)/i.test(link) ? link : `https://${link}`;
  if (link.includes(' ') || !URL.canParse(href)) return { problem: 'link' };
  const url = new URL(href);
  const isWebLink = ['http:', 'https:'].includes(url.protocol) && url.hostname.includes('.') && !url.username;
  return isWebLink ? checkText(url.href, LIMITS.installUrl) : { problem: 'link' };
}
