import { compareStrings } from '../compareStrings.js';
import { getNameKey } from '../searchText.js';

const FIGURE_FIELDS = ['minutes', 'breakMinutes', 'billable', 'total', 'quantity', 'distanceKm', 'travelMinutes'];

/** Items of the same instant are ordered by what they hold. The id only keeps the order of equal ones stable. */
export function compareByLatestOccurrence(first, second) {
  return (
    compareStrings(second.occurredAt, first.occurredAt) ||
    compareStrings(first.kind, second.kind) ||
    (second.ticket?.number ?? 0) - (first.ticket?.number ?? 0) ||
    compareStrings(second.text, first.text) ||
    compareMembers(second.member, first.member) ||
    compareStrings(second.customer?.name ?? '', first.customer?.name ?? '') ||
    compareFigures(second, first) ||
    compareStrings(first.id, second.id)
  );
}

export function compareByEarliestOccurrence(first, second) {
  return compareByLatestOccurrence(second, first);
}

/** Orders by name, then by email. A member who is not downloaded yet comes first. */
export function compareMembers(first, second) {
  return (
    compareStrings(getNameKey(first?.displayName ?? ''), getNameKey(second?.displayName ?? '')) ||
    compareStrings(first?.email ?? '', second?.email ?? '')
  );
}

function compareFigures(first, second) {
  const getDifference = (field) => Number(first[field] ?? 0) - Number(second[field] ?? 0);
  return FIGURE_FIELDS.map(getDifference).find(Boolean) ?? 0;
}
