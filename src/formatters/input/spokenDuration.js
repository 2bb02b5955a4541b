// Dictation spells out small numbers.
const NUMBER_WORDS = [
  ['one', 'an', 'un', 'una'],
  ['two', 'dos'],
  ['three', 'tres'],
  ['four', 'cuatro'],
  ['five', 'cinco'],
  ['six', 'seis'],
  ['seven', 'siete'],
  ['eight', 'ocho'],
  ['nine', 'nueve'],
  ['ten', 'diez'],
];
const NUMBERS_BY_WORD = new Map(NUMBER_WORDS.flatMap((words, index) => words.map((word) => [word, index + 1])));

const FRACTIONS = [
  { minutes: 15, pattern: /¼|\b1\/4|(?:a )?quarter\b|(?:\b1 )?cuarto\b/ },
  { minutes: 30, pattern: /½|\b1\/2|(?:a )?half|media/ },
  { minutes: 45, pattern: /¾|\b3\/4|\b3 quarters|\b3 cuartos/ },
];

// What remains of "an hour and a half", "1 1/2 h", "half an hour" or "hora y media" once the fraction is "%".
const HOURS_THEN_FRACTION = /^(?:(\d+) ?)?(?:hours?|horas?|h) (?:and|y) %$/;
const FRACTION_THEN_UNIT = /^(?:(\d+) ?(?:and |y )?)?%(?: ?(?:of |de )?(?:1 )?(?:hours?|horas?|hrs?|h))?$/;

/** Rewrites number words and fractions of an hour in lower-case `text`: "1 h 30" for "an hour and a half". */
export function replaceSpokenAmounts(text) {
  const digitText = text.replace(/[a-z]+/g, (word) => NUMBERS_BY_WORD.get(word) ?? word);
  const fraction = FRACTIONS.find(({ pattern }) => pattern.test(digitText));
  if (!fraction) return digitText;

  const template = digitText.replace(fraction.pattern, '%');
  const hoursMatch = HOURS_THEN_FRACTION.exec(template);
  if (hoursMatch) return `${hoursMatch[1] ?? 1} h ${fraction.minutes}`;
  const unitMatch = FRACTION_THEN_UNIT.exec(template);
  return unitMatch ? `${unitMatch[1] ?? 0} h ${fraction.minutes}` : digitText;
}
