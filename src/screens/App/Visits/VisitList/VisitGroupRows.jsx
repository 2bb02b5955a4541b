import { faMugHot } from '@fortawesome/free-solid-svg-icons/faMugHot';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '@components/atoms/Text';
import { ListRow } from '@components/molecules/ListRow';
import { RowGroup } from '@components/molecules/RowGroup';
import { SectionHeader } from '@components/molecules/SectionHeader';
import { useFormatters } from '@hooks/formatting/useFormatters';
import { useStyles } from '@hooks/layout/useStyles';
import { sumDistances } from '@waydesk/domain';

function getTitleColor(group, isSelected) {
  if (group.kind === 'overdue') return 'error';
  return isSelected ? 'primary' : undefined;
}

export function VisitGroupHeader({ group, isSelected }) {
  const { t } = useTranslation('visits');
  const { convertFromKm, formatConvertedDistance, formatDayLabel } = useFormatters();
  const distance = sumDistances(group.trips, convertFromKm);
  const count = group.visits.filter(({ status }) => status !== 'cancelled').length;
  const doneCount = group.visits.filter(({ status }) => status === 'completed').length;
  const countKey = group.kind === 'today' ? 'list.progress' : 'counts.visits';
  const totals = [count > 0 && t(countKey, { count, doneCount }), distance > 0 && formatConvertedDistance(distance)];

  return (
    <SectionHeader
      title={group.kind === 'overdue' ? t('list.overdue') : formatDayLabel(group.dayStart)}
      titleColor={getTitleColor(group, isSelected)}
      detail={totals.filter(Boolean).join(' · ')}
    />
  );
}

/** A day without cards. Today's group can still hold the visit that is up next. */
export function EmptyDayRow({ group }) {
  const { t } = useTranslation('visits');
  const todayKey = group.visits.length > 0 ? 'list.nothingElseToday' : 'list.nothingToday';
  const title = t(group.kind === 'today' ? todayKey : 'list.nothingOnDay');
  return (
    <RowGroup>
      <ListRow icon={faMugHot} title={title} titleColor="onSurfaceSubtle" />
    </RowGroup>
  );
}

/** Marks where the days stop running forwards and start running backwards. */
export function PastDivider() {
  const { t } = useTranslation('visits');
  const styles = useStyles(createStyles);
  return (
    <View style={styles.divider}>
      <View style={styles.line} />
      <Text role="heading" variant="caption" weight="semibold" color="onSurfaceSubtle">
        {t('list.past')}
      </Text>
      <View style={styles.line} />
    </View>
  );
}

function createStyles({ colors, spacing }) {
  return {
    divider: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingTop: spacing.lg },
    line: { flex: 1, height: 1, backgroundColor: colors.outlineVariant },
  };
}
