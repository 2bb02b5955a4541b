import { getAddressKey, normalizeTypedText } from '@waydesk/domain';
import { convertToLine, getFirstLine } from '../cellValues.js';
import { ADDRESS_FIELDS } from './columns.js';

// A bare comma separates the angles only after a decimal point: "34,56" is one number.
const PIN_PATTERN = /^([+-]?\d{1,3}(?:[.,]\d+)?)(?:[,;]? |;|(?<=\.\d+),)([+-]?\d{1,3}(?:[.,]\d+)?)$/;

/**
 * @param {keyof ADDRESS_FIELDS} addressKind
 * @param {Function[]} groupReaders a cell reader for each repeated set of columns
 * @returns {string[]}
 */
export function listAddresses(addressKind, groupReaders) {
  return groupReaders.flatMap((listCells) => {
    const [streets, ...otherParts] = ADDRESS_FIELDS[addressKind].map((field) =>
      listCells(field).map(({ value }) => String(value).split(':::')),
    );
    // Exports fill in a default country even for a customer without an address.
    if (streets.length === 0 && otherParts[0].length === 0) return [];
    // Google Contacts joins the values of several addresses in each cell.
    const cells = [...streets, ...otherParts.flat()];
    return cells[0].map((text, index) => joinAddressParts(cells.map((values) => values[index] ?? ''))).filter(Boolean);
  });
}

/** @returns {{ pin?: { lat: number, lng: number }, problems: import('../cellValues.js').Problem[] }} */
export function readPin(listCells) {
  const angles = [getFirstLine(listCells('latitude')), getFirstLine(listCells('longitude'))];
  const text = getFirstLine(listCells('pin')) || angles.join(' ').trim();
  if (text === '') return { problems: [] };

  const match = PIN_PATTERN.exec(normalizeTypedText(text));
  const [lat, lng] = match?.slice(1).map((angle) => Number(angle.replace(',', '.'))) ?? [];
  if (!(Math.abs(lat) <= 90 && Math.abs(lng) <= 180)) return { problems: [{ code: 'pinInvalid', value: text }] };
  // Exports write 0, 0 for an address that they could not locate.
  return lat === 0 && lng === 0 ? { problems: [] } : { pin: { lat, lng }, problems: [] };
}

function joinAddressParts([firstPart, ...otherParts]) {
  const firstLines = splitLines(firstPart);
  // A formatted address can come with columns that repeat its parts.
  const formattedKey = firstLines.length > 1 ? ` ${getAddressKey(firstPart)} ` : '';
  const otherLines = otherParts
    .flatMap(splitLines)
    .filter((line) => !formattedKey.includes(` ${getAddressKey(line)} `));
  return [...firstLines, ...otherLines].join(', ');
}

function splitLines(text) {
  return text
    .split('\n')
    .map((line) => convertToLine(line).replace(/,$/, ''))
    .filter(Boolean);
}
