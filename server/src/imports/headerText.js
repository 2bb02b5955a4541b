import { foldWords } from '@waydesk/domain';

const MAX_HEADER_LENGTH = 100;
const FILLER_WORDS = new Set(['de', 'del', 'la', 'of', 'the', 'value', 'n', 'no', 'nro', 'num', 'number', 'numero']);

/** Returns "address 1 city" for "Address_1 City", and "name" for "Name* (s.nom)". */
export function normalizeHeader(header) {
  const spacedText = header
    .slice(0, MAX_HEADER_LENGTH)
    .replace(/\(.*\)|\[.*\]|#s?/gi, ' ')
    .replace(/[_/]/g, ' ')
    .replace(/\d+/g, ' $& ');
  return foldWords(spacedText).replace(/ +/g, ' ').trim();
}

/** Equal for "Teléfono de contacto", "TelefonoContacto" and "teléfono contacto 2". */
export function getHeaderKey(header) {
  const words = normalizeHeader(header).split(' ');
  return words
    .filter((word) => !FILLER_WORDS.has(word) && !/\d/.test(word))
    .join('')
    .replace(/numbers?$/, '');
}

/**
 * @param {Record<string, string>} headersByField each field's headers, separated by commas
 * @returns {Map<string, string>} the field of each header key
 */
export function indexHeaders(headersByField) {
  return new Map(
    Object.entries(headersByField).flatMap(([field, headers]) =>
      headers.split(',').map((header) => [getHeaderKey(header), field]),
    ),
  );
}
