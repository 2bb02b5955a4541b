import { useFormikContext } from 'formik';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { parseBreak } from '@formatters/input/breakInput';
import { useFormatters } from '@hooks/formatting/useFormatters';
import { getBreakMinutes } from '@waydesk/domain';
import { BreakField } from './BreakField';
import { DurationField } from './DurationField';

/** Edits a time entry's `minutes` and `breakMinutes`. A changed break is taken from the duration, so the end stays. */
export function DurationAndBreakFields({ timeEntry }) {
  const { t } = useTranslation('entries');
  const { formatDuration } = useFormatters();
  const { values, setValues } = useFormikContext();
  const [spanMinutes, setSpanMinutes] = useState(timeEntry.minutes + getBreakMinutes(timeEntry));

  function changeSpan(minutes) {
    if (minutes !== undefined) setSpanMinutes(minutes + (parseBreak(values.breakMinutes).minutes ?? 0));
  }

  function subtractBreak(breakInput) {
    const minutes = Math.max(spanMinutes - (parseBreak(breakInput).minutes ?? 0), 0);
    setValues({ ...values, breakMinutes: breakInput, minutes: formatDuration(minutes) });
  }

  return (
    <>
      <DurationField name="minutes" label={t('time.duration')} onMinutesChange={changeSpan} />
      <BreakField onValueChange={subtractBreak} />
    </>
  );
}
