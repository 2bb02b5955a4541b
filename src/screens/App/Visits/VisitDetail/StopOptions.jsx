import { faSquareParking } from '@fortawesome/free-solid-svg-icons/faSquareParking';
import { isSameMinute } from 'date-fns/isSameMinute';
import { useTranslation } from 'react-i18next';
import { calculateIntervalMinutes } from '@calculations/timeIntervals';
import { OptionRow } from '@components/molecules/OptionRow';
import { RowGroup } from '@components/molecules/RowGroup';
import { SectionHeader } from '@components/molecules/SectionHeader';
import { useFormatters } from '@hooks/formatting/useFormatters';

/** Offers the start of each of a drive's `stops` as the arrival time. */
export function StopOptions({ stops, arrivedAt, onSelect }) {
  const { t } = useTranslation('visitDetail');
  const { formatDayAndTime, formatDistance, formatDuration } = useFormatters();

  function buildOption(stop) {
    const figures = {
      distance: formatDistance(stop.mileageKm),
      duration: formatDuration(calculateIntervalMinutes(stop)),
    };
    return {
      value: new Date(stop.startMs).toISOString(),
      icon: faSquareParking,
      label: formatDayAndTime(stop.startMs),
      description: t(stop.isFinal ? 'stops.final' : 'stops.passed', figures),
    };
  }

  return (
    <>
      <SectionHeader title={t('stops.title')} />
      <RowGroup role="radiogroup" aria-label={t('stops.title')}>
        {stops.map((stop) => (
          <OptionRow
            key={stop.startMs}
            option={buildOption(stop)}
            isSelected={isSameMinute(stop.startMs, arrivedAt)}
            onSelect={onSelect}
          />
        ))}
      </RowGroup>
    </>
  );
}
