export const SIGN_IN_CODE_LENGTH = 6;

const COMPLETE_CODE_PATTERN = /(?:^|\D)(\d{3})[\s-]?(\d{3})(?!\d)/;

function findCompleteCode(text) {
  const match = text.match(COMPLETE_CODE_PATTERN);
  return match && match[1] + match[2];
}

/**
 * Reads the code field after typing, autofill or a paste. A pasted code replaces the digits typed before it.
 * @returns {string|null} up to 6 digits; null when `text` has more digits and none of them form a code
 */
export function parseSignInCode(text, previousCode = '') {
  const insertedText = text.startsWith(previousCode) ? text.slice(previousCode.length) : text;
  const code = findCompleteCode(insertedText) ?? text.replace(/\D/g, '');
  return code.length <= SIGN_IN_CODE_LENGTH ? code : null;
}
