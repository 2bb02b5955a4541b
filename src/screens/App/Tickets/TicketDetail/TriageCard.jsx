import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Avatar } from '@components/atoms/Avatar';
import { Text } from '@components/atoms/Text';
import { RowGroup } from '@components/molecules/RowGroup';
import { PriorityChip, TicketStatusChip } from '@components/molecules/StatusChips';
import { ValueRow } from '@components/molecules/ValueRow';
import { useMembersById } from '@hooks/records/useMembers';
import { TriageSheet } from './TriageSheet';

export function TriageCard({ ticket, isReadOnly }) {
  const { t } = useTranslation('tickets');
  const [editedField, setEditedField] = useState(null);
  const assigneeName = useMembersById().get(ticket.assigneeId)?.displayName;
  const assigneeText = ticket.assigneeId ? assigneeName : t('words.unassigned');

  function getPressHandler(field) {
    return isReadOnly ? undefined : () => setEditedField(field);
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
      {editedField && <TriageSheet ticketId={ticket.id} field={editedField} onDismiss={() => setEditedField(null)} />}
    </>
  );
}

const styles = StyleSheet.create({ name: { flexShrink: 1 } });
