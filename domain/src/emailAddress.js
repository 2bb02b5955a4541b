import isEmail from 'validator/lib/isEmail.js';
import { normalizeTypedIdentifier } from './typedText.js';

// `isEmail` accepts quoted local parts and some Unicode spaces, and throws on an unpaired surrogate.
const FORBIDDEN_CHARACTER = /[\s"\ud800-\udfff]/;
const ADDRESS_TOKEN = /[^\s<>()[\],;:"']+@[^\s<>()[\],;:"'?]*[^\s<>()[\],;:"'?.]/g;
const BRACKETED_ADDRESS = /[<([]([^<>()[\]@]*@[^<>()[\]]*)[>)\]]/;
const MAX_INPUT_LENGTH = 1000;

/** The rule for a stored address: one bare address with a top-level domain. Both parts can have non-ASCII letters. */
export function isEmailAddress(text) {
  return !FORBIDDEN_CHARACTER.test(text) && isEmail(text);
}

/** Release 1.0 created accounts for any text of this shape, such as root@localhost. They can still sign in. */
export function isPossibleAccountEmail(text) {
  return /^[^\s@<>,;"]+@[^\s@<>,;"]+$/.test(text);
}

/**
 * Reads an address as it is typed, dictated, or copied from a mail program or a link.
 * @returns {{ address: string } | { problem: 'invalid'|'severalAddresses'|'space' }} `address` is in lower case
 */
export function parseEmailAddress(text) {
  if (text.length > MAX_INPUT_LENGTH) return { problem: 'invalid' };

  const input = replaceSpokenSymbols(readMailtoLink(normalizeTypedIdentifier(text)));
  if (new Set(input.match(ADDRESS_TOKEN)).size > 1) return { problem: 'severalAddresses' };

  const address = extractAddress(input);
  if (isEmailAddress(address)) return { address };
  return { problem: address.includes('@') && address.includes(' ') ? 'space' : 'invalid' };
}

function readMailtoLink(text) {
  if (!text.startsWith('mailto:')) return text;
  const recipient = text.slice('mailto:'.length).split('?')[0].trim();
  try {
    return decodeURIComponent(recipient).toLowerCase();
  } catch {
    // A percent sign that starts no escape is part of the address.
    return recipient;
  }
}

function replaceSpokenSymbols(text) {
  return text.includes('@') ? text : text.replace(/ (?:at|arroba) /, '@').replace(/ (?:dot|punto) /g, '.');
}

/** Other words are dropped only where punctuation sets them apart: "ana perez@example.com" is a typing error. */
function extractAddress(text) {
  return (
    (BRACKETED_ADDRESS.exec(text)?.[1] ?? text)
      .trim()
      .replace(/^(?:mailto:|[^@:]+: )/, '')
      .replace(/[ .,;!?]+$/, '')
      .replace(/ \([^@]*\)$/, '')
      .replace(/^(["'])(.*)\1$/, '$2')
      .replace(/ ?@ ?/, '@')
      // A keyboard adds a space after a full stop. After a later one, the space could start the next sentence.
      .replace(/(@[^ .]+\.) /, '$1')
  );
}
