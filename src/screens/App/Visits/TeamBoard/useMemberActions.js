import { useNavigation } from '@react-navigation/native';
import { useRecordNavigation } from '@hooks/actions/useRecordNavigation';
import { getLocalDay, isManagerOrUser } from '@waydesk/domain';

/** What `viewer` can do in the row of `member`. `scheduleAt` is undefined if they may not schedule for that member. */
export function useMemberActions(member, { viewer, dayMs }) {
  const navigation = useNavigation();
  const { openVisit } = useRecordNavigation();
  const canSchedule = !member.removedAt && isManagerOrUser(viewer, member.userId);

  function scheduleAt(startMs) {
    navigation.navigate('VisitEdit', { technicianId: member.userId, plannedStart: new Date(startMs).toISOString() });
  }

  return {
    openVisit,
    openMemberVisits: () => navigation.navigate('MemberVisits', { memberId: member.userId, day: getLocalDay(dayMs) }),
    scheduleAt: canSchedule ? scheduleAt : undefined,
  };
}
