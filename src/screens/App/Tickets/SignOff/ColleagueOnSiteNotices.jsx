import { faUserClock } from '@fortawesome/free-solid-svg-icons/faUserClock';
import { useTranslation } from 'react-i18next';
import { Notice } from '@components/molecules/Notice';
import { useFormatters } from '@hooks/formatting/useFormatters';
import { useCurrentMember, useFormatMemberName } from '@hooks/records/useMembers';

/** Names each colleague who is on site in one of `visits`, because their time is logged only once they complete. */
export function ColleagueOnSiteNotices({ visits }) {
  const { t } = useTranslation('signOff');
  const { formatDayAndTime } = useFormatters();
  const { userId } = useCurrentMember();
  const formatMemberName = useFormatMemberName();

  return visits
    .filter(({ status, technicianId }) => status === 'on_site' && technicianId !== userId)
    .map(({ id, technicianId, arrivedAt }) => (
      <Notice
        key={id}
        type="warning"
        icon={faUserClock}
        title={t('colleagueOnSite.title', { name: formatMemberName(technicianId) })}
        message={t('colleagueOnSite.message', { time: formatDayAndTime(arrivedAt) })}
      />
    ));
}
