import { faCheck } from '@fortawesome/free-solid-svg-icons/faCheck';
import { useTranslation } from 'react-i18next';
import { Text } from '@components/atoms/Text';
import { RowGroup } from '@components/molecules/RowGroup';
import { CompleteVisitSheet } from '@components/organisms/CompleteVisitSheet';
import { FormSheet } from '@components/organisms/forms/FormSheet';
import { ReturnVisitFields, ReturnVisitRow } from '@components/organisms/returnVisit/ReturnVisitFields';
import { useReturnVisitForm } from '@components/organisms/returnVisit/useReturnVisitForm';
import { useServices } from '@context/ServicesContext';
import { createReturnVisitSchema } from '@formatters/input/completionSchema';
import { useVisitProgressCommands } from '@hooks/records/useVisitProgress';

/**
 * Ends the active `visit` so that another can start, and proposes a return visit. A visit that is on site is
 * completed, and one that is travelling is cancelled. `onFinished` runs once that is stored, before `onDismiss`.
 */
export function InterruptionSheet({ visit, customerName, onFinished, onDismiss }) {
  const { t } = useTranslation('completion');
  const sheetProps = {
    visit,
    title: t(`interruption.sheetTitle.${visit.status}`, { customer: customerName }),
    submitLabel: t('interruption.submit'),
    onDismiss,
  };
  if (visit.status === 'travelling') return <EndTravelSheet {...sheetProps} onEnded={onFinished} />;
  return (
    <CompleteVisitSheet
      {...sheetProps}
      returnOption="preselected"
      onCompleted={onFinished}
      onReturnBooked={onFinished}
    />
  );
}

function EndTravelSheet({ visit, onEnded, ...sheetProps }) {
  const { t } = useTranslation('completion');
  const { clock } = useServices();
  const { cancelVisit } = useVisitProgressCommands();
  const returnForm = useReturnVisitForm(visit, { isPreselected: true });

  async function saveCancellation(values) {
    await returnForm.saveWithReturnVisit(values, (returnVisit) =>
      cancelVisit(visit.id, { reason: t('interruption.comment'), returnVisit }),
    );
    onEnded();
  }

  return (
    <FormSheet
      {...sheetProps}
      initialValues={returnForm.initialValues}
      validationSchema={createReturnVisitSchema(clock)}
      submitIcon={faCheck}
      onSubmit={saveCancellation}
    >
      <Text color="onSurfaceVariant">{t('interruption.travelConsequence')}</Text>
      <RowGroup>
        <ReturnVisitRow visit={visit} />
      </RowGroup>
      <ReturnVisitFields visit={visit} />
    </FormSheet>
  );
}
