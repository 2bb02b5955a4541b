import { useFormikContext } from 'formik';
import { useTranslation } from 'react-i18next';
import { planReturnTimes } from '@calculations/returnVisit';
import { CheckboxRow } from '@components/molecules/CheckboxRow';
import { TextField } from '@components/molecules/TextField';
import { DateTimeField } from '@components/organisms/forms/DateTimeField';
import { VisitOverlapNotice } from '@components/organisms/VisitOverlapNotice';
import { useFormatters } from '@hooks/formatting/useFormatters';
import { useRecord } from '@hooks/records/useWorkspaceQuery';
import { isTicketOpen } from '@waydesk/domain';

/** The checkbox that shows ReturnVisitFields. Both take their values from `useReturnVisitForm`. */
export function ReturnVisitRow({ visit }) {
  const { t } = useTranslation('completion');
  const { formatDayAndTime } = useFormatters();
  const { values, setFieldValue } = useFormikContext();
  const { data: ticket } = useRecord('tickets', visit.ticketId);
  const effect = t(`returnVisit.effect.${getTicketState(ticket)}`);
  // On a small phone the date field is below the fold, so the row names the time too.
  const subtitle = values.needsReturnVisit ? `${effect}: ${formatDayAndTime(values.returnStart)}` : effect;

  return (
    <CheckboxRow
      label={t('returnVisit.needed')}
      subtitle={subtitle}
      accessibilityHint={subtitle}
      isChecked={values.needsReturnVisit}
      onChange={(isChecked) => setFieldValue('needsReturnVisit', isChecked)}
    />
  );
}

export function ReturnVisitFields({ visit }) {
  const { t } = useTranslation('completion');
  const { formatTime } = useFormatters();
  const { values } = useFormikContext();
  if (!values.needsReturnVisit) return null;
  const times = planReturnTimes(visit, values.returnStart);

  return (
    <>
      <DateTimeField
        name="returnStart"
        label={t('returnVisit.start')}
        hint={t('returnVisit.end', { time: formatTime(times.plannedEnd) })}
      />
      <VisitOverlapNotice visitId={visit.id} technicianId={visit.technicianId} {...times} />
      <TextField name="returnNotes" label={t('fields.optional', { label: t('returnVisit.notes') })} lineCount={2} />
    </>
  );
}

function getTicketState(ticket) {
  if (!ticket) return 'noTicket';
  return isTicketOpen(ticket) ? 'openTicket' : 'finishedTicket';
}
