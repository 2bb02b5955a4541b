import Big from 'big.js';

/** @returns {string} quantity × unitPrice, rounded half up to 2 decimals */
export function calculateCostTotal({ quantity, unitPrice }) {
  return new Big(quantity).times(unitPrice).toFixed(2, Big.roundHalfUp);
}

/** @returns {string} the sum of the costs' totals, with 2 decimals */
export function sumCostTotals(costs) {
  return costs.reduce((sum, cost) => sum.plus(cost.total), new Big(0)).toFixed(2);
}
