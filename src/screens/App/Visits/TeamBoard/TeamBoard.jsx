import { useTranslation } from 'react-i18next';
import { DownloadState } from '@components/organisms/DownloadState';
import { QueryState } from '@components/organisms/QueryState';
import { useMembers } from '@hooks/records/useMembers';
import { useBacklogSummary, useTeamUnseenNotifications } from '@hooks/records/useTeamBoard';
import { useVisitSchedule } from '@hooks/records/useVisits';
import { useIsDownloaded } from '@hooks/sync/useSyncStatus';
import { BoardList } from './BoardList';

/**
 * The whole team's visits on one day, below the work that needs a dispatcher.
 * @param {{ day: Date }} props
 */
export function TeamBoard({ day }) {
  const { t } = useTranslation('board');
  const scheduleQuery = useVisitSchedule();
  const membersQuery = useMembers();
  // These start with the reads above, so that the rows usually render once, but the rows do not wait for them.
  const backlogQuery = useBacklogSummary();
  const { data: unseenNotifications } = useTeamUnseenNotifications();
  const isDownloaded = useIsDownloaded(['members', 'visits']);

  function renderBoard(schedule, members) {
    // Without the visits, everyone would look free.
    if (!isDownloaded && (members.length === 0 || schedule.visits.length === 0)) {
      const resource = members.length === 0 ? 'members' : 'visits';
      return <DownloadState resource={resource} title={t('notDownloaded.team')} message={t('notDownloaded.message')} />;
    }
    return (
      <BoardList
        {...schedule}
        members={members}
        unseenNotifications={unseenNotifications}
        backlogQuery={backlogQuery}
        day={day}
        isPartial={!isDownloaded}
      />
    );
  }

  return (
    <QueryState query={scheduleQuery}>
      {(schedule) => <QueryState query={membersQuery}>{(members) => renderBoard(schedule, members)}</QueryState>}
    </QueryState>
  );
}
