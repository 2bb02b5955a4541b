import { startOfMinute } from 'date-fns/startOfMinute';
import { subMinutes } from 'date-fns/subMinutes';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';
import { Notice } from '@components/molecules/Notice';
import { RowGroup } from '@components/molecules/RowGroup';
import { SwitchRow } from '@components/molecules/SwitchRow';
import { TextField } from '@components/molecules/TextField';
import { ClosedTicketNotice } from '@components/organisms/ClosedTicketNotice';
import { ConcurrentChanges } from '@components/organisms/forms/ConcurrentChanges';
import { DateTimeField } from '@components/organisms/forms/DateTimeField';
import { DeleteButton } from '@components/organisms/forms/DeleteButton';
import { FormSheet } from '@components/organisms/forms/FormSheet';
import { TimeOverlapNotice } from '@components/organisms/TimeOverlapNotice';
import { useServices } from '@context/ServicesContext';
import { useWorkspace } from '@context/WorkspaceContext';
import { createBreakSchema, parseBreak } from '@formatters/input/breakInput';
import { createDurationSchema, parseDuration } from '@formatters/input/durationInput';
import { createTextSchema } from '@formatters/input/inputSchemas';
import { showToast } from '@hooks/actions/toast';
import { useFormatters } from '@hooks/formatting/useFormatters';
import { useRecordEdit } from '@hooks/forms/useRecordEdit';
import { useTimeEntryStartSchema } from '@hooks/forms/useTimeEntryStartSchema';
import { useTimeEntryCommands } from '@hooks/records/useTimeEntries';
import { useActiveVisit } from '@hooks/records/useVisitProgress';
import { useRecord } from '@hooks/records/useWorkspaceQuery';
import { getBreakMinutes, getEntryInterval, getVisitEndTime, LIMITS } from '@waydesk/domain';
import { formatBreakInput } from './BreakField';
import { DurationAndBreakFields } from './DurationAndBreakFields';
import { DurationField } from './DurationField';

const EDITED_FIELDS = ['minutes', 'breakMinutes', 'start', 'note', 'billable'];

/** Adds time to a visit or ticket, starting from the `start` and `minutes` of `suggestion`, or edits `timeEntry`. */
export function TimeEntrySheet({ ticketId, visitId, timeEntry, suggestion, onDismiss }) {
  const visitQuery = useRecord('visits', visitId);
  if (visitQuery.isPending) return null;
  return (
    <TimeEntryForm
      parent={{ ticketId, visitId }}
      finishedAt={visitQuery.data && getVisitEndTime(visitQuery.data)}
      suggestion={suggestion}
      timeEntry={timeEntry}
      onDismiss={onDismiss}
    />
  );
}

function TimeEntryForm({ parent, finishedAt, timeEntry, suggestion, onDismiss }) {
  const { t } = useTranslation('entries');
  const { clock } = useServices();
  const initialTime = timeEntry ?? suggestion;
  const formatters = useFormatters();
  const { formatDayAndTime, formatDuration } = formatters;
  const { createTimeEntry, updateTimeEntry, deleteTimeEntry } = useTimeEntryCommands();
  const edit = useRecordEdit('time-entries', timeEntry, EDITED_FIELDS);
  const { data: activeVisit } = useActiveVisit();
  const startSchema = useTimeEntryStartSchema(timeEntry?.isRefused ? undefined : timeEntry?.start);
  const [defaultEnd] = useState(() => startOfMinute(finishedAt ?? clock.now()));
  const [isStartChosen, setIsStartChosen] = useState(Boolean(initialTime));

  const initialValues = {
    minutes: initialTime ? formatDuration(initialTime.minutes) : '',
    breakMinutes: formatBreakInput(timeEntry ? getBreakMinutes(timeEntry) : 0, formatters),
    start: initialTime?.start ?? defaultEnd.toISOString(),
    billable: timeEntry?.billable ?? true,
    note: timeEntry?.note ?? '',
  };
  const validationSchema = object({
    minutes: createDurationSchema(timeEntry?.minutes),
    breakMinutes: createBreakSchema(),
    start: startSchema,
    note: createTextSchema(LIMITS.timeEntryNote),
  });

  // Time is logged after the work, so until a start is chosen the entry ends now, or when its visit did.
  function moveDefaultStart(form, minutes) {
    if (isStartChosen) return;
    const offsetMinutes = minutes <= LIMITS.timeEntryMinutes.max ? minutes : 0;
    form.setFieldValue('start', subMinutes(defaultEnd, offsetMinutes).toISOString(), false);
  }

  async function saveTimeEntry(values) {
    const result = await (timeEntry ? edit.saveEdit(values, updateTimeEntry) : createTimeEntry(parent, values));
    if (result) showToast({ message: t('time.saved') });
    return result;
  }

  async function deleteAndDismiss() {
    await deleteTimeEntry(timeEntry);
    onDismiss();
    showToast({ message: t('time.deleted') });
  }

  return (
    <FormSheet
      title={t(timeEntry ? 'time.edit' : 'time.add')}
      initialValues={initialValues}
      validationSchema={validationSchema}
      submitLabel={t('time.save')}
      onSubmit={saveTimeEntry}
      onDismiss={onDismiss}
    >
      {(form) => (
        <>
          <ClosedTicketNotice ticketId={timeEntry?.visitId ? null : parent.ticketId} />
          <ConcurrentChanges edit={edit} />
          {!timeEntry && isTimerRunning(activeVisit, parent) && <Notice message={t('time.timerRunning')} />}
          {timeEntry ? (
            <DurationAndBreakFields timeEntry={timeEntry} />
          ) : (
            <DurationField
              name="minutes"
              label={t('time.duration')}
              onMinutesChange={(minutes) => moveDefaultStart(form, minutes)}
            />
          )}
          <DateTimeField name="start" label={t('time.start')} onValueChange={() => setIsStartChosen(true)} />
          <EntryOverlapNotice timeEntry={timeEntry} values={form.values} />
          <TextField name="note" label={t('fields.optional', { label: t('time.note') })} lineCount={2} />
          <RowGroup>
            <SwitchRow
              label={t('time.billable')}
              isOn={form.values.billable}
              onChange={(isOn) => form.setFieldValue('billable', isOn)}
            />
          </RowGroup>
          {timeEntry && (
            <DeleteButton
              label={t('time.delete')}
              confirmTitle={t('time.deleteTitle')}
              confirmMessage={`${formatDuration(timeEntry.minutes)} · ${formatDayAndTime(timeEntry.start)}`}
              onDelete={deleteAndDismiss}
            />
          )}
        </>
      )}
    </FormSheet>
  );
}

function EntryOverlapNotice({ timeEntry, values }) {
  const { userId } = useWorkspace();
  const { minutes } = parseDuration(values.minutes);
  if (!minutes) return null;
  const interval = getEntryInterval({
    start: values.start,
    minutes,
    breakMinutes: parseBreak(values.breakMinutes).minutes,
  });
  return <TimeOverlapNotice userId={timeEntry?.userId ?? userId} interval={interval} excludedEntryId={timeEntry?.id} />;
}

function isTimerRunning(activeVisit, { ticketId, visitId }) {
  return activeVisit?.status === 'on_site' && (activeVisit.id === visitId || activeVisit.ticketId === ticketId);
}
