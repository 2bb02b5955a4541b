import { useFormikContext } from 'formik';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { listArrivalStops } from '@calculations/arrivalSuggestion';
import { getCorrectableTimes } from '@calculations/visitTimes';
import { ConcurrentChanges } from '@components/organisms/forms/ConcurrentChanges';
import { DateTimeField } from '@components/organisms/forms/DateTimeField';
import { FormSheet } from '@components/organisms/forms/FormSheet';
import { useServices } from '@context/ServicesContext';
import { createTimeCorrectionSchema } from '@formatters/input/visitTimeSchemas';
import { useRecordEdit } from '@hooks/forms/useRecordEdit';
import { useVisitProgressCommands } from '@hooks/records/useVisitProgress';
import { useDrive } from '@hooks/records/useVisitTracking';
import { CorrectionEffects } from './CorrectionEffects';
import { StopOptions } from './StopOptions';

/** Corrects the times of the steps that a visit has taken. */
export function CorrectTimesSheet({ visit: currentVisit, onDismiss }) {
  const { t } = useTranslation('visitDetail');
  const { clock } = useServices();
  const { correctVisitTimes } = useVisitProgressCommands();
  const edit = useRecordEdit('visits', currentVisit, Object.keys(getCorrectableTimes(currentVisit)));
  const visit = edit.openedRecord;
  const recordedTimes = getCorrectableTimes(visit);
  const drive = useDrive(visit);
  const [movesPin, setMovesPin] = useState(true);
  if (!drive) return null;

  function saveTimes(formTimes) {
    return edit.saveEdit(formTimes, (seenVisit, times) => correctVisitTimes(seenVisit, times, { movesPin }));
  }

  return (
    <FormSheet
      title={t('correction.title')}
      initialValues={recordedTimes}
      validationSchema={createTimeCorrectionSchema(recordedTimes, clock)}
      submitLabel={t('correction.save')}
      onSubmit={saveTimes}
      onDismiss={onDismiss}
    >
      <ConcurrentChanges edit={edit} />
      <CorrectionFields
        visit={visit}
        stops={visit.arrivedAt ? listArrivalStops(drive) : []}
        movesPin={movesPin}
        onMovesPinChange={setMovesPin}
      />
    </FormSheet>
  );
}

function CorrectionFields({ visit, stops, ...pinProps }) {
  const { t } = useTranslation('visitDetail');
  const { values, dirty, isValid, setFieldTouched, setValues } = useFormikContext();
  const fields = Object.keys(values);

  function changeTime(field, time) {
    // "Already on site" records no drive, and moving the arrival must not create one.
    const movesStart = field === 'arrivedAt' && values.travelStartedAt === values.arrivedAt;
    setValues({ ...values, [field]: time, ...(movesStart && { travelStartedAt: time }) });
    // A wrong order is reported on the later field, which the user may not have touched.
    fields.forEach((name) => setFieldTouched(name, true, false));
  }

  return (
    <>
      {fields.map((field) => (
        <DateTimeField
          key={field}
          name={field}
          label={t(`correction.fields.${field}`)}
          onValueChange={(time) => changeTime(field, time)}
        />
      ))}
      {dirty && isValid && <CorrectionEffects visit={visit} times={values} {...pinProps} />}
      {stops.length > 0 && (
        <StopOptions stops={stops} arrivedAt={values.arrivedAt} onSelect={(time) => changeTime('arrivedAt', time)} />
      )}
    </>
  );
}
