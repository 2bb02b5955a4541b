import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '@components/atoms/Button';
import { ButtonRow } from '@components/molecules/ButtonRow';
import { QueryState } from '@components/organisms/QueryState';
import { RecordLoader } from '@components/organisms/RecordLoader';
import { Screen } from '@components/organisms/Screen';
import { useAddedRecord } from '@hooks/records/useAddedRecord';
import { useCurrentMember } from '@hooks/records/useMembers';
import { useVisitList } from '@hooks/records/useVisitList';
import { getLocalDay, isManager, isManagerOrUser } from '@waydesk/domain';
import { getNewVisitStart } from './DayPicker/getNewVisitStart';
import { MonthButton } from './DayPicker/MonthButton';
import { useDaySelection } from './DayPicker/useDaySelection';
import { WeekStrip } from './DayPicker/WeekStrip';
import { VisitList } from './VisitList/VisitList';

/** The route parameter `day` (YYYY-MM-DD) is the day to start at; the default is today. */
export function MemberVisitsScreen({ route }) {
  const { t } = useTranslation();
  const { memberId, day } = route.params;

  return (
    <RecordLoader resource="members" recordId={memberId} title={t('tabs.visits')}>
      {(member) => <MemberVisits key={member.userId} member={member} initialDay={day} />}
    </RecordLoader>
  );
}

function MemberVisits({ member, initialDay }) {
  const { t } = useTranslation('visits');
  const navigation = useNavigation();
  const currentMember = useCurrentMember();
  const listQuery = useVisitList(member.userId);
  const daySelection = useDaySelection(initialDay);
  const { today, selectedDay, selectDay } = daySelection;
  const { openForm } = useAddedRecord({
    resource: 'visits',
    formRouteName: 'VisitEdit',
    onAdd: ({ plannedStart }) => selectDay(getLocalDay(plannedStart)),
  });
  const dayPickerProps = { visits: listQuery.data?.visits, selectedDay, today, onSelect: selectDay };
  const canMoveWork = isManager(currentMember);
  const canSchedule = !member.removedAt && isManagerOrUser(currentMember, member.userId);

  function addVisit() {
    openForm({ technicianId: member.userId, plannedStart: getNewVisitStart(daySelection) });
  }

  function openMoveWork() {
    navigation.navigate('MoveWork', { memberId: member.userId });
  }

  return (
    <Screen
      title={member.removedAt ? t('member.former', { name: member.displayName }) : member.displayName}
      subtitleControl={<MonthButton {...dayPickerProps} />}
      headerContent={<WeekStrip {...dayPickerProps} />}
      footer={
        (canMoveWork || canSchedule) && (
          <ButtonRow>
            {canMoveWork && <Button variant="tonal" label={t('member.moveWork')} onPress={openMoveWork} />}
            {canSchedule && <Button label={t('list.add')} onPress={addVisit} />}
          </ButtonRow>
        )
      }
    >
      <QueryState query={listQuery}>
        {(visitList) => (
          <VisitList
            visitList={visitList}
            daySelection={daySelection}
            emptyState={{ message: t('member.emptyMessage', { name: member.displayName }) }}
          />
        )}
      </QueryState>
    </Screen>
  );
}
