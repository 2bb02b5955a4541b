import { LONG_SIGN_IN_CODE, normalizeTypedText, SHORT_SIGN_IN_CODE } from '@waydesk/domain';

const COMPLETE_CODE_PATTERN = /(?:^|\D)((?:\d{4}[\s-]*){4}\d{4}|\d{3}[\s-]?\d{3})(?!\d)/;

/**
 * Reads the code field after typing, autofill or a paste. A pasted code replaces the digits typed before it.
 * @returns {string|null} up to `codeLength` digits, or a whole long code; null when `text` has more digits and none of
 *   them form a code
 */
export function parseSignInCode(text, previousCode = '', codeLength = SHORT_SIGN_IN_CODE.length) {
  const insertedText = text.startsWith(previousCode) ? text.slice(previousCode.length) : text;
  const pastedCode = extractDigits(normalizeTypedText(insertedText).match(COMPLETE_CODE_PATTERN)?.[1] ?? '');
  const code = pastedCode.length >= codeLength ? pastedCode : extractDigits(normalizeTypedText(text));
  return code.length <= codeLength || code.length === LONG_SIGN_IN_CODE.length ? code : null;
}

function extractDigits(text) {
  return text.replace(/\D/g, '');
}
