import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Avatar } from '@components/atoms/Avatar';
import { Text } from '@components/atoms/Text';
import { RowGroup } from '@components/molecules/RowGroup';
import { PriorityChip, TicketStatusChip } from '@components/molecules/StatusChips';
import { ValueRow } from '@components/molecules/ValueRow';
import { OptionsSheet } from '@components/organisms/overlays/OptionsSheet';
import { MemberPickerSheet } from '@components/organisms/pickers/MemberPickerSheet';
import { useAction } from '@hooks/actions/useAction';
import { useMembersById } from '@hooks/records/useMembers';
import { useTicketClosing } from '@hooks/records/useTicketClosing';
import { useTicketCommands } from '@hooks/records/useTickets';
import { buildPriorityOptions } from '../ticketOptions';
import { StatusSheet } from './StatusSheet';

export function TriageCard({ ticket, isReadOnly }) {
  const { t } = useTranslation('tickets');
  const { updateTicket } = useTicketCommands();
  const closeTicket = useTicketClosing();
  const [editedField, setEditedField] = useState(null);
  const updating = useAction(saveChanges);
  const assigneeName = useMembersById().get(ticket.assigneeId)?.displayName;
  const assigneeText = ticket.assigneeId ? assigneeName : t('words.unassigned');

  function saveChanges(changes) {
    if (changes.status === 'closed') return closeTicket(ticket.id, () => updateTicket(ticket, changes));
    return updateTicket(ticket, changes);
  }

  function getPressHandler(field) {
    return isReadOnly ? undefined : () => setEditedField(field);
  }

  function getSheetProps(field) {
    return {
      value: ticket[field],
      onSelect: (value) => updating.runAction({ [field]: value }),
      onDismiss: () => setEditedField(null),
    };
  }

  return (
    <>
      <RowGroup>
        <ValueRow
          label={t('fields.status')}
          value={t(`ticketStatus.${ticket.status}`)}
          onPress={getPressHandler('status')}
        >
          <TicketStatusChip status={ticket.status} />
        </ValueRow>
        <ValueRow
          label={t('fields.priority')}
          value={t(`priority.${ticket.priority}`)}
          onPress={getPressHandler('priority')}
        >
          <PriorityChip priority={ticket.priority} />
        </ValueRow>
        <ValueRow label={t('fields.assignee')} value={assigneeText} onPress={getPressHandler('assigneeId')}>
          {assigneeName && <Avatar name={assigneeName} size={26} />}
          <Text
            weight="medium"
            color={assigneeName ? 'onSurface' : 'onSurfaceSubtle'}
            numberOfLines={2}
            style={styles.name}
          >
            {assigneeText}
          </Text>
        </ValueRow>
      </RowGroup>
      {editedField === 'status' && <StatusSheet {...getSheetProps('status')} />}
      {editedField === 'priority' && (
        <OptionsSheet title={t('fields.priority')} options={buildPriorityOptions(t)} {...getSheetProps('priority')} />
      )}
      {editedField === 'assigneeId' && (
        <MemberPickerSheet title={t('fields.assignee')} hasUnassigned {...getSheetProps('assigneeId')} />
      )}
    </>
  );
}

const styles = StyleSheet.create({ name: { flexShrink: 1 } });
