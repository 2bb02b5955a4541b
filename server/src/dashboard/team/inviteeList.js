import { LIMITS, normalizeTypedText, parseEmailAddress } from '@waydesk/domain';

const CELL_SEPARATOR = /[\t,;<>()]/;

/**
 * Reads people as they are typed, or pasted from a spreadsheet or from a mail's recipients. An address that is
 * repeated counts once, and one without a name gets a name from its local part.
 * @returns {{ invitees: { email: string, displayName: string }[], problems: { text: string, problem: string }[] }}
 *   `problem` is one of `parseEmailAddress`, or 'noAddress' or 'longName'
 */
export function parseInviteeList(text) {
  const results = text
    .split(/[\r\n]+/)
    .flatMap(splitEntries)
    .map(parseEntry);
  const invitees = results.filter(({ email }) => email);
  const firstIndexes = new Map(invitees.map(({ email }, index) => [email, index]).reverse());
  return {
    invitees: invitees.filter(({ email }, index) => firstIndexes.get(email) === index),
    problems: results.filter(({ problem }) => problem),
  };
}

/** @returns {string[][]} the cells of each person on `line` */
function splitEntries(line) {
  const cells = line.split(CELL_SEPARATOR).map(cleanCell).filter(Boolean).flatMap(splitAddresses);
  if (cells.filter(hasAtSign).length <= 1) return cells.length > 0 ? [cells] : [];

  // Among several people on one line, a name comes before its address.
  const entries = [[]];
  for (const cell of cells) {
    entries.at(-1).push(cell);
    if (hasAtSign(cell)) entries.push([]);
  }
  return entries.filter((entry) => entry.length > 0);
}

function parseEntry(cells) {
  const addressIndex = cells.findIndex(hasAtSign);
  if (addressIndex === -1) return { text: cells.join(', '), problem: 'noAddress' };

  const { address, problem } = parseEmailAddress(cells[addressIndex]);
  if (problem) return { text: cells[addressIndex], problem };

  const typedName = addressIndex > 0 ? cells.slice(0, addressIndex).join(' ') : cells[1];
  const displayName = typedName ?? deriveName(address);
  if (displayName.length > LIMITS.displayName.max) return { text: address, problem: 'longName' };
  return { email: address, displayName };
}

function cleanCell(cell) {
  return normalizeTypedText(cell).replaceAll('"', '').trim();
}

function splitAddresses(cell) {
  const words = cell.split(' ');
  return words.every(hasAtSign) ? words : [cell];
}

function hasAtSign(text) {
  return text.includes('@');
}

function deriveName(address) {
  const localPart = address.split('@')[0];
  const name = localPart.replace(/\+.*/, '').replace(/[._]+/g, ' ').trim() || localPart;
  return name.replace(/(?<=^|[ -])\p{Letter}/gu, (letter) => letter.toUpperCase());
}
