import { faSignature } from '@fortawesome/free-solid-svg-icons/faSignature';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@components/atoms/Button';
import { Divider } from '@components/atoms/Divider';
import { ButtonRow } from '@components/molecules/ButtonRow';
import { AttentionCard } from '@components/organisms/sync/AttentionCard';
import { createWorkChangeFormatters } from '@formatters/display/workChangeFormatters';
import { useFormatters } from '@hooks/formatting/useFormatters';
import { useStyles } from '@hooks/layout/useStyles';
import { WorkChangeRow } from './WorkChangeRow';

const COLLAPSED_CHANGE_COUNT = 3;

/** Takes the fields of an `OutdatedSignature`. */
export function OutdatedSignatureCard({ signature, currentSummary, changes, onSignAgain }) {
  const { t } = useTranslation('signOff');
  const styles = useStyles(createStyles);
  const formatters = useFormatters();
  const { currency } = signature.workSummary;
  const [isExpanded, setIsExpanded] = useState(false);
  const { formatTotalChanges, formatWorkChange } = createWorkChangeFormatters({ t, formatters, currency });
  const shownChanges = isExpanded ? changes : changes.slice(0, COLLAPSED_CHANGE_COUNT);
  const hiddenChangeCount = changes.length - shownChanges.length;
  const totalLines = formatTotalChanges(changes, signature.workSummary, currentSummary);

  return (
    <AttentionCard
      tone="amber"
      title={t('changes.title')}
      chipLabel={t('changes.count', { count: changes.length })}
      message={t('changes.message', {
        name: signature.signerName,
        time: formatters.formatDateTime(signature.signedAt),
      })}
    >
      <Divider />
      {shownChanges.map((change, index) => (
        <WorkChangeRow key={index} line={formatWorkChange(change)} />
      ))}
      {hiddenChangeCount > 0 && (
        <Button
          variant="text"
          size="small"
          label={t('changes.showMore', { count: hiddenChangeCount })}
          onPress={() => setIsExpanded(true)}
          style={styles.showMore}
        />
      )}
      {totalLines.length > 0 && <Divider />}
      {totalLines.map((line) => (
        <WorkChangeRow key={line.label} line={line} isTotal />
      ))}
      {onSignAgain && (
        <ButtonRow style={styles.actions}>
          <Button size="small" icon={faSignature} label={t('changes.signAgain')} onPress={onSignAgain} />
        </ButtonRow>
      )}
    </AttentionCard>
  );
}

function createStyles({ spacing }) {
  return {
    showMore: { alignSelf: 'flex-start', marginLeft: -spacing.md, marginVertical: -spacing.sm },
    actions: { marginTop: spacing.xs },
  };
}
