import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@components/atoms/Button';
import { ButtonRow } from '@components/molecules/ButtonRow';
import { useAction } from '@hooks/actions/useAction';
import { useCopyText } from '@hooks/device/useCopyText';
import { useChangeFormatters } from '@hooks/formatting/useChangeFormatters';
import { useFormatters } from '@hooks/formatting/useFormatters';
import { useStyles } from '@hooks/layout/useStyles';
import { useTicketClosing } from '@hooks/records/useTicketClosing';
import { useConflictCommands } from '@hooks/sync/useConflicts';
import { pickFields } from '@waydesk/domain';
import { AttentionCard } from './AttentionCard';
import { ChangeContent } from './ChangeContent';

/** Something that the user saved and a colleague's change replaced: both values, and the way to get theirs back. */
export function ConflictCard({ openConflict }) {
  const { conflict, lostValues, record, operation, subject, referencedRecords, action } = openConflict;
  const { t } = useTranslation('sync');
  const styles = useStyles(createStyles);
  const { formatDayAndTime } = useFormatters();
  const { formatChangeContent, formatFieldValues, formatObstacle, formatPerson, formatRecordName } =
    useChangeFormatters();
  const { applyLostChange, dismissConflict } = useConflictCommands();
  const closeTicket = useTicketClosing();
  const apply = useAction(applyOwnValues);
  const dismiss = useAction(() => dismissConflict(conflict));

  const isDeletion = conflict.kind === 'deletion';
  const ownValues = formatFieldValues(conflict.resource, lostValues, referencedRecords);
  const currentValues = formatFieldValues(
    conflict.resource,
    pickFields(record ?? {}, Object.keys(lostValues)),
    referencedRecords,
  );
  const keptContent = isDeletion ? formatChangeContent(operation) : '';
  const copy = useCopyText(ownValues.map(({ text }) => text).join('\n'));

  function applyOwnValues() {
    if (lostValues.status === 'closed') return closeTicket(operation.recordId, () => applyLostChange(openConflict));
    return applyLostChange(openConflict);
  }

  function formatMessage() {
    const outcome = t(`conflict.outcome.${getOutcome(openConflict)}`, {
      person: formatPerson(conflict.replacedBy, referencedRecords),
      time: formatDayAndTime(conflict.replacedAt),
    });
    return action ? outcome : `${outcome} ${formatObstacle(operation, openConflict)}`;
  }

  return (
    <AttentionCard
      tone="amber"
      title={formatRecordName(operation, subject)}
      chipLabel={t(isDeletion ? 'conflict.notDeleted' : 'conflict.replaced')}
      message={formatMessage()}
    >
      {ownValues.map(({ field, label, text }, index) => (
        <Fragment key={field}>
          <ChangeContent label={t('conflict.own', { field: label })} text={text} canCopy={false} />
          {record && (
            <ChangeContent
              label={t('conflict.current', { field: label })}
              text={currentValues[index].text}
              canCopy={false}
            />
          )}
        </Fragment>
      ))}
      {keptContent !== '' && <ChangeContent text={keptContent} canCopy={false} />}
      <ButtonRow style={styles.actions}>
        {action && (
          <Button
            size="small"
            label={t(`conflict.${conflict.kind}.${action}`)}
            isLoading={apply.isRunning}
            onPress={apply.runAction}
          />
        )}
        {!isDeletion && <Button size="small" variant="tonal" label={t('conflict.copy')} onPress={copy.runAction} />}
        <Button size="small" variant="tonal" label={t('conflict.dismiss')} onPress={dismiss.runAction} />
      </ButtonRow>
    </AttentionCard>
  );
}

function getOutcome({ conflict, record }) {
  if (conflict.kind === 'deletion') return 'kept';
  if (!record) return 'deleted';
  return conflict.replacedBy ? 'replaced' : 'replacedByUnknown';
}

function createStyles({ spacing }) {
  return { actions: { marginTop: spacing.xs } };
}
