import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@components/molecules/Notice';
import { SectionHeader } from '@components/molecules/SectionHeader';
import { ScrollBody } from '@components/organisms/ScrollBody';
import { isTicketSignable } from '@waydesk/domain';
import { OnSiteVisitNotice } from './OnSiteVisitNotice';
import { PublicNoteSheet } from './PublicNoteSheet';
import { RefusedWorkSection } from './RefusedWorkSection';
import { WorkSummaryCard } from './WorkSummaryCard';

export function WorkReview({ draft: { ticket, workSummary } }) {
  const { t } = useTranslation('signOff');
  const [isNoteSheetOpen, setIsNoteSheetOpen] = useState(false);

  return (
    <ScrollBody>
      {!isTicketSignable(ticket) && (
        <Notice title={t(`notSignable.${ticket.status}`)} message={t('errors.ticket_not_signable')} />
      )}
      <RefusedWorkSection ticketId={ticket.id} />
      <OnSiteVisitNotice ticketId={ticket.id} />
      <SectionHeader
        title={t('review.heading')}
        actionLabel={t('note.add')}
        onAction={() => setIsNoteSheetOpen(true)}
      />
      <WorkSummaryCard workSummary={workSummary} />
      {isNoteSheetOpen && <PublicNoteSheet ticketId={ticket.id} onDismiss={() => setIsNoteSheetOpen(false)} />}
    </ScrollBody>
  );
}
