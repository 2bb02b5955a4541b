import { useTranslation } from 'react-i18next';
import { QueryState } from '@components/organisms/QueryState';
import { Screen } from '@components/organisms/Screen';
import { useRecordSnapshot } from '@hooks/records/useWorkspaceQuery';
import { NewTicketForm } from './NewTicketForm';
import { TicketForm } from './TicketForm';

/** Edits `ticketId`, or creates a ticket: for `customerId`, for the customer of `visitId`, or for one to choose. */
export function TicketEditScreen({ route }) {
  const { ticketId, customerId, visitId } = route.params ?? {};
  const { t } = useTranslation('tickets');
  const sourceQuery = useRecordSnapshot(ticketId ? 'tickets' : 'visits', ticketId ?? visitId);
  const source = sourceQuery.data;
  const title = t(ticketId ? 'form.editTitle' : 'form.newTitle');

  if (!ticketId && !visitId) {
    return <NewTicketForm title={title} customerId={customerId} />;
  }
  if (!source) {
    return (
      <Screen variant="close" title={title}>
        <QueryState query={sourceQuery} />
      </Screen>
    );
  }
  return <TicketForm title={title} ticket={ticketId && source} visitId={visitId} customerId={source.customerId} />;
}
