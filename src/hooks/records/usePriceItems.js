import { listPriceRows } from '@repositories/priceItemRepository';
import { useWorkspaceQuery } from './useWorkspaceQuery';

export function usePriceRows() {
  return useWorkspaceQuery({ queryKey: ['price-items', 'rows'], resources: ['price-items'], read: listPriceRows });
}
