import { faCheck } from '@fortawesome/free-solid-svg-icons/faCheck';
import { faInbox } from '@fortawesome/free-solid-svg-icons/faInbox';
import { faUserSlash } from '@fortawesome/free-solid-svg-icons/faUserSlash';
import { useNavigation } from '@react-navigation/native';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { IconTile } from '@components/atoms/IconTile';
import { ListRow } from '@components/molecules/ListRow';
import { RowGroup } from '@components/molecules/RowGroup';
import { useIsDownloaded } from '@hooks/sync/useSyncStatus';
import { isManager } from '@waydesk/domain';

/** The work that is on nobody's day. It keeps its height while `backlog` loads, so that the board below does not move. */
export const BacklogCard = memo(function BacklogCard({ backlog, hasError, viewer, nowMs }) {
  const { t } = useTranslation('board');
  const navigation = useNavigation();
  const isDownloaded = useIsDownloaded(['tickets', 'visits']);
  const formerMemberWork = (isManager(viewer) && backlog?.formerMemberWork) || [];

  function describeTickets() {
    if (!backlog || !isDownloaded) {
      const subtitle = t(hasError ? 'states.errorTitle' : 'states.loading');
      return { icon: faInbox, tone: 'gray', title: t('toSchedule.title'), subtitle };
    }
    const { count, urgentCount, oldestCreatedAt } = backlog.unscheduled;
    if (count === 0) {
      return {
        icon: faCheck,
        tone: 'green',
        title: t('toSchedule.emptyTitle'),
        subtitle: t('toSchedule.emptyMessage'),
      };
    }
    const dayCount = differenceInCalendarDays(nowMs, oldestCreatedAt);
    const subtitleParts = [
      urgentCount > 0 && t('backlog.urgent', { count: urgentCount }),
      dayCount > 0 ? t('backlog.oldest', { count: dayCount }) : t('backlog.oldestToday'),
    ];
    const subtitle = subtitleParts.filter(Boolean).join(' · ');
    return { icon: faInbox, tone: 'amber', title: t('backlog.tickets', { count }), subtitle };
  }

  function describeWork({ visitCount, ticketCount }) {
    const parts = [
      visitCount > 0 && t('counts.visits', { count: visitCount }),
      ticketCount > 0 && t('counts.tickets', { count: ticketCount }),
    ];
    return t('backlog.toMove', { work: parts.filter(Boolean).join(' · ') });
  }

  const { icon, tone, title, subtitle } = describeTickets();
  return (
    <RowGroup>
      <ListRow
        leading={<IconTile icon={icon} tone={tone} />}
        title={title}
        subtitle={subtitle}
        onPress={() => navigation.navigate('TicketsToSchedule')}
      />
      {formerMemberWork.map((work) => (
        <ListRow
          key={work.member.userId}
          leading={<IconTile icon={faUserSlash} tone="red" />}
          title={t('backlog.formerMember', { name: work.member.displayName })}
          subtitle={describeWork(work)}
          onPress={() => navigation.navigate('MoveWork', { memberId: work.member.userId })}
        />
      ))}
    </RowGroup>
  );
});
