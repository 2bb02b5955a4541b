import Big from 'big.js';
import { getLocalDay } from '../dayRange.js';
import { getDeskRatesAt } from '../deskRates.js';
import { allocateIncludedMinutes } from './contractHours.js';
import { findContractInForce } from './contractTerm.js';
import { getCurrencyDecimalCount } from './currencyDecimals.js';
import { convertKmToUnit } from './distanceUnits.js';
import { groupBy } from './groupBy.js';
import { getEntryCustomerId } from './workItems.js';

/**
 * What pricing adds to a work item. Amounts have the currency's decimals, and are null without a rate.
 * @typedef {object} WorkPrice
 * @property {?string} [contractRate] billable time only: the hourly rate of the contract in force
 * @property {number} [includedMinutes] billable time only: those that the contract covers
 * @property {?string} [labourAmount] billable time only
 * @property {?string} [mileageAmount] trips with a distance only
 *
 * @typedef {import('./workItems.js').WorkItem & WorkPrice} PricedWorkItem
 */

/**
 * Prices each item from the whole desk's records, so that the selection of `items` does not affect an amount.
 * @param {import('./workItems.js').WorkItem[]} items
 * @param {import('./workLog.js').WorkRecords} records
 * @param {{ parents: import('./workItems.js').ParentIndex, range: import('../dayRange.js').DayRange, timeZone?: string }} context
 *   `range` contains all of `items`
 * @returns {PricedWorkItem[]}
 */
export function priceWorkItems(items, { contracts, timeEntries, deskSettings }, context) {
  const { timeZone } = context;
  const contractsByCustomerId = groupBy(contracts, ({ customerId }) => customerId);
  const getIncludedMinutes = createIncludedMinutesLookup(timeEntries, context);

  function formatAmount(amount) {
    return amount.toFixed(getCurrencyDecimalCount(deskSettings.currency), Big.roundHalfUp);
  }

  function priceTime(item) {
    const customerContracts = contractsByCustomerId.get(item.customerId);
    const contract =
      customerContracts && findContractInForce(customerContracts, getLocalDay(item.occurredAt, timeZone));
    const contractRate = contract?.hourlyRate ?? null;
    const rate = contractRate ?? getDeskRatesAt(deskSettings, item.occurredAt).hourlyRate;
    const includedMinutes = contract ? getIncludedMinutes(item, contract) : 0;
    const chargedMinutes = item.minutes - includedMinutes;
    const labourAmount = rate && formatAmount(new Big(rate).times(chargedMinutes).div(60));
    return { ...item, contractRate, includedMinutes, labourAmount };
  }

  // The distance is taken in the rate's unit, so the amount does not depend on the reader's.
  function priceTrip(item) {
    const { mileageRate, mileageUnit } = getDeskRatesAt(deskSettings, item.occurredAt);
    const amount = mileageRate && new Big(mileageRate).times(convertKmToUnit(item.distanceKm, mileageUnit));
    return { ...item, mileageAmount: amount && formatAmount(amount) };
  }

  return items.map((item) => {
    if (item.billable) return priceTime(item);
    return item.distanceKm > 0 ? priceTrip(item) : item;
  });
}

/** A desk has years of time entries, so they are read only for the contracts that are asked for, once each. */
function createIncludedMinutesLookup(timeEntries, context) {
  const allocationsByContract = new Map();
  let entriesByCustomerId;

  return function getIncludedMinutes(item, contract) {
    if ((contract.includedHours ?? null) === null) return contract.type === 'managed' ? item.minutes : 0;
    if (!allocationsByContract.has(contract)) {
      entriesByCustomerId ??= groupBy(timeEntries, (entry) => getEntryCustomerId(entry, context.parents));
      const customerEntries = entriesByCustomerId.get(contract.customerId);
      allocationsByContract.set(contract, allocateIncludedMinutes(customerEntries, contract, context));
    }
    return allocationsByContract.get(contract).get(item.id) ?? 0;
  };
}
