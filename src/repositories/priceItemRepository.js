import { buildPriceRows } from '@calculations/priceSuggestions';

// The record store returns the same array until the price list changes, so the rows and their search keys are reused.
const rowsByPriceItems = new WeakMap();

/** @returns {Promise<import('@calculations/priceSuggestions').PriceRow[]>} */
export async function listPriceRows(workspace) {
  const priceItems = await workspace.records.listRecords('price-items');
  if (!rowsByPriceItems.has(priceItems)) rowsByPriceItems.set(priceItems, buildPriceRows(priceItems));
  return rowsByPriceItems.get(priceItems);
}
