import { useTranslation } from 'react-i18next';
import { Skeleton } from '@components/atoms/Skeleton';
import { ErrorNotice } from '@components/molecules/ErrorNotice';
import { useChangeFormatters } from '@hooks/formatting/useChangeFormatters';
import { useFailureDetails } from '@hooks/sync/useRecovery';
import { AttentionCard } from './AttentionCard';
import { ChangeContent } from './ChangeContent';
import { HeldChangeList } from './HeldChangeList';
import { RecoveryButtons } from './RecoveryButtons';

const PLACEHOLDER_HEIGHT = 200;

/** A change that the server refused: what it holds, why, and the actions that deliver it. */
export function FailedChangeCard({ change, onVisitCreated }) {
  const { operation, dependents, leadOperation } = change;
  const { t } = useTranslation('sync');
  const { formatChangeTitle, formatRefusal, formatRefusedContent, formatVisitTimes } = useChangeFormatters();
  const { data: failure, error, refetch } = useFailureDetails(operation.id);

  if (error) return <ErrorNotice error={error} onRetry={refetch} />;
  // Without a placeholder, a list would shrink for a moment and scroll away from this card.
  if (!failure) return <Skeleton height={PLACEHOLDER_HEIGHT} />;

  const formatTitle = (titledOperation) => formatChangeTitle(titledOperation, failure.subjects.get(titledOperation.id));
  const otherOperations = [operation, ...dependents].filter((other) => other !== leadOperation);
  const contents = [...new Set([leadOperation, operation])]
    .map((shown) => ({ shown, text: formatRefusedContent(shown, failure.referencedRecords) }))
    .filter(({ text }) => text !== '');

  return (
    <AttentionCard
      tone="red"
      title={formatTitle(leadOperation)}
      chipLabel={t('syncState.failed')}
      message={formatRefusal(change, failure)}
    >
      {failure.times ? (
        <>
          <ChangeContent label={t('times.own')} text={formatVisitTimes(failure.times.own)} canCopy={false} />
          <ChangeContent label={t('times.recorded')} text={formatVisitTimes(failure.times.recorded)} canCopy={false} />
        </>
      ) : (
        contents.map(({ shown, text }) => (
          <ChangeContent key={shown.id} label={shown !== leadOperation && formatTitle(shown)} text={text} />
        ))
      )}
      <HeldChangeList titles={otherOperations.map(formatTitle)} />
      <RecoveryButtons change={change} failure={failure} formatTitle={formatTitle} onVisitCreated={onVisitCreated} />
    </AttentionCard>
  );
}
