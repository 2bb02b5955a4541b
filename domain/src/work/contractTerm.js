import { compareStrings } from '../compareStrings.js';

const OPEN_END_DATE = '9999-12-31';

/**
 * @param {string} day YYYY-MM-DD. Both end dates belong to the term.
 * @returns {'upcoming'|'active'|'ended'}
 */
export function getContractStatus({ startDate, endDate }, day) {
  if (day < startDate) return 'upcoming';
  return day > getLastDay({ endDate }) ? 'ended' : 'active';
}

/**
 * The later start comes first, then a managed contract, the lower rate, more included hours and the later end.
 * The id orders only contracts that are equal in every term, and so give the same figures.
 */
export function compareByPrecedence(first, second) {
  return (
    compareStrings(second.startDate, first.startDate) ||
    Number(second.type === 'managed') - Number(first.type === 'managed') ||
    Number(first.hourlyRate) - Number(second.hourlyRate) ||
    (second.includedHours ?? -1) - (first.includedHours ?? -1) ||
    compareStrings(getLastDay(second), getLastDay(first)) ||
    compareStrings(first.id, second.id)
  );
}

/** Returns the contract that counts on `day` (YYYY-MM-DD), or null. */
export function findContractInForce(contracts, day) {
  const activeContracts = contracts.filter((contract) => getContractStatus(contract, day) === 'active');
  return activeContracts.sort(compareByPrecedence)[0] ?? null;
}

/**
 * Lists the other contracts that share a day with `term`. A term that ends before it starts has none.
 * @param {{ id?: string, startDate: string, endDate: string|null }} term
 */
export function findOverlappingContracts(contracts, term) {
  if (getLastDay(term) < term.startDate) return [];
  return contracts.filter(
    (contract) =>
      contract.id !== term.id && contract.startDate <= getLastDay(term) && getLastDay(contract) >= term.startDate,
  );
}

function getLastDay({ endDate }) {
  return endDate ?? OPEN_END_DATE;
}
