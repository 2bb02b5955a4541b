const WORD_PATTERN = /\S+\s*|\s+/g;
const PLAIN_WORD_PATTERN = /^(\p{L}*|\d+)[.,]?\s*$/u;
// About one line. pdfmake's own wrapping measures the rest of a word again for each of its lines.
const MAX_UNBROKEN_WORD_LENGTH = 100;

const WORD_STYLES = {
  plain: { fontFeatures: false },
  long: { fontFeatures: false, wordBreak: 'break-all' },
  other: {},
};

/** A node for what a user typed. The font has no glyph for a tab. */
export function buildText(text, properties) {
  const words = text.normalize('NFC').replaceAll('\t', '    ').match(WORD_PATTERN) ?? [''];
  return { text: buildFragments(words), preserveLeadingSpaces: true, ...properties };
}

/**
 * Joins neighbouring words that need the same style. pdfkit caches the layout of a word only if it has no font features,
 * and lays it out three times otherwise, so the features are off for words that no contextual alternate changes.
 */
function buildFragments(words) {
  const fragments = [];
  let previousStyle;
  for (const word of words) {
    const style = getWordStyle(word);
    if (style === previousStyle) fragments.at(-1).text += word;
    else fragments.push({ text: word, ...style });
    previousStyle = style;
  }
  return fragments;
}

function getWordStyle(word) {
  if (word.length > MAX_UNBROKEN_WORD_LENGTH) return WORD_STYLES.long;
  return PLAIN_WORD_PATTERN.test(word) ? WORD_STYLES.plain : WORD_STYLES.other;
}
