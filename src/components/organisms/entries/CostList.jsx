import { faReceipt } from '@fortawesome/free-solid-svg-icons/faReceipt';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { excludeRefused } from '@calculations/refusedRecords';
import { useSession } from '@context/SessionContext';
import { useFormatters } from '@hooks/formatting/useFormatters';
import { useEntries } from '@hooks/records/useEntries';
import { useRecord } from '@hooks/records/useWorkspaceQuery';
import { sumCostTotals } from '@waydesk/domain';
import { CostSheet } from './CostSheet';
import { EntryRow } from './EntryRow';
import { EntrySection } from './EntrySection';

/**
 * The costs of a visit, or of a ticket and its visits.
 * A screen with its own add button passes `canAdd={false}`, which also hides an empty list.
 */
export function CostList({ ticketId, visitId, canAdd = true }) {
  const { t } = useTranslation('entries');
  const { formatCostCalculation, formatCostTotal, formatMoney } = useFormatters();
  const { currency } = useSession().desk;
  const query = useEntries('costs', { ticketId, visitId });
  const isTicketClosed = useRecord('tickets', visitId ? null : ticketId).data?.status === 'closed';
  const [sheet, setSheet] = useState(null);
  const costs = query.data ?? [];

  function renderCost(cost) {
    const priceText = formatCostCalculation(cost, currency);
    return (
      <EntryRow
        key={cost.id}
        title={cost.description}
        detail={cost.visitId && !visitId ? `${priceText} · ${t('words.visit')}` : priceText}
        amountText={formatCostTotal(cost.total, currency)}
        syncState={cost.syncState}
        onEdit={cost.visitId || !isTicketClosed ? () => setSheet({ cost }) : undefined}
      />
    );
  }

  return (
    <>
      {(canAdd || costs.length > 0 || query.isError) && (
        <EntrySection
          resource="costs"
          query={query}
          title={t('cost.title')}
          totalText={formatMoney(sumCostTotals(excludeRefused(costs), currency), currency)}
          addLabel={t('cost.add')}
          onAdd={canAdd && !isTicketClosed ? () => setSheet({}) : undefined}
          icon={faReceipt}
          emptyMessage={t('cost.empty')}
          renderEntry={renderCost}
        />
      )}
      {sheet && <CostSheet ticketId={ticketId} visitId={visitId} cost={sheet.cost} onDismiss={() => setSheet(null)} />}
    </>
  );
}
