import { faLocationDot } from '@fortawesome/free-solid-svg-icons/faLocationDot';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';
import { estimateArrivalTime, listArrivalStops } from '@calculations/arrivalSuggestion';
import { isVisitLeftOpen } from '@calculations/visitTimes';
import { FormSheet } from '@components/organisms/forms/FormSheet';
import { useServices } from '@context/ServicesContext';
import { createDistanceSchema } from '@formatters/input/visitSchemas';
import { createEventTimeSchema } from '@formatters/input/visitTimeSchemas';
import { useFormatters } from '@hooks/formatting/useFormatters';
import { useVisitProgressCommands } from '@hooks/records/useVisitProgress';
import { useDrive } from '@hooks/records/useVisitTracking';
import { ArriveFields } from './ArriveFields';

/** Confirms the arrival of a travelling visit, or of a scheduled one ("Already on site"). */
export function ArriveSheet({ visit: currentVisit, onDismiss }) {
  const { clock } = useServices();
  // The sheet keeps its content while the save changes the visit's status.
  const [{ visit, openedAtMs }] = useState(() => ({ visit: currentVisit, openedAtMs: clock.now() }));
  const drive = useDrive(visit);

  return drive && <ArriveForm visit={visit} drive={drive} openedAtMs={openedAtMs} onDismiss={onDismiss} />;
}

function ArriveForm({ visit, drive, openedAtMs, onDismiss }) {
  const { t } = useTranslation('visitDetail');
  const { clock } = useServices();
  // A sync can change the desk's unit, which must not change what a typed figure means.
  const [formatters] = useState(useFormatters());
  const { arriveAtVisit } = useVisitProgressCommands();
  const isEstimated = isVisitLeftOpen(visit, openedAtMs);
  const schema = object({
    occurredAt: createEventTimeSchema({ visit, clock, formatters }),
    distance: createDistanceSchema({ formatters, isRequired: false }),
  });

  function saveArrival({ occurredAt, distance }) {
    const manualMileageKm = distance === null ? null : formatters.convertToKm(distance);
    return arriveAtVisit(visit.id, { occurredAt, manualMileageKm });
  }

  return (
    <FormSheet
      title={t(visit.status === 'scheduled' ? 'steps.alreadyOnSite' : 'arrive.title')}
      initialValues={{ occurredAt: isEstimated ? estimateArrivalTime(visit, drive, openedAtMs) : null, distance: '' }}
      validationSchema={schema}
      submitLabel={t('arrive.submit')}
      submitIcon={faLocationDot}
      onSubmit={saveArrival}
      onDismiss={onDismiss}
    >
      <ArriveFields formatters={formatters} visit={visit} stops={listArrivalStops(drive)} isEstimated={isEstimated} />
    </FormSheet>
  );
}
