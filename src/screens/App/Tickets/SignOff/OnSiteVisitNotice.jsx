import { faClock } from '@fortawesome/free-solid-svg-icons/faClock';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@components/molecules/Notice';
import { CompleteVisitSheet } from '@components/organisms/CompleteVisitSheet';
import { useActiveVisit } from '@hooks/records/useVisitProgress';

/** Offers to complete the user's visit for the ticket, whose time is not logged while it is on site. */
export function OnSiteVisitNotice({ ticketId }) {
  const { t } = useTranslation('signOff');
  const { data: activeVisit } = useActiveVisit();
  // Kept in state, because the visit stops being the active one while its sheet is still closing.
  const [visitToComplete, setVisitToComplete] = useState(null);
  const isOnSite = activeVisit?.ticketId === ticketId && activeVisit.status === 'on_site';

  return (
    <>
      {isOnSite && (
        <Notice
          type="warning"
          icon={faClock}
          title={t('onSite.title')}
          message={t('onSite.message')}
          actionLabel={t('onSite.complete')}
          onAction={() => setVisitToComplete(activeVisit)}
        />
      )}
      {/* The signature resolves the ticket, which a return visit would have to keep open. */}
      {visitToComplete && (
        <CompleteVisitSheet visit={visitToComplete} returnOption="hidden" onDismiss={() => setVisitToComplete(null)} />
      )}
    </>
  );
}
