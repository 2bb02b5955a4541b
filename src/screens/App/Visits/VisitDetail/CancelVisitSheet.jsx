import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';
import { Text } from '@components/atoms/Text';
import { TextField } from '@components/molecules/TextField';
import { FormSheet } from '@components/organisms/forms/FormSheet';
import { createTextSchema } from '@formatters/input/inputSchemas';
import { useVisitProgressCommands } from '@hooks/records/useVisitProgress';
import { isVisitActive } from '@waydesk/domain';

const MAX_REASON_LENGTH = 1000;

export function CancelVisitSheet({ visit: currentVisit, onCancelled, onDismiss }) {
  const { t } = useTranslation('visitDetail');
  const { cancelVisit } = useVisitProgressCommands();
  const [visit] = useState(currentVisit);
  const isRequired = isVisitActive(visit);
  const reasonSchema = createTextSchema({
    max: MAX_REASON_LENGTH,
    isRequired,
    requiredKey: 'visitDetail:cancel.reasonRequired',
  });

  async function saveCancellation({ reason }) {
    await cancelVisit(visit.id, { reason: reason && t('cancel.comment', { reason }) });
    onCancelled();
  }

  return (
    <FormSheet
      title={t('cancel.title')}
      initialValues={{ reason: '' }}
      validationSchema={object({ reason: reasonSchema })}
      submitLabel={t('cancel.submit')}
      submitVariant="destructive"
      onSubmit={saveCancellation}
      onDismiss={onDismiss}
    >
      <Text color="onSurfaceVariant">{t(`cancel.consequence.${visit.status}`)}</Text>
      <TextField
        name="reason"
        label={isRequired ? t('cancel.reason') : t('fields.optional', { label: t('cancel.reason') })}
        hint={t('cancel.reasonHint')}
        lineCount={3}
      />
    </FormSheet>
  );
}
