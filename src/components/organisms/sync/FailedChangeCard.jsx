import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@components/atoms/Button';
import { Card } from '@components/atoms/Card';
import { Chip } from '@components/atoms/Chip';
import { Skeleton } from '@components/atoms/Skeleton';
import { Text } from '@components/atoms/Text';
import { ButtonRow } from '@components/molecules/ButtonRow';
import { useAction } from '@hooks/useAction';
import { useChangeFormatters } from '@hooks/useChangeFormatters';
import { useStyles } from '@hooks/useStyles';
import { useChangeSubject, useRecoverOperation } from '@hooks/useUnsentChanges';
import { ChangeContent } from './ChangeContent';
import { useDiscardChange } from './useDiscardChange';

const PLACEHOLDER_HEIGHT = 200;

/** A change that the server refused: why, what it holds, and the one action that delivers it. */
export function FailedChangeCard({ change, onVisitCreated }) {
  const { operation, dependents, recoveryAction } = change;
  const { t } = useTranslation('sync');
  const styles = useStyles(createStyles);
  const { formatChangeTitle, formatChangeContent, formatRefusal } = useChangeFormatters();
  const subject = useChangeSubject(operation);
  const recoverOperation = useRecoverOperation();
  const discard = useDiscardChange(change);
  const recover = useAction(async () => {
    const newVisitId = await recoverOperation(operation.id);
    if (newVisitId) onVisitCreated(newVisitId);
  });
  const content = formatChangeContent(operation);

  // Without a placeholder, a list would shrink for a moment and scroll away from this card.
  if (!subject) return <Skeleton height={PLACEHOLDER_HEIGHT} />;
  return (
    <Card stripeTone="red" style={styles.card}>
      <View style={styles.header}>
        <Text variant="cardTitle" style={styles.title}>
          {formatChangeTitle(operation, subject)}
        </Text>
        <Chip label={t('syncState.failed')} tone="red" />
      </View>
      <Text variant="secondary" color="onSurfaceVariant">
        {formatRefusal(operation)}
        {dependents.length > 0 && ` ${t('holdsBack', { count: dependents.length })}`}
      </Text>
      {content !== '' && <ChangeContent text={content} />}
      <ButtonRow style={styles.actions}>
        {recoveryAction && (
          <Button
            size="small"
            label={t(`recovery.${recoveryAction}`)}
            isLoading={recover.isRunning}
            onPress={recover.run}
          />
        )}
        <Button size="small" variant="tonal" label={t('actions.discard')} onPress={discard.run} />
      </ButtonRow>
    </Card>
  );
}

function createStyles({ spacing }) {
  return {
    card: { gap: spacing.sm },
    header: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.sm },
    title: { flex: 1 },
    actions: { marginTop: spacing.xs },
  };
}
