import { faPen } from '@fortawesome/free-solid-svg-icons/faPen';
import { faRotateLeft } from '@fortawesome/free-solid-svg-icons/faRotateLeft';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@components/atoms/Button';
import { useConfirm } from '@context/ConfirmContext';
import { useAction } from '@hooks/actions/useAction';
import { useStyles } from '@hooks/layout/useStyles';
import { useCurrentMember } from '@hooks/records/useMembers';
import { useVisitProgressCommands } from '@hooks/records/useVisitProgress';
import { CorrectTimesSheet } from './CorrectTimesSheet';

/** Corrects the steps of a visit that has started. Only its technician undoes the start. */
export function TimelineActions({ visit }) {
  const { t } = useTranslation('visitDetail');
  const styles = useStyles(createStyles);
  const confirm = useConfirm();
  const { userId } = useCurrentMember();
  const { undoTravel } = useVisitProgressCommands();
  const [isCorrecting, setIsCorrecting] = useState(false);

  const confirmAndUndo = useAction(async () => {
    const isAccepted = await confirm({
      icon: faRotateLeft,
      title: t('undoTravel.title'),
      message: t('undoTravel.message'),
      confirmLabel: t('undoTravel.confirm'),
      cancelLabel: t('undoTravel.keep'),
      isDestructive: true,
    });
    if (isAccepted) await undoTravel(visit.id);
  });

  return (
    <View style={styles.actions}>
      <Button
        variant="text"
        size="small"
        icon={faPen}
        label={t('correction.title')}
        onPress={() => setIsCorrecting(true)}
      />
      {visit.status === 'travelling' && visit.technicianId === userId && (
        <Button
          variant="text"
          size="small"
          icon={faRotateLeft}
          label={t('undoTravel.action')}
          onPress={confirmAndUndo.runAction}
        />
      )}
      {isCorrecting && <CorrectTimesSheet visit={visit} onDismiss={() => setIsCorrecting(false)} />}
    </View>
  );
}

function createStyles({ colors, spacing }) {
  return {
    // The negative margins cancel the card's padding, so that the divider spans the card.
    actions: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      justifyContent: 'space-evenly',
      marginTop: spacing.md,
      marginHorizontal: -spacing.lg,
      marginBottom: -14,
      borderTopWidth: 1,
      borderTopColor: colors.outlineVariant,
    },
  };
}
