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

export function VisitGroupHeader({ group }) {
  const { t } = useTranslation('visits');
  const { convertFromKm, formatConvertedDistance, formatDayLabel } = useFormatters();
  const isOverdue = group.kind === 'overdue';
  const distance = sumDistances(group.trips, convertFromKm);
  const totals = [
    group.visits.length > 0 && t('counts.visits', { count: group.visits.length }),
    distance > 0 && formatConvertedDistance(distance),
  ];

  return (
    <SectionHeader
      title={isOverdue ? t('list.overdue') : formatDayLabel(group.dayStart)}
      titleColor={isOverdue ? 'error' : undefined}
      detail={totals.filter(Boolean).join(' · ')}
    />
  );
}

export function EmptyTodayRow() {
  const { t } = useTranslation('visits');
  return (
    <RowGroup>
      <ListRow icon={faMugHot} title={t('list.nothingToday')} titleColor="onSurfaceSubtle" />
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
