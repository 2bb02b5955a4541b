import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '@components/atoms/Text';
import { IncompleteListNotice } from '@components/molecules/IncompleteListNotice';
import { BottomSheet } from '@components/organisms/overlays/BottomSheet';
import { QueryState } from '@components/organisms/QueryState';
import { useFormatters } from '@hooks/formatting/useFormatters';
import { useStyles } from '@hooks/layout/useStyles';
import { useCurrentMember, useMembers } from '@hooks/records/useMembers';
import { useVisitSchedule } from '@hooks/records/useVisits';
import { useIsDownloaded } from '@hooks/sync/useSyncStatus';
import { isManagerOrUser } from '@waydesk/domain';
import { TechnicianOptionList } from './TechnicianOptionList';

/**
 * Chooses among the members for whom the user may schedule, and shows who is free for `plan`. It dismisses itself
 * before it calls `onSelect(userId)`.
 * @param {object} props
 * @param {import('@calculations/technicianOptions').Plan} props.plan a visit, or a visit form's values
 * @param {string[]} [props.ignoredVisitIds] visits that occupy nobody, such as the one being edited
 * @param {string[]} [props.excludedUserIds] members who are not offered
 */
export function TechnicianPickerSheet({ title, plan, ignoredVisitIds, excludedUserIds, value, onSelect, onDismiss }) {
  const { t } = useTranslation('visits');
  const { formatDayAndTimeRange } = useFormatters();
  const styles = useStyles(createStyles);
  const currentMember = useCurrentMember();
  const { data: allMembers } = useMembers();
  const scheduleQuery = useVisitSchedule();
  const isDownloaded = useIsDownloaded(['members', 'visits']);

  const members = useMemo(
    () =>
      (allMembers?.length ? allMembers : [currentMember]).filter(
        ({ userId, removedAt }) =>
          !removedAt && isManagerOrUser(currentMember, userId) && !excludedUserIds?.includes(userId),
      ),
    [allMembers, currentMember, excludedUserIds],
  );

  function selectMember(userId) {
    onDismiss();
    onSelect(userId);
  }

  return (
    <BottomSheet title={title ?? t('edit.technician')} onDismiss={onDismiss} isScrollable={false}>
      <View style={styles.content}>
        <Text variant="secondary" color="onSurfaceVariant" style={styles.times}>
          {formatDayAndTimeRange(plan.plannedStart, plan.plannedEnd)}
        </Text>
        {!isDownloaded && <IncompleteListNotice />}
        <QueryState query={scheduleQuery}>
          {(schedule) => (
            <TechnicianOptionList
              members={members}
              schedule={schedule}
              plan={plan}
              ignoredVisitIds={ignoredVisitIds}
              value={value}
              onSelect={selectMember}
            />
          )}
        </QueryState>
      </View>
    </BottomSheet>
  );
}

function createStyles({ spacing }) {
  return {
    content: { flexShrink: 1, paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
    times: { marginTop: -spacing.md, marginRight: spacing.xxl, marginBottom: spacing.md },
  };
}
