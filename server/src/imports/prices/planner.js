import { normalizeSearchText } from '@waydesk/domain';
import { PRICE_ITEMS } from '../../price-items/sql.js';
import { createRecordIndex } from '../recordIndex.js';

/** @returns {import('../kinds.js').Planner} */
export function createPricePlanner(deskId) {
  // The name key drops punctuation, which tells "Cable 1.5 m" from "Cable 15 m".
  const index = createRecordIndex(deskId, PRICE_ITEMS, ({ description }) => [normalizeSearchText(description)]);

  function planEntry({ description, unitPrice }, addRecord) {
    const key = normalizeSearchText(description);
    const id = index.deriveId(key);
    const item = index.findRecord(id) ?? index.listRecords(key)[0] ?? addRecord(index, { id, description, unitPrice });
    return { recordId: item.id, keptFields: Number(item.unitPrice) === Number(unitPrice) ? [] : ['unitPrice'] };
  }

  return { indexes: [index], planEntry };
}
