import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@components/atoms/Button';
import { ButtonRow } from '@components/molecules/ButtonRow';
import { useAction } from '@hooks/actions/useAction';
import { useStyles } from '@hooks/layout/useStyles';
import { useRecoveryCommands } from '@hooks/sync/useRecovery';
import { CorrectionSheet } from './CorrectionSheet';
import { MoveToTicketSheet } from './MoveToTicketSheet';
import { useDiscardChange } from './useDiscardChange';

const ACTIONS_WITH_SHEET = ['correct', 'moveToTicket'];

/** The actions that deliver a refused change, the first as the main one, and Discard. */
export function RecoveryButtons({ change, failure, formatTitle, onVisitCreated }) {
  const { operation } = change;
  const { t } = useTranslation('sync');
  const styles = useStyles(createStyles);
  const { recoverOperation } = useRecoveryCommands();
  const [sheetAction, setSheetAction] = useState(null);
  const discard = useDiscardChange(change, formatTitle);
  const recover = useAction(async (action, input) => {
    const newVisitId = await recoverOperation(operation.id, action, input);
    if (newVisitId) onVisitCreated(newVisitId);
  });
  const closeSheet = () => setSheetAction(null);

  function getLabel(action) {
    const field = action === 'correct' ? failure.correctableFields[0] : failure.blockedFields[0];
    const variant = action === 'restoreAndSend' ? (failure.obstacle.details.field ?? operation.resource) : field;
    return t([`recovery.${action}.${variant}`, `recovery.${action}.default`]);
  }

  return (
    <>
      <ButtonRow style={styles.actions}>
        {failure.actions.map((action, index) => (
          <Button
            key={action}
            size="small"
            variant={index === 0 ? 'primary' : 'tonal'}
            label={getLabel(action)}
            isLoading={index === 0 && recover.isRunning}
            onPress={() => (ACTIONS_WITH_SHEET.includes(action) ? setSheetAction(action) : recover.runAction(action))}
          />
        ))}
        <Button size="small" variant="tonal" label={t('actions.discard')} onPress={discard.runAction} />
      </ButtonRow>
      {sheetAction === 'correct' && (
        <CorrectionSheet
          operation={operation}
          failure={failure}
          onSubmit={(values) => recoverOperation(operation.id, 'correct', { values })}
          onDismiss={closeSheet}
        />
      )}
      {sheetAction === 'moveToTicket' && (
        <MoveToTicketSheet
          operation={operation}
          onSelect={(ticketId) => recover.runAction('moveToTicket', { ticketId })}
          onDismiss={closeSheet}
        />
      )}
    </>
  );
}

function createStyles({ spacing }) {
  return { actions: { marginTop: spacing.xs } };
}
