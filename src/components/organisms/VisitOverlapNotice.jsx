import { isSameDay } from 'date-fns';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { findOverlappingVisits } from '@calculations/visitOverlap';
import { Notice } from '@components/molecules/Notice';
import { useFormatters } from '@hooks/formatting/useFormatters';
import { useCurrentMember, useFormatMemberName } from '@hooks/records/useMembers';
import { useVisitSchedule } from '@hooks/records/useVisits';

export function VisitOverlapNotice({ visitId, technicianId, plannedStart, plannedEnd }) {
  const { t } = useTranslation('visits');
  const { formatDayAndTime, formatTime } = useFormatters();
  const { userId } = useCurrentMember();
  const formatMemberName = useFormatMemberName();
  const { data: schedule } = useVisitSchedule();
  const overlappingVisits = useMemo(
    () => findOverlappingVisits(schedule?.visits ?? [], { id: visitId, technicianId, plannedStart, plannedEnd }),
    [schedule, visitId, technicianId, plannedStart, plannedEnd],
  );
  if (overlappingVisits.length === 0) return null;

  const [firstVisit, ...otherVisits] = overlappingVisits;
  const formatStart = isSameDay(firstVisit.plannedStart, plannedStart) ? formatTime : formatDayAndTime;
  const first = t(technicianId === userId ? 'overlap.own' : 'overlap.other', {
    name: formatMemberName(technicianId),
    time: formatStart(firstVisit.plannedStart),
    customer: schedule.customersById.get(firstVisit.customerId)?.name ?? t('words.customer'),
  });
  const message = otherVisits.length === 0 ? first : t('overlap.more', { first, count: otherVisits.length });
  return <Notice type="warning" message={message} />;
}
