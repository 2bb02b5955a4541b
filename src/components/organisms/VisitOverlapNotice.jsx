import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { findConflicts } from '@calculations/availability';
import { Notice } from '@components/molecules/Notice';
import { useNow } from '@hooks/device/useNow';
import { useFormatters } from '@hooks/formatting/useFormatters';
import { useCurrentMember, useFormatMemberName } from '@hooks/records/useMembers';
import { useVisitSchedule } from '@hooks/records/useVisits';

export function VisitOverlapNotice({ visitId, technicianId, plannedStart, plannedEnd }) {
  const { t } = useTranslation('visits');
  const { formatTimeOnDay } = useFormatters();
  const { userId } = useCurrentMember();
  const formatMemberName = useFormatMemberName();
  const { data: schedule } = useVisitSchedule();
  const nowMs = useNow();
  const overlappingVisits = useMemo(() => {
    const plan = { technicianId, plannedStart, plannedEnd };
    return findConflicts(schedule?.visits ?? [], plan, { nowMs, ignoredVisitIds: [visitId] }).map(({ visit }) => visit);
  }, [schedule, visitId, technicianId, plannedStart, plannedEnd, nowMs]);
  if (overlappingVisits.length === 0) return null;

  const [firstVisit, ...otherVisits] = overlappingVisits;
  const first = t(technicianId === userId ? 'overlap.own' : 'overlap.other', {
    name: formatMemberName(technicianId),
    time: formatTimeOnDay(firstVisit.plannedStart, plannedStart),
    customer: schedule.customersById.get(firstVisit.customerId)?.name ?? t('words.customer'),
  });
  const message = otherVisits.length === 0 ? first : t('overlap.more', { first, count: otherVisits.length });
  return <Notice type="warning" message={message} />;
}
