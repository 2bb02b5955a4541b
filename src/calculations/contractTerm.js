import { compareStrings } from './compareStrings';

/**
 * @param {string} day YYYY-MM-DD. Both end dates belong to the term.
 * @returns {'upcoming'|'active'|'ended'}
 */
export function getContractStatus({ startDate, endDate }, day) {
  if (day < startDate) return 'upcoming';
  return endDate && day > endDate ? 'ended' : 'active';
}

/** The id breaks a tie, so that every phone chooses the same contract. */
export function compareByLatestStart(first, second) {
  return compareStrings(second.startDate, first.startDate) || compareStrings(first.id, second.id);
}

/** Returns the contract in force on `day` (YYYY-MM-DD), the later start if there are several, or null. */
export function findContractInForce(contracts, day) {
  const activeContracts = contracts.filter((contract) => getContractStatus(contract, day) === 'active');
  return activeContracts.sort(compareByLatestStart)[0] ?? null;
}
