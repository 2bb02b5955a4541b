import { parseISO } from 'date-fns/parseISO';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FloatingButton } from '@components/atoms/FloatingButton';
import { SegmentedControl } from '@components/molecules/SegmentedControl';
import { QueryState } from '@components/organisms/QueryState';
import { Screen } from '@components/organisms/Screen';
import { useWorkspace } from '@context/WorkspaceContext';
import { useStyles } from '@hooks/layout/useStyles';
import { useAddedRecord } from '@hooks/records/useAddedRecord';
import { useVisitList } from '@hooks/records/useVisitList';
import { getLocalDay } from '@waydesk/domain';
import { ActiveVisitBanner } from './ActiveVisitBanner';
import { AttentionNotice } from './AttentionNotice';
import { getNewVisitStart } from './DayPicker/getNewVisitStart';
import { MonthButton } from './DayPicker/MonthButton';
import { useDaySelection } from './DayPicker/useDaySelection';
import { WeekStrip } from './DayPicker/WeekStrip';
import { TeamBoard } from './TeamBoard/TeamBoard';
import { OwnVisitList } from './VisitList/OwnVisitList';

export function VisitsScreen() {
  const { t } = useTranslation('visits');
  const styles = useStyles(createStyles);
  const { userId } = useWorkspace();
  const listQuery = useVisitList(userId);
  const [scope, setScope] = useState('mine');
  const daySelection = useDaySelection();
  const { today, selectedDay, selectDay } = daySelection;
  const boardDay = useMemo(() => parseISO(selectedDay), [selectedDay]);
  const { openForm } = useAddedRecord({ resource: 'visits', formRouteName: 'VisitEdit', onAdd: showAddedVisit });
  const visits = scope === 'team' ? listQuery.data?.deskVisits : listQuery.data?.visits;
  const dayPickerProps = { visits, selectedDay, today, onSelect: selectDay };

  function showAddedVisit({ technicianId, plannedStart }) {
    if (technicianId !== userId) setScope('team');
    selectDay(getLocalDay(plannedStart));
  }

  function changeScope(nextScope) {
    setScope(nextScope);
    // The list mounts again, and starts at the latest jump.
    selectDay(selectedDay);
  }

  function addVisit() {
    openForm({ plannedStart: getNewVisitStart(daySelection) });
  }

  const scopeControl = (
    <SegmentedControl
      variant="appBar"
      isCompact
      label={t('list.scope')}
      options={[
        { value: 'mine', label: t('list.mine') },
        { value: 'team', label: t('list.team') },
      ]}
      value={scope}
      onChange={changeScope}
    />
  );

  return (
    <Screen
      variant="tab"
      title={t('tabs.visits')}
      subtitleControl={<MonthButton {...dayPickerProps} />}
      actions={scopeControl}
      headerContent={<WeekStrip {...dayPickerProps} />}
    >
      <AttentionNotice style={styles.banner} />
      <ActiveVisitBanner style={styles.banner} />
      {scope === 'team' ? (
        <TeamBoard day={boardDay} />
      ) : (
        <QueryState query={listQuery}>
          {(visitList) => <OwnVisitList visitList={visitList} daySelection={daySelection} onSchedule={addVisit} />}
        </QueryState>
      )}
      <FloatingButton label={t('list.add')} onPress={addVisit} />
    </Screen>
  );
}

function createStyles({ spacing }) {
  return { banner: { marginHorizontal: spacing.lg, marginTop: spacing.lg, marginBottom: spacing.sm } };
}
