import { faCheck } from '@fortawesome/free-solid-svg-icons/faCheck';
import { useFormikContext } from 'formik';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { boolean, object } from 'yup';
import { createInterval } from '@calculations/timeIntervals';
import { estimateFinishTime, isVisitLeftOpen } from '@calculations/visitTimes';
import { FigureCard } from '@components/molecules/FigureCard';
import { Notice } from '@components/molecules/Notice';
import { RowGroup } from '@components/molecules/RowGroup';
import { SwitchRow } from '@components/molecules/SwitchRow';
import { useServices } from '@context/ServicesContext';
import { createEventTimeSchema } from '@formatters/input/visitTimeSchemas';
import { useFormatters } from '@hooks/formatting/useFormatters';
import { useVisitProgressCommands } from '@hooks/records/useVisitProgress';
import { calculateWorkMinutes } from '@waydesk/domain';
import { EventTimeField, useEventTime } from './EventTimeField';
import { FormSheet } from './forms/FormSheet';
import { TimeOverlapNotice } from './TimeOverlapNotice';

/** Completes a visit that is on site. `onCompleted` runs once the step is stored, before `onDismiss`. */
export function CompleteVisitSheet({ visit, onCompleted, onDismiss }) {
  const { t } = useTranslation('visitDetail');
  const { clock } = useServices();
  const formatters = useFormatters();
  const { completeVisit } = useVisitProgressCommands();
  const [estimatedTime] = useState(() => (isVisitLeftOpen(visit, clock.now()) ? estimateFinishTime(visit) : null));
  const schema = object({ occurredAt: createEventTimeSchema({ visit, clock, formatters }), billable: boolean() });

  async function saveCompletion(values) {
    await completeVisit(visit.id, values);
    onCompleted?.();
  }

  return (
    <FormSheet
      title={t('complete.title')}
      initialValues={{ occurredAt: estimatedTime, billable: true }}
      validationSchema={schema}
      submitLabel={t('complete.submit')}
      submitIcon={faCheck}
      onSubmit={saveCompletion}
      onDismiss={onDismiss}
    >
      <CompleteFields visit={visit} estimatedTime={estimatedTime} />
    </FormSheet>
  );
}

function CompleteFields({ visit, estimatedTime }) {
  const { t } = useTranslation('visitDetail');
  const { formatDayAndTime, formatDuration } = useFormatters();
  const { values, setFieldValue } = useFormikContext();
  const finishTime = useEventTime(visit);

  return (
    <>
      <FigureCard
        figure={formatDuration(calculateWorkMinutes(visit.arrivedAt, finishTime))}
        caption={t('complete.caption', { time: formatDayAndTime(visit.arrivedAt) })}
      />
      {Boolean(estimatedTime) && <Notice type="warning" message={t('complete.estimated')} />}
      <EventTimeField label={t('complete.finishedAt')} eventTime={finishTime} />
      <TimeOverlapNotice userId={visit.technicianId} interval={createInterval(visit.arrivedAt, finishTime)} />
      <RowGroup>
        <SwitchRow
          label={t('complete.billable')}
          isOn={values.billable}
          onChange={(isOn) => setFieldValue('billable', isOn)}
        />
      </RowGroup>
    </>
  );
}
