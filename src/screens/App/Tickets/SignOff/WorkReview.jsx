import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { applyExclusions } from '@calculations/summaryExclusions';
import { Text } from '@components/atoms/Text';
import { Notice } from '@components/molecules/Notice';
import { SectionHeader } from '@components/molecules/SectionHeader';
import { OutdatedSignatureCard } from '@components/organisms/signOff/OutdatedSignatureCard';
import { StaleDataNotice } from '@components/organisms/sync/StaleDataNotice';
import { useStyles } from '@hooks/layout/useStyles';
import { useTicketVisits } from '@hooks/records/useVisits';
import { isTicketSignable, listSummaryPhotoKeys } from '@waydesk/domain';
import { UnloggedTimeNotice } from '../../Visits/VisitDetail/UnloggedTimeNotice';
import { ColleagueOnSiteNotices } from './ColleagueOnSiteNotices';
import { MissingPhotosNotice } from './MissingPhotosNotice';
import { OnSiteVisitNotice } from './OnSiteVisitNotice';
import { OpenTasksSection } from './OpenTasksSection';
import { PublicNoteSheet } from './PublicNoteSheet';
import { RefusedWorkSection } from './RefusedWorkSection';
import { ReviewNote } from './ReviewNote';
import { WorkSummaryList } from './Summary/WorkSummaryList';

/** With `outdatedSignature`, a resolved or closed ticket is signed again. */
export function WorkReview({ draft, outdatedSignature, excludedIds, onToggleExclusion }) {
  const { ticket, workSummary, commentIds } = draft;
  const { t } = useTranslation('signOff');
  const styles = useStyles(createStyles);
  const [isNoteSheetOpen, setIsNoteSheetOpen] = useState(false);
  const { data: visits = [] } = useTicketVisits(ticket.id);
  const isClosed = ticket.status === 'closed';
  const comments = workSummary.comments.map((comment, index) => ({ ...comment, id: commentIds[index] }));
  const includedPhotoKeys = listSummaryPhotoKeys({ comments: applyExclusions(comments, excludedIds) });

  function renderNote({ note, noteIndex }) {
    return (
      <ReviewNote
        commentId={commentIds[noteIndex]}
        note={note}
        excludedIds={excludedIds}
        onToggle={onToggleExclusion}
      />
    );
  }

  const header = (
    <View style={styles.header}>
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
      <MissingPhotosNotice photoKeys={includedPhotoKeys} />
      <OpenTasksSection ticketId={ticket.id} isReadOnly={isClosed} />
      <SectionHeader
        title={t('review.heading')}
        actionLabel={t('note.add')}
        onAction={isClosed ? undefined : () => setIsNoteSheetOpen(true)}
      />
      {commentIds.length > 0 && (
        <Text variant="secondary" color="onSurfaceSubtle" style={styles.hint}>
          {t('review.exclusionHint')}
        </Text>
      )}
    </View>
  );

  return (
    <>
      <WorkSummaryList workSummary={workSummary} header={header} renderNote={renderNote} />
      {isNoteSheetOpen && <PublicNoteSheet ticketId={ticket.id} onDismiss={() => setIsNoteSheetOpen(false)} />}
    </>
  );
}

function createStyles({ spacing }) {
  return {
    header: { gap: spacing.md, paddingBottom: spacing.md },
    hint: { marginTop: -spacing.sm, paddingHorizontal: 2 },
  };
}
