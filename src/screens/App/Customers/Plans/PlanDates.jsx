import { faCalendarDay } from '@fortawesome/free-solid-svg-icons/faCalendarDay';
import { addMinutes } from 'date-fns/addMinutes';
import { ListRow } from '@components/molecules/ListRow';
import { RowGroup } from '@components/molecules/RowGroup';
import { useFormatters } from '@hooks/formatting/useFormatters';

/** Dates of a plan that have no visit yet. Without `durationMinutes` only their starts show. */
export function PlanDates({ starts, durationMinutes }) {
  const { formatLongDate, formatTime, formatTimeRange } = useFormatters();

  return (
    <RowGroup>
      {starts.map((start) => (
        <ListRow
          key={start}
          icon={faCalendarDay}
          title={formatLongDate(start)}
          subtitle={durationMinutes ? formatTimeRange(start, addMinutes(start, durationMinutes)) : formatTime(start)}
        />
      ))}
    </RowGroup>
  );
}
