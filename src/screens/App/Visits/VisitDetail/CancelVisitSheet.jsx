import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';
import { listChangeableCrewVisits } from '@calculations/visitCrew';
import { isVisitFinished } from '@calculations/visitOrder';
import { Text } from '@components/atoms/Text';
import { TextField } from '@components/molecules/TextField';
import { FormSheet } from '@components/organisms/forms/FormSheet';
import { createTextSchema } from '@formatters/input/inputSchemas';
import { useCrewVisits } from '@hooks/records/useCrew';
import { useCurrentMember } from '@hooks/records/useMembers';
import { useVisitProgressCommands } from '@hooks/records/useVisitProgress';
import { isVisitActive } from '@waydesk/domain';
import { CrewChoiceField } from '../CrewChoiceField';

const MAX_REASON_LENGTH = 1000;

export function CancelVisitSheet({ visit: currentVisit, onCancelled, onDismiss }) {
  const { t } = useTranslation('visitDetail');
  const { cancelVisit } = useVisitProgressCommands();
  const [visit] = useState(currentVisit);
  const crewVisits = useCrewVisits(visit).filter((crewVisit) => !isVisitFinished(crewVisit));
  const changeableVisits = listChangeableCrewVisits(useCurrentMember(), crewVisits);
  const isRequired = isVisitActive(visit);
  const reasonSchema = createTextSchema({
    max: MAX_REASON_LENGTH,
    isRequired,
    requiredKey: 'visitDetail:cancel.reasonRequired',
  });

  async function saveCancellation({ reason, cancelsCrew }) {
    // The crew goes first: after a failure the sheet stays open, and lists only the visits that remain.
    for (const { id } of cancelsCrew ? changeableVisits : []) await cancelVisit(id, {});
    await cancelVisit(visit.id, { reason: reason && t('cancel.comment', { reason }) });
    onCancelled();
  }

  return (
    <FormSheet
      title={t('cancel.title')}
      initialValues={{ reason: '', cancelsCrew: false }}
      validationSchema={object({ reason: reasonSchema })}
      submitLabel={t('cancel.submit')}
      submitVariant="destructive"
      onSubmit={saveCancellation}
      onDismiss={onDismiss}
    >
      <Text color="onSurfaceVariant">{t(`cancel.consequence.${visit.status}`)}</Text>
      <CrewChoiceField name="cancelsCrew" change="cancel" crewVisits={crewVisits} changeableVisits={changeableVisits} />
      <TextField
        name="reason"
        label={isRequired ? t('cancel.reason') : t('fields.optional', { label: t('cancel.reason') })}
        hint={t('cancel.reasonHint')}
        lineCount={3}
      />
    </FormSheet>
  );
}
