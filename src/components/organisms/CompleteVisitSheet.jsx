import { faCheck } from '@fortawesome/free-solid-svg-icons/faCheck';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { boolean, object } from 'yup';
import { clampEventTime, isActiveSinceEarlierDay, suggestFinishTime } from '@calculations/visitTimes';
import { FigureCard } from '@components/molecules/FigureCard';
import { Notice } from '@components/molecules/Notice';
import { RowGroup } from '@components/molecules/RowGroup';
import { SwitchRow } from '@components/molecules/SwitchRow';
import { useServices } from '@context/ServicesContext';
import { createEventTimeSchema } from '@formatters/visitSchemas';
import { useFormatters } from '@hooks/useFormatters';
import { useCompleteVisit } from '@hooks/useVisitProgress';
import { calculateWorkMinutes } from '@waydesk/domain';
import { DateTimeField } from './forms/DateTimeField';
import { FormSheet } from './forms/FormSheet';

/** Completes a visit that is on site. `onCompleted` runs once the step is stored, before `onDismiss`. */
export function CompleteVisitSheet({ visit, onCompleted, onDismiss }) {
  const { t } = useTranslation('visitDetail');
  const { clock } = useServices();
  const formatters = useFormatters();
  const completeVisit = useCompleteVisit();
  const [openedAtMs] = useState(() => clock.now());
  const schema = object({ occurredAt: createEventTimeSchema({ visit, clock, formatters }), billable: boolean() });

  async function saveCompletion(values) {
    await completeVisit(visit.id, values);
    onCompleted?.();
  }

  function formatWorkTime(finishTime) {
    const completedAt = clampEventTime(visit, Date.parse(finishTime));
    return formatters.formatDuration(calculateWorkMinutes(visit.arrivedAt, completedAt));
  }

  return (
    <FormSheet
      title={t('complete.title')}
      initialValues={{ occurredAt: suggestFinishTime(visit, openedAtMs), billable: true }}
      validationSchema={schema}
      submitLabel={t('complete.submit')}
      submitIcon={faCheck}
      onSubmit={saveCompletion}
      onDismiss={onDismiss}
    >
      {({ values, setFieldValue }) => (
        <>
          <FigureCard
            figure={formatWorkTime(values.occurredAt)}
            caption={t('complete.caption', { time: formatters.formatDayAndTime(visit.arrivedAt) })}
          />
          {isActiveSinceEarlierDay(visit, openedAtMs) && (
            <Notice
              type="warning"
              message={t('complete.estimated')}
              actionLabel={t('eventTime.useNow')}
              onAction={() => setFieldValue('occurredAt', clampEventTime(visit, clock.now()))}
            />
          )}
          <DateTimeField name="occurredAt" label={t('complete.finishedAt')} />
          <RowGroup>
            <SwitchRow
              label={t('complete.billable')}
              isOn={values.billable}
              onChange={(isOn) => setFieldValue('billable', isOn)}
            />
          </RowGroup>
        </>
      )}
    </FormSheet>
  );
}
