import { useFormikContext } from 'formik';
import { useTranslation } from 'react-i18next';
import { isTrackIncomplete } from '@calculations/mileage';
import { DecimalField } from '@components/molecules/DecimalField';
import { FigureCard } from '@components/molecules/FigureCard';
import { Notice } from '@components/molecules/Notice';
import { EventTimeField, useEventTime } from '@components/organisms/EventTimeField';
import { TimeOverlapNotice } from '@components/organisms/TimeOverlapNotice';
import { useNow } from '@hooks/device/useNow';
import { useTrack } from '@hooks/records/useVisitTracking';
import { StopOptions } from './StopOptions';

/** The arrival time, the GPS total up to that time, and a mileage field when GPS missed part of the drive. */
export function ArriveFields({ visit, stops, isEstimated, formatters }) {
  const { t } = useTranslation('visitDetail');
  const { distanceUnit, formatDistance, formatTime } = formatters;
  const { values, errors, setFieldValue } = useFormikContext();
  const nowMs = useNow();
  const arrivalTime = useEventTime(visit);
  const track = useTrack(visit, values.occurredAt);
  if (!track) return null;

  const isManual = visit.mileageSource === 'manual';
  const hasGpsFigure = !isManual && Boolean(track.lastFix);
  const needsMileage = !isManual && !errors.occurredAt && isTrackIncomplete(track, Date.parse(arrivalTime));
  const parkedSinceMs = !isEstimated && stops.length === 1 && stops[0].isFinal ? stops[0].startMs : null;

  function setArrivalTime(time) {
    setFieldValue('occurredAt', time);
  }

  return (
    <>
      {hasGpsFigure && <FigureCard figure={formatDistance(track.mileageKm)} caption={t('arrive.measured')} />}
      {isManual && <FigureCard figure={formatDistance(visit.mileageKm)} caption={t('arrive.entered')} />}
      {isEstimated && <Notice type="warning" message={t('arrive.estimated')} />}
      {parkedSinceMs !== null && parkedSinceMs < Date.parse(arrivalTime) && (
        <Notice
          message={t('arrive.parkedSince', { time: formatTime(parkedSinceMs) })}
          actionLabel={t('eventTime.use', { time: formatTime(parkedSinceMs) })}
          onAction={() => setArrivalTime(new Date(parkedSinceMs).toISOString())}
        />
      )}
      {parkedSinceMs === null && stops.length > 0 && (
        <StopOptions stops={stops} arrivedAt={arrivalTime} onSelect={setArrivalTime} />
      )}
      <EventTimeField label={t('arrive.arrivedAt')} hint={t('arrive.timerHint')} eventTime={arrivalTime} />
      {Boolean(values.occurredAt) && (
        <TimeOverlapNotice
          userId={visit.technicianId}
          interval={{ startMs: Date.parse(arrivalTime), endMs: nowMs }}
          onStartAfter={setArrivalTime}
        />
      )}
      {needsMileage && visit.status === 'travelling' && (
        <Notice type="warning" message={t(hasGpsFigure ? 'arrive.incomplete' : 'arrive.unmeasured')} />
      )}
      {(needsMileage || values.distance !== '') && (
        <DecimalField
          name="distance"
          label={t('fields.optional', { label: t('totals.mileage') })}
          suffix={distanceUnit}
          hint={
            hasGpsFigure ? t('arrive.keepHint', { distance: formatDistance(track.mileageKm) }) : t('arrive.laterHint')
          }
        />
      )}
    </>
  );
}
