import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { listTicketSearchDetails } from '@calculations/ticketIndex';
import { PickerSheet } from '@components/organisms/overlays/PickerSheet';
import { useFormatters } from '@hooks/formatting/useFormatters';
import { useCustomerTickets } from '@hooks/records/useTickets';
import { useIsDownloaded } from '@hooks/sync/useSyncStatus';

/** Returns the PickerSheet props that choose one of a customer's tickets. */
export function useTicketPicker(customerId) {
  const { t } = useTranslation('visits');
  const { formatTicketLabel } = useFormatters();
  const { data: tickets } = useCustomerTickets(customerId);
  const isLoaded = useIsDownloaded(['tickets']) && Boolean(tickets);

  const options = useMemo(
    () =>
      (tickets ?? []).map((ticket) => ({
        value: ticket.id,
        label: formatTicketLabel(ticket),
        description: `${t(`ticketStatus.${ticket.status}`)} · ${t(`priority.${ticket.priority}`)}`,
        details: listTicketSearchDetails(ticket),
      })),
    [tickets, formatTicketLabel, t],
  );

  return {
    title: t('words.ticket'),
    options,
    searchPlaceholder: t('pickers.searchTickets'),
    emptyMessage: t(isLoaded ? 'pickers.noTickets' : 'states.loading'),
  };
}

export function TicketPickerSheet({ customerId, ...sheetProps }) {
  return <PickerSheet {...useTicketPicker(customerId)} {...sheetProps} />;
}
