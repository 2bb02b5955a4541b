import { InvalidArgumentError } from 'commander';
import { LIMITS } from '@waydesk/domain';
import { normalizeEmail } from '../auth/email.js';
import { normalizeIdentifier } from '../desks/rules.js';

export function parseEmail(value) {
  const email = normalizeEmail(value);
  if (!/^[^\s@<>,;"]+@[^\s@<>,;"]+$/.test(email) || email.length > LIMITS.email.max) {
    throw new InvalidArgumentError('Expected one email address, such as dana@example.com.');
  }
  return email;
}

export function parseIdentifier(value) {
  const identifier = normalizeIdentifier(value);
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
