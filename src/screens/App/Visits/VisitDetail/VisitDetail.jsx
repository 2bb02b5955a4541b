import { faBan } from '@fortawesome/free-solid-svg-icons/faBan';
import { faBuilding } from '@fortawesome/free-solid-svg-icons/faBuilding';
import { faCalendarPlus } from '@fortawesome/free-solid-svg-icons/faCalendarPlus';
import { faDiamondTurnRight } from '@fortawesome/free-solid-svg-icons/faDiamondTurnRight';
import { faPen } from '@fortawesome/free-solid-svg-icons/faPen';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@components/atoms/IconButton';
import { CompleteVisitSheet } from '@components/organisms/CompleteVisitSheet';
import { Screen } from '@components/organisms/Screen';
import { ScrollBody } from '@components/organisms/ScrollBody';
import { OutdatedSignatureNotice } from '@components/organisms/signOff/OutdatedSignatureNotice';
import { Conflicts } from '@components/organisms/sync/Conflicts';
import { FailedChanges } from '@components/organisms/sync/FailedChanges';
import { RefusedWorkNotice } from '@components/organisms/sync/RefusedWorkNotice';
import { useRecordNavigation } from '@hooks/actions/useRecordNavigation';
import { useCurrentMember } from '@hooks/records/useMembers';
import { useRecord } from '@hooks/records/useWorkspaceQuery';
import { useSyncNow } from '@hooks/sync/useSyncStatus';
import { canEditVisit, canTransitionVisit } from '@waydesk/domain';
import { ArriveSheet } from './ArriveSheet';
import { CancelVisitSheet } from './CancelVisitSheet';
import { LateStopNotice } from './LateStopNotice';
import { UnloggedTimeNotice } from './UnloggedTimeNotice';
import { useFollowUps } from './useFollowUps';
import { useOpenInMaps } from './useOpenInMaps';
import { VisitEntries } from './VisitEntries';
import { VisitInfoRows } from './VisitInfoRows';
import { hasMainAction, VisitMainAction } from './VisitMainAction';
import { VisitOverview } from './VisitOverview';
import { VisitTimeline } from './VisitTimeline';

export function VisitDetail({ visit }) {
  const { t } = useTranslation('visitDetail');
  const navigation = useNavigation();
  const { openCustomer } = useRecordNavigation();
  const member = useCurrentMember();
  const syncNow = useSyncNow();
  const { data: customer } = useRecord('customers', visit.customerId);
  const { canSignOff, offerSignOff, offerReschedule, openReschedule } = useFollowUps(visit);
  const openInMaps = useOpenInMaps(visit);
  const [openSheet, setOpenSheet] = useState(null);
  const canEdit = canEditVisit(member, visit);

  const menuItems = [
    openInMaps && { icon: faDiamondTurnRight, label: t('openInMaps'), onPress: openInMaps },
    {
      icon: faBuilding,
      label: t('viewCustomer'),
      onPress: () => openCustomer(visit.customerId),
    },
    visit.status === 'completed' && { icon: faCalendarPlus, label: t('followUp'), onPress: openReschedule },
    canEdit &&
      canTransitionVisit(visit.status, 'cancelled') && {
        icon: faBan,
        label: t('cancel.submit'),
        isDestructive: true,
        onPress: () => setOpenSheet('cancel'),
      },
  ];

  function closeSheet() {
    setOpenSheet(null);
  }

  return (
    <Screen
      title={customer?.name ?? t('words.visit')}
      actions={
        canEdit && (
          <IconButton
            variant="appBar"
            icon={faPen}
            label={t('edit')}
            onPress={() => navigation.navigate('VisitEdit', { visitId: visit.id })}
          />
        )
      }
      menuItems={menuItems}
      footer={
        hasMainAction({ visit, member, canSignOff }) && (
          <VisitMainAction
            visit={visit}
            onArrive={() => setOpenSheet('arrive')}
            onComplete={() => setOpenSheet('complete')}
          />
        )
      }
    >
      <ScrollBody onRefresh={syncNow}>
        <VisitOverview visit={visit} canEdit={canEdit} />
        <RefusedWorkNotice isInTotals={({ visitId }) => visitId === visit.id} hasAction={false} />
        <FailedChanges scope={{ visitId: visit.id }} />
        <Conflicts scope={{ visitId: visit.id }} />
        <LateStopNotice visit={visit} />
        <UnloggedTimeNotice visit={visit} />
        <VisitTimeline visit={visit} canEdit={canEdit} />
        <VisitInfoRows visit={visit} customer={customer} canEdit={canEdit} />
        <OutdatedSignatureNotice ticketId={visit.ticketId} />
        <VisitEntries visitId={visit.id} />
      </ScrollBody>
      {openSheet === 'arrive' && <ArriveSheet visit={visit} onDismiss={closeSheet} />}
      {openSheet === 'complete' && (
        <CompleteVisitSheet visit={visit} onCompleted={offerSignOff} onDismiss={closeSheet} />
      )}
      {openSheet === 'cancel' && (
        <CancelVisitSheet visit={visit} onCancelled={offerReschedule} onDismiss={closeSheet} />
      )}
    </Screen>
  );
}
