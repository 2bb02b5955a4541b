import Big from 'big.js';
import { getCurrencyDecimalCount } from './currencyDecimals.js';

/** @returns {string} the stored total: quantity × unitPrice, rounded half up to 2 decimals in any currency */
export function calculateCostTotal({ quantity, unitPrice }) {
  return new Big(quantity).times(unitPrice).toFixed(2, Big.roundHalfUp);
}

/** @returns {string} a stored total as it is billed: rounded half up to the currency's unit, written with 2 decimals */
export function roundCostTotal(total, currency) {
  return new Big(total).round(getCurrencyDecimalCount(currency), Big.roundHalfUp).toFixed(2);
}

/** @returns {string} the sum of the costs' totals, with 2 decimals. Each is rounded first, as its line shows it. */
export function sumCostTotals(costs, currency) {
  return costs.reduce((sum, cost) => sum.plus(roundCostTotal(cost.total, currency)), new Big(0)).toFixed(2);
}
