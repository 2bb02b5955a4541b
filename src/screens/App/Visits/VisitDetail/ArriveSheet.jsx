import { faLocationDot } from '@fortawesome/free-solid-svg-icons/faLocationDot';
import { isSameDay } from 'date-fns';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';
import { clampEventTime, isActiveSinceEarlierDay, suggestArrivalTime } from '@calculations/visitTimes';
import { FormSheet } from '@components/organisms/forms/FormSheet';
import { useServices } from '@context/ServicesContext';
import { createDistanceSchema, createEventTimeSchema } from '@formatters/visitSchemas';
import { useFormatters } from '@hooks/useFormatters';
import { useArriveAtVisit } from '@hooks/useVisitProgress';
import { useTrack } from '@hooks/useVisitTracking';
import { ArriveFields } from './ArriveFields';

/** Confirms the arrival of a travelling visit, or of a scheduled one ("Already on site"). */
export function ArriveSheet({ visit: currentVisit, onDismiss }) {
  const { clock } = useServices();
  // The sheet keeps its content while the save changes the visit's status.
  const [{ visit, openedAtMs }] = useState(() => ({ visit: currentVisit, openedAtMs: clock.now() }));
  const track = useTrack(visit, clampEventTime(visit, openedAtMs));

  return track && <ArriveForm visit={visit} track={track} openedAtMs={openedAtMs} onDismiss={onDismiss} />;
}

function ArriveForm({ visit, track, openedAtMs, onDismiss }) {
  const { t } = useTranslation('visitDetail');
  const { clock } = useServices();
  const formatters = useFormatters();
  const arriveAtVisit = useArriveAtVisit();
  const isForgotten = isActiveSinceEarlierDay(visit, openedAtMs);
  const schema = object({
    occurredAt: createEventTimeSchema({ visit, clock, formatters }),
    distance: createDistanceSchema({ formatters, isRequired: false }),
  });

  function saveArrival({ occurredAt, distance }) {
    const manualMileageKm = distance === null ? null : formatters.convertToKm(distance);
    return arriveAtVisit(visit.id, { occurredAt, manualMileageKm, isAtSite: isSameDay(occurredAt, openedAtMs) });
  }

  return (
    <FormSheet
      title={t(visit.status === 'scheduled' ? 'steps.alreadyOnSite' : 'arrive.title')}
      initialValues={{ occurredAt: suggestArrivalTime(visit, track, openedAtMs), distance: '' }}
      validationSchema={schema}
      submitLabel={t('arrive.submit')}
      submitIcon={faLocationDot}
      onSubmit={saveArrival}
      onDismiss={onDismiss}
    >
      <ArriveFields visit={visit} parkedSinceMs={track.standstillStartMs} isForgotten={isForgotten} />
    </FormSheet>
  );
}
