import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@components/molecules/Notice';
import { SectionHeader } from '@components/molecules/SectionHeader';
import { ScrollBody } from '@components/organisms/ScrollBody';
import { OutdatedSignatureCard } from '@components/organisms/signOff/OutdatedSignatureCard';
import { StaleDataNotice } from '@components/organisms/sync/StaleDataNotice';
import { useTicketVisits } from '@hooks/records/useVisits';
import { isTicketSignable } from '@waydesk/domain';
import { UnloggedTimeNotice } from '../../Visits/VisitDetail/UnloggedTimeNotice';
import { ColleagueOnSiteNotices } from './ColleagueOnSiteNotices';
import { OnSiteVisitNotice } from './OnSiteVisitNotice';
import { PublicNoteSheet } from './PublicNoteSheet';
import { RefusedWorkSection } from './RefusedWorkSection';
import { WorkSummaryCard } from './WorkSummaryCard';

/** With `outdatedSignature`, a resolved or closed ticket is signed again. */
export function WorkReview({ draft: { ticket, workSummary }, outdatedSignature }) {
  const { t } = useTranslation('signOff');
  const [isNoteSheetOpen, setIsNoteSheetOpen] = useState(false);
  const { data: visits = [] } = useTicketVisits(ticket.id);
  const isClosed = ticket.status === 'closed';

  return (
    <ScrollBody>
      {outdatedSignature && <OutdatedSignatureCard {...outdatedSignature} />}
      {outdatedSignature && isClosed && <Notice message={t('changes.closedTicket')} />}
      {!outdatedSignature && !isTicketSignable(ticket) && (
        <Notice title={t(`notSignable.${ticket.status}`)} message={t('errors.ticket_not_signable')} />
      )}
      <RefusedWorkSection ticketId={ticket.id} />
      <OnSiteVisitNotice ticketId={ticket.id} />
      <ColleagueOnSiteNotices visits={visits} />
      {visits.map((visit) => (
        <UnloggedTimeNotice key={visit.id} visit={visit} />
      ))}
      <StaleDataNotice />
      <SectionHeader
        title={t('review.heading')}
        actionLabel={t('note.add')}
        onAction={isClosed ? undefined : () => setIsNoteSheetOpen(true)}
      />
      <WorkSummaryCard workSummary={workSummary} />
      {isNoteSheetOpen && <PublicNoteSheet ticketId={ticket.id} onDismiss={() => setIsNoteSheetOpen(false)} />}
    </ScrollBody>
  );
}
