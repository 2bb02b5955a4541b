import { faSignature } from '@fortawesome/free-solid-svg-icons/faSignature';
import { useTranslation } from 'react-i18next';
import { Button } from '@components/atoms/Button';
import { SkeletonList } from '@components/molecules/SkeletonList';
import { QueryState } from '@components/organisms/QueryState';
import { Screen } from '@components/organisms/Screen';
import { useAction } from '@hooks/actions/useAction';
import {
  useIsWorkDownloaded,
  useOutdatedSignature,
  useSignatureCommands,
  useSignOffDraft,
} from '@hooks/records/useSignatures';
import { isTicketOpen, isTicketSignable } from '@waydesk/domain';
import { DownloadPendingState } from './DownloadPendingState';
import { FinishedTicketState } from './FinishedTicketState';
import { WorkReview } from './WorkReview';

/**
 * The technician's screen. `onHandOver` receives the snapshot that the customer signs. `chosenExcludedIds` are the
 * comment ids and photo keys to leave out, or null until the technician changes them.
 */
export function ReviewStep({ ticketId, chosenExcludedIds, onExcludedIdsChange, onHandOver }) {
  const { t } = useTranslation('signOff');
  const isWorkDownloaded = useIsWorkDownloaded();
  const draftQuery = useSignOffDraft(ticketId);
  const { data: outdatedSignature, isPending: isComparing } = useOutdatedSignature(ticketId);
  const { startSignOff } = useSignatureCommands();
  const excludedIds = chosenExcludedIds ?? draftQuery.data?.earlierExcludedIds;
  const handOver = useAction(async () => onHandOver(await startSignOff(ticketId, { excludedIds })));
  const ticket = draftQuery.data?.ticket;
  const canHandOver = Boolean(ticket) && (isTicketOpen(ticket) || Boolean(outdatedSignature));

  function toggleExclusion(id) {
    onExcludedIdsChange(
      excludedIds.includes(id) ? excludedIds.filter((otherId) => otherId !== id) : [...excludedIds, id],
    );
  }

  function renderDraft(draft) {
    if (canHandOver) {
      return (
        <WorkReview
          draft={draft}
          outdatedSignature={outdatedSignature}
          excludedIds={excludedIds}
          onToggleExclusion={toggleExclusion}
        />
      );
    }
    return isComparing ? <SkeletonList cardCount={2} /> : <FinishedTicketState ticket={draft.ticket} />;
  }

  const footer = isWorkDownloaded && canHandOver && (
    <Button
      icon={faSignature}
      label={t(isTicketSignable(ticket) || outdatedSignature ? 'review.handOver' : 'review.startAndHandOver')}
      isLoading={handOver.isRunning}
      onPress={handOver.runAction}
    />
  );

  return (
    <Screen variant="close" title={t('review.title')} footer={footer}>
      {isWorkDownloaded ? <QueryState query={draftQuery}>{renderDraft}</QueryState> : <DownloadPendingState />}
    </Screen>
  );
}
