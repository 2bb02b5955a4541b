import { InvalidArgumentError } from 'commander';
import { LIMITS, normalizeTypedIdentifier } from '@waydesk/domain';

export function parseIdentifier(value) {
  const identifier = normalizeTypedIdentifier(value);
  if (!/^[a-z0-9-]+$/.test(identifier) || identifier.length > LIMITS.deskIdentifier.max) {
    throw new InvalidArgumentError(`Expected up to ${LIMITS.deskIdentifier.max} letters, digits and hyphens.`);
  }
  return identifier;
}

export function parseCurrency(value) {
  const currency = value.trim().toUpperCase();
  if (!Intl.supportedValuesOf('currency').includes(currency)) {
    throw new InvalidArgumentError('Expected an ISO 4217 code, such as USD or EUR.');
  }
  return currency;
}

export function parseDeskName(value) {
  return parseName(value, LIMITS.deskName);
}

export function parseDisplayName(value) {
  return parseName(value, LIMITS.displayName);
}

function parseName(value, { min, max }) {
  const name = value.trim().replace(/\s+/g, ' ');
  if (name.length < min || name.length > max) throw new InvalidArgumentError(`Expected ${min} to ${max} characters.`);
  return name;
}
