import { useFormikContext } from 'formik';
import { useTranslation } from 'react-i18next';
import { isTrackIncomplete } from '@calculations/mileage';
import { clampEventTime } from '@calculations/visitTimes';
import { DecimalField } from '@components/molecules/DecimalField';
import { FigureCard } from '@components/molecules/FigureCard';
import { Notice } from '@components/molecules/Notice';
import { DateTimeField } from '@components/organisms/forms/DateTimeField';
import { useServices } from '@context/ServicesContext';
import { useFormatters } from '@hooks/useFormatters';
import { useTrack } from '@hooks/useVisitTracking';

/** The arrival time, the GPS total up to that time, and a mileage field when GPS missed part of the drive. */
export function ArriveFields({ visit, parkedSinceMs, isForgotten }) {
  const { t } = useTranslation('visitDetail');
  const { clock } = useServices();
  const { distanceUnit, formatDistance, formatTime } = useFormatters();
  const { values, errors, setFieldValue } = useFormikContext();
  const track = useTrack(visit, values.occurredAt);
  if (!track) return null;

  const isManual = visit.mileageSource === 'manual';
  const hasGpsFigure = !isManual && Boolean(track.lastFix);
  const needsMileage = !isManual && !errors.occurredAt && isTrackIncomplete(track, Date.parse(values.occurredAt));
  const canOfferParkedTime = !isForgotten && parkedSinceMs !== null && parkedSinceMs < Date.parse(values.occurredAt);

  function setArrivalTime(timeMs) {
    setFieldValue('occurredAt', clampEventTime(visit, timeMs));
  }

  return (
    <>
      {hasGpsFigure && <FigureCard figure={formatDistance(track.mileageKm)} caption={t('arrive.measured')} />}
      {isManual && <FigureCard figure={formatDistance(visit.mileageKm)} caption={t('arrive.entered')} />}
      {isForgotten && (
        <Notice
          type="warning"
          message={t('arrive.estimated')}
          actionLabel={t('eventTime.useNow')}
          onAction={() => setArrivalTime(clock.now())}
        />
      )}
      {canOfferParkedTime && (
        <Notice
          message={t('arrive.parkedSince', { time: formatTime(parkedSinceMs) })}
          actionLabel={t('arrive.useParkedTime', { time: formatTime(parkedSinceMs) })}
          onAction={() => setArrivalTime(parkedSinceMs)}
        />
      )}
      <DateTimeField name="occurredAt" label={t('arrive.arrivedAt')} hint={t('arrive.timerHint')} />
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
