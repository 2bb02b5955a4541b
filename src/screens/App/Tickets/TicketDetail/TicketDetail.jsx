import { faBuilding } from '@fortawesome/free-solid-svg-icons/faBuilding';
import { faPen } from '@fortawesome/free-solid-svg-icons/faPen';
import { faRoute } from '@fortawesome/free-solid-svg-icons/faRoute';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SyncChip } from '@components/molecules/StatusChips';
import { PreloadedContent } from '@components/organisms/PreloadedContent';
import { Screen } from '@components/organisms/Screen';
import { useRecordNavigation } from '@hooks/actions/useRecordNavigation';
import { useFormatters } from '@hooks/formatting/useFormatters';
import { listTicketQueries } from '@hooks/records/useTicketPrefetch';
import { useRecord } from '@hooks/records/useWorkspaceQuery';
import { TicketFooter } from './TicketFooter';
import { TicketHeading } from './TicketHeading';
import { TicketTabs } from './TicketTabs';

/** `ticket` is the result of `useTicketContent`. */
export function TicketDetail({ ticket }) {
  const { t } = useTranslation('tickets');
  const { formatTicketNumber } = useFormatters();
  const navigation = useNavigation();
  const { openCustomer } = useRecordNavigation();
  const { data: customer } = useRecord('customers', ticket.customerId);
  const [selectedTab, setSelectedTab] = useState('overview');
  const isEditable = ticket.status !== 'closed';

  function openComposer() {
    // The user returns to the thread, where the new comment or the draft is.
    const unsubscribe = navigation.addListener('focus', () => {
      unsubscribe();
      setSelectedTab('comments');
    });
    navigation.navigate('CommentComposer', { ticketId: ticket.id });
  }

  const menuItems = [
    isEditable && {
      label: t('form.editTitle'),
      icon: faPen,
      onPress: () => navigation.navigate('TicketEdit', { ticketId: ticket.id }),
    },
    isEditable && {
      label: t('visits.scheduleVisit'),
      icon: faRoute,
      onPress: () => navigation.navigate('VisitEdit', { ticketId: ticket.id }),
    },
    {
      label: t('detail.viewCustomer'),
      icon: faBuilding,
      onPress: () => openCustomer(ticket.customerId),
    },
  ];

  return (
    <Screen
      title={ticket.number ? t('detail.title', { number: formatTicketNumber(ticket.number) }) : t('words.ticket')}
      actions={<TicketSyncChip ticketId={ticket.id} />}
      menuItems={menuItems}
      headerContent={<TicketHeading ticket={ticket} customerName={customer?.name} />}
      hasOfflineStrip={false}
      footer={<TicketFooter ticket={ticket} onComment={openComposer} />}
    >
      <PreloadedContent queries={listTicketQueries(ticket)}>
        <TicketTabs ticket={ticket} customer={customer} selectedTab={selectedTab} onSelectTab={setSelectedTab} />
      </PreloadedContent>
    </Screen>
  );
}

function TicketSyncChip({ ticketId }) {
  const syncState = useRecord('tickets', ticketId).data?.syncState;
  return syncState ? <SyncChip syncState={syncState} /> : null;
}
