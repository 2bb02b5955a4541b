import { faCheck } from '@fortawesome/free-solid-svg-icons/faCheck';
import { isSameDay } from 'date-fns/isSameDay';
import { useFormikContext } from 'formik';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { createInterval } from '@calculations/timeIntervals';
import { estimateFinishTime, isVisitLeftOpen } from '@calculations/visitTimes';
import { CheckboxRow } from '@components/molecules/CheckboxRow';
import { FigureCard } from '@components/molecules/FigureCard';
import { Notice } from '@components/molecules/Notice';
import { RowGroup } from '@components/molecules/RowGroup';
import { useServices } from '@context/ServicesContext';
import { parseBreak } from '@formatters/input/breakInput';
import { createCompletionSchema } from '@formatters/input/completionSchema';
import { useFormatters } from '@hooks/formatting/useFormatters';
import { useVisitProgressCommands } from '@hooks/records/useVisitProgress';
import { getWorkTime } from '@waydesk/domain';
import { BreakField } from './entries/BreakField';
import { EventTimeField, useEventTime } from './EventTimeField';
import { FormSheet } from './forms/FormSheet';
import { ReturnVisitFields, ReturnVisitRow } from './returnVisit/ReturnVisitFields';
import { useReturnVisitForm } from './returnVisit/useReturnVisitForm';
import { TimeOverlapNotice } from './TimeOverlapNotice';

/**
 * Completes a visit that is on site. Once that is stored, and before `onDismiss`, it calls `onReturnBooked` if the user
 * booked a return visit, and otherwise `onCompleted`.
 * @param {object} props
 * @param {'offered'|'preselected'|'hidden'} [props.returnOption] how "Needs a return visit" appears
 */
export function CompleteVisitSheet({
  visit,
  title,
  submitLabel,
  returnOption = 'offered',
  onCompleted,
  onReturnBooked,
  onDismiss,
}) {
  const { t } = useTranslation('completion');
  const { clock } = useServices();
  const formatters = useFormatters();
  const { completeVisit } = useVisitProgressCommands();
  const returnForm = useReturnVisitForm(visit, { isPreselected: returnOption === 'preselected' });
  const [estimatedTime] = useState(() => (isVisitLeftOpen(visit, clock.now()) ? estimateFinishTime(visit) : null));

  async function saveCompletion({ occurredAt, breakMinutes, billable, ...returnValues }) {
    await returnForm.saveWithReturnVisit(returnValues, (returnVisit) =>
      completeVisit(visit.id, { occurredAt, breakMinutes, billable, returnVisit }),
    );
    if (returnValues.needsReturnVisit) onReturnBooked?.();
    else onCompleted?.();
  }

  return (
    <FormSheet
      title={title ?? t('title')}
      initialValues={{ occurredAt: estimatedTime, breakMinutes: 0, billable: true, ...returnForm.initialValues }}
      validationSchema={createCompletionSchema({ visit, clock, formatters })}
      submitLabel={submitLabel ?? t('submit')}
      submitIcon={faCheck}
      onSubmit={saveCompletion}
      onDismiss={onDismiss}
    >
      <CompleteFields visit={visit} estimatedTime={estimatedTime} canBookReturn={returnOption !== 'hidden'} />
    </FormSheet>
  );
}

function CompleteFields({ visit, estimatedTime, canBookReturn }) {
  const { t } = useTranslation('completion');
  const { values, setFieldValue } = useFormikContext();
  const finishTime = useEventTime(visit);

  return (
    <>
      <WorkTimeCard
        arrivedAt={visit.arrivedAt}
        completedAt={finishTime}
        breakMinutes={parseBreak(values.breakMinutes).minutes}
      />
      {Boolean(estimatedTime) && <Notice type="warning" message={t('estimated')} />}
      <EventTimeField label={t('finishedAt')} eventTime={finishTime} />
      <BreakField />
      <TimeOverlapNotice userId={visit.technicianId} interval={createInterval(visit.arrivedAt, finishTime)} />
      <RowGroup>
        <CheckboxRow
          label={t('billable')}
          isChecked={values.billable}
          onChange={(isChecked) => setFieldValue('billable', isChecked)}
        />
        {canBookReturn && <ReturnVisitRow visit={visit} />}
      </RowGroup>
      <ReturnVisitFields visit={visit} />
    </>
  );
}

function WorkTimeCard({ arrivedAt, completedAt, breakMinutes }) {
  const { t } = useTranslation('completion');
  const { formatDayAndTimeRange, formatDuration, formatTimeRange } = useFormatters();
  const formatRange = isSameDay(arrivedAt, completedAt) ? formatTimeRange : formatDayAndTimeRange;
  const times = formatRange(arrivedAt, completedAt);

  return (
    <FigureCard
      figure={formatDuration(getWorkTime({ arrivedAt, completedAt }, breakMinutes).minutes)}
      caption={breakMinutes > 0 ? t('timesLessBreak', { times, duration: formatDuration(breakMinutes) }) : times}
    />
  );
}
