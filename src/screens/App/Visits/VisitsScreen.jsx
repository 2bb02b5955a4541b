import { parseISO } from 'date-fns';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FloatingButton } from '@components/atoms/FloatingButton';
import { SegmentedControl } from '@components/molecules/SegmentedControl';
import { QueryState } from '@components/organisms/QueryState';
import { Screen } from '@components/organisms/Screen';
import { useToday } from '@hooks/device/useToday';
import { useStyles } from '@hooks/layout/useStyles';
import { useAddedRecord } from '@hooks/records/useAddedRecord';
import { useCurrentMember } from '@hooks/records/useMembers';
import { useVisitSchedule } from '@hooks/records/useVisits';
import { ActiveVisitBanner } from './ActiveVisitBanner';
import { AttentionNotice } from './AttentionNotice';
import { MonthButton } from './DayPicker/MonthButton';
import { WeekStrip } from './DayPicker/WeekStrip';
import { VisitList } from './VisitList/VisitList';

export function VisitsScreen() {
  const { t } = useTranslation('visits');
  const styles = useStyles(createStyles);
  const scheduleQuery = useVisitSchedule();
  const today = useToday();
  const [selectedDay, setSelectedDay] = useState(today);
  const todayMs = parseISO(today).getTime();
  const [scope, setScope] = useState('mine');
  const { userId } = useCurrentMember();
  const { openForm } = useAddedRecord({ resource: 'visits', formRouteName: 'VisitEdit', onAdd: showAddedVisit });

  const visits = useMemo(
    () => (scheduleQuery.data?.visits ?? []).filter((visit) => scope === 'team' || visit.technicianId === userId),
    [scheduleQuery.data, scope, userId],
  );
  const dayPickerProps = { visits, selectedDay, today, onSelect: setSelectedDay };

  function showAddedVisit({ technicianId }) {
    if (technicianId !== userId) setScope('team');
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
      onChange={setScope}
    />
  );

  return (
    <Screen
      variant="tab"
      title={t('tabs.visits')}
      subtitleControl={<MonthButton {...dayPickerProps} />}
      headerContent={<WeekStrip {...dayPickerProps} />}
      actions={scopeControl}
    >
      <AttentionNotice style={styles.banner} />
      <ActiveVisitBanner style={styles.banner} />
      <QueryState query={scheduleQuery}>
        {/* The key starts each view at today, instead of at the other view's scroll offset. */}
        {(schedule) => <VisitList key={scope} {...schedule} isTeamView={scope === 'team'} todayMs={todayMs} />}
      </QueryState>
      <FloatingButton label={t('list.add')} onPress={openForm} />
    </Screen>
  );
}

function createStyles({ spacing }) {
  return { banner: { marginHorizontal: spacing.lg, marginTop: spacing.lg, marginBottom: spacing.sm } };
}
