import { faBan } from '@fortawesome/free-solid-svg-icons/faBan';
import { faBuilding } from '@fortawesome/free-solid-svg-icons/faBuilding';
import { faCalendarPlus } from '@fortawesome/free-solid-svg-icons/faCalendarPlus';
import { faDiamondTurnRight } from '@fortawesome/free-solid-svg-icons/faDiamondTurnRight';
import { faPen } from '@fortawesome/free-solid-svg-icons/faPen';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@components/atoms/IconButton';
import { CompleteVisitSheet } from '@components/organisms/CompleteVisitSheet';
import { PreloadedContent } from '@components/organisms/PreloadedContent';
import { Screen } from '@components/organisms/Screen';
import { ScrollBody } from '@components/organisms/ScrollBody';
import { useRecordNavigation } from '@hooks/actions/useRecordNavigation';
import { useCurrentMember } from '@hooks/records/useMembers';
import { useVisitSite } from '@hooks/records/useSites';
import { useRecord } from '@hooks/records/useWorkspaceQuery';
import { useSyncNow } from '@hooks/sync/useSyncStatus';
import { canEditVisit, canTransitionVisit } from '@waydesk/domain';
import { ArriveSheet } from './ArriveSheet';
import { CallButton } from './CallButton';
import { CancelVisitSheet } from './CancelVisitSheet';
import { useFollowUps } from './useFollowUps';
import { useOpenInMaps } from './useOpenInMaps';
import { useVisitContacts } from './useVisitContacts';
import { VisitInfoRows } from './VisitInfoRows';
import { VisitJob } from './VisitJob';
import { VisitLayout } from './VisitLayout';
import { hasMainAction, VisitMainAction } from './VisitMainAction';
import { VisitNotices } from './VisitNotices';
import { listVisitQueries } from './visitQueries';
import { VisitTimeline } from './VisitTimeline';
import { VisitTimer } from './VisitTimer';

export function VisitDetail({ visit }) {
  const { t } = useTranslation('visitDetail');
  const navigation = useNavigation();
  const { openCustomer } = useRecordNavigation();
  const member = useCurrentMember();
  const syncNow = useSyncNow();
  const { data: customer } = useRecord('customers', visit.customerId);
  const siteName = useVisitSite(visit).data?.siteName;
  const contacts = useVisitContacts(visit);
  const { canSignOff, offerSignOff, offerReschedule, openReschedule } = useFollowUps(visit);
  const openInMaps = useOpenInMaps(visit);
  const [openSheet, setOpenSheet] = useState(null);
  const bodyRef = useRef(null);
  const canEdit = canEditVisit(member, visit);
  const isOnSite = visit.status === 'on_site';

  // Arriving and leaving reorder the screen.
  useEffect(() => {
    bodyRef.current?.scrollTo({ y: 0, animated: false });
  }, [isOnSite]);

  const editAction = {
    icon: faPen,
    label: t('edit'),
    onPress: () => navigation.navigate('VisitEdit', { visitId: visit.id }),
  };
  const menuItems = [
    canEdit && isOnSite && editAction,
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
      subtitle={isOnSite ? [siteName, visit.address].filter(Boolean).join(' · ') : siteName}
      actions={
        isOnSite
          ? contacts.length > 0 && <CallButton contacts={contacts} isInAppBar />
          : canEdit && <IconButton variant="appBar" {...editAction} />
      }
      headerContent={isOnSite && <VisitTimer visit={visit} />}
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
      <PreloadedContent queries={listVisitQueries(visit)}>
        <ScrollBody ref={bodyRef} onRefresh={syncNow}>
          <VisitLayout
            visit={visit}
            canEdit={canEdit}
            notices={<VisitNotices visit={visit} />}
            job={<VisitJob visit={visit} canEdit={canEdit} />}
            details={
              <>
                <VisitTimeline visit={visit} canEdit={canEdit} />
                <VisitInfoRows visit={visit} canEdit={canEdit} />
              </>
            }
          />
        </ScrollBody>
      </PreloadedContent>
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
