import { faMagnifyingGlass } from '@fortawesome/free-solid-svg-icons/faMagnifyingGlass';
import { useTranslation } from 'react-i18next';
import { clearFilterCriteria, countFilterCriteria } from '@calculations/ticketFilter';
import { EmptyState } from '@components/molecules/EmptyState';
import { useAction } from '@hooks/actions/useAction';
import { useFormatters } from '@hooks/formatting/useFormatters';
import { useTicketFilterCommands } from '@hooks/records/useTicketFilter';

/** "Clear" keeps a search that has matches without the filters, since those are what the user is looking for. */
export function NoMatchingTickets({ filter, hasSearchText, countMatches, onClearSearch }) {
  const { t } = useTranslation('tickets');
  const { formatNumber } = useFormatters();
  const { updateTicketFilter } = useTicketFilterCommands();
  const clearedFilter = clearFilterCriteria(filter);
  const hiddenCount = countMatches(clearedFilter);
  const clearing = useAction(clearCriteria);

  async function clearCriteria() {
    if (hiddenCount === 0) onClearSearch();
    if (countFilterCriteria(filter) > 0) await updateTicketFilter(clearedFilter);
  }

  function formatMessage() {
    if (hiddenCount === 0) return t('list.noMatchMessage');
    if (!hasSearchText) return t('list.filteredMessage');
    return t('list.hiddenMessage', { count: hiddenCount, total: formatNumber(hiddenCount) });
  }

  return (
    <EmptyState
      icon={faMagnifyingGlass}
      title={t('list.noMatchTitle')}
      message={formatMessage()}
      actionLabel={t('actions.clear')}
      actionVariant="tonal"
      onAction={clearing.runAction}
    />
  );
}
