// Soft hyphens, zero-width characters, direction marks and emoji variation selectors.
const INVISIBLE_CHARACTERS = /[\u00ad\u061c\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufeff]|\ufe0e|\ufe0f/g;
const FULL_WIDTH_FORMS = /[\uff01-\uff5e\uffe0-\uffe6]/g;
// In both ranges the low four bits of a code point are the digit's value.
const ARABIC_DIGITS = /[\u0660-\u0669\u06f0-\u06f9]/g;

/**
 * Returns one trimmed line, with the plain form of the spaces, digits and punctuation that keyboards substitute and
 * pastes bring along. Letters are unchanged. NFKC on the whole text would turn "1½" into "11⁄2" and "º" into "o".
 */
export function normalizeTypedText(text) {
  return text
    .replace(INVISIBLE_CHARACTERS, '')
    .replace(FULL_WIDTH_FORMS, (character) => character.normalize('NFKC'))
    .replace(ARABIC_DIGITS, (digit) => String(digit.charCodeAt(0) % 16))
    .replace(/[\u066b。]/g, '.')
    .replace(/[\u2010-\u2015−]/g, '-')
    .replace(/[‘’‚ʼ′´]/g, "'")
    .replace(/[“”„«»″]/g, '"')
    .replace(/\s+/g, ' ')
    .trim();
}

/** For a value that can contain "--", which an iPhone's keyboard turns into an em dash. */
export function normalizeTypedIdentifier(text) {
  return normalizeTypedText(text.replace(/—/g, '--')).normalize('NFC').toLowerCase();
}
