import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { listTicketSearchDetails } from '@calculations/ticketIndex';
import { PickerSheet } from '@components/organisms/overlays/PickerSheet';
import { useFormatters } from '@hooks/formatting/useFormatters';
import { useMoveTargets } from '@hooks/sync/useRecovery';

/** Chooses the ticket that takes a refused time entry, cost, comment, task or signature. */
export function MoveToTicketSheet({ operation, ...sheetProps }) {
  const { t } = useTranslation('sync');
  const { formatError, formatTicketLabel } = useFormatters();
  const { data: targets, error } = useMoveTargets(operation);
  const options = useMemo(
    () =>
      (targets ?? []).map(({ ticket, customer }) => ({
        value: ticket.id,
        label: formatTicketLabel(ticket),
        description: [customer?.name, t(`ticketStatus.${ticket.status}`)].filter(Boolean).join(' · '),
        details: listTicketSearchDetails(ticket),
      })),
    [targets, formatTicketLabel, t],
  );

  return (
    <PickerSheet
      title={t(operation.resource === 'signatures' ? 'move.signatureTitle' : 'move.title')}
      options={options}
      searchPlaceholder={t('visits:pickers.searchTickets')}
      emptyMessage={error ? formatError(error) : t(targets ? 'move.empty' : 'states.loading')}
      {...sheetProps}
    />
  );
}
