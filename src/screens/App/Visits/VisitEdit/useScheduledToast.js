import { useTranslation } from 'react-i18next';
import { showToast } from '@hooks/actions/toast';
import { useFormatters } from '@hooks/formatting/useFormatters';
import { useCurrentMember, useFormatMemberName } from '@hooks/records/useMembers';

/** Returns a function that confirms a new visit, with its technician and start. */
export function useScheduledToast() {
  const { t } = useTranslation('visits');
  const { formatDayAndTime } = useFormatters();
  const { userId } = useCurrentMember();
  const formatMemberName = useFormatMemberName();

  return function showScheduledToast({ technicianId, plannedStart }) {
    const title = t(technicianId === userId ? 'edit.created' : 'edit.createdFor', {
      name: formatMemberName(technicianId),
    });
    showToast({ title, message: formatDayAndTime(plannedStart) });
  };
}
