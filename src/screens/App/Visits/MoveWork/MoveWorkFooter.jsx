import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import { Text } from '@components/atoms/Text';
import { SubmitButton } from '@components/molecules/SubmitButton';
import { formatRecordCounts } from './useWorkMoveForm';

/** Takes the result of `useWorkMoveForm`. It repeats the number of overlaps, whose rows can be out of view. */
export function MoveWorkFooter({ move: { form, selectedItems, unassignedCount, conflictsByVisitId } }) {
  const { t } = useTranslation('dispatch');
  const visitCount = selectedItems.filter(({ visit }) => visit).length;
  const records = formatRecordCounts(t, { visitCount, ticketCount: selectedItems.length - visitCount });
  const error = form.submitCount > 0 && unassignedCount > 0 && t('move.unassigned', { count: unassignedCount });

  useEffect(() => {
    if (error) AccessibilityInfo.announceForAccessibility(error);
  }, [error]);

  return (
    <>
      {error && (
        <Text variant="secondary" color="error" align="center">
          {error}
        </Text>
      )}
      {!error && conflictsByVisitId.size > 0 && (
        <Text variant="secondary" color="amber" align="center">
          {t('move.overlapCount', { count: conflictsByVisitId.size })}
        </Text>
      )}
      <SubmitButton
        form={form}
        label={records ? t('move.submit', { records }) : t('move.title')}
        isDisabled={selectedItems.length === 0}
      />
    </>
  );
}
