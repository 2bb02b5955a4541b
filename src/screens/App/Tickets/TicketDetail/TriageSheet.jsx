import { useTranslation } from 'react-i18next';
import { OptionsSheet } from '@components/organisms/overlays/OptionsSheet';
import { MemberPickerSheet } from '@components/organisms/pickers/MemberPickerSheet';
import { useActionHandler } from '@hooks/actions/useAction';
import { useTicketClosing } from '@hooks/records/useTicketClosing';
import { useTicketCommands } from '@hooks/records/useTickets';
import { useRecord } from '@hooks/records/useWorkspaceQuery';
import { buildPriorityOptions } from '../ticketOptions';
import { StatusSheet } from './StatusSheet';

/** @param {{ field: 'status'|'priority'|'assigneeId' }} props */
export function TriageSheet({ ticketId, field, onDismiss }) {
  const { t } = useTranslation('tickets');
  const { data: ticket } = useRecord('tickets', ticketId);
  const { updateTicket } = useTicketCommands();
  const closeTicket = useTicketClosing();
  const handleSelect = useActionHandler(saveValue);

  function saveValue(value) {
    const saveChange = () => updateTicket(ticket, { [field]: value });
    return field === 'status' && value === 'closed' ? closeTicket(ticketId, saveChange) : saveChange();
  }

  if (!ticket) return null;
  const sheetProps = { value: ticket[field], onSelect: handleSelect, onDismiss };
  if (field === 'status') return <StatusSheet {...sheetProps} />;
  if (field === 'priority') {
    return <OptionsSheet title={t('fields.priority')} options={buildPriorityOptions(t)} {...sheetProps} />;
  }
  return <MemberPickerSheet title={t('fields.assignee')} hasUnassigned {...sheetProps} />;
}
