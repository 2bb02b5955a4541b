import { faCar } from '@fortawesome/free-solid-svg-icons/faCar';
import { faLocationDot } from '@fortawesome/free-solid-svg-icons/faLocationDot';
import { View } from 'react-native';

import { Card } from '@components/atoms/Card';
import { Divider } from '@components/atoms/Divider';
import { Text } from '@components/atoms/Text';
import { SyncMark, VisitStatusChip } from '@components/molecules/StatusChips';
import { useFormatters } from '@hooks/useFormatters';
import { useStyles } from '@hooks/useStyles';

export const ACTIVE_STATUS_ICONS = { travelling: faCar, on_site: faLocationDot };

export function VisitSummaryCard({ visit, children }) {
  const styles = useStyles(createStyles);
  const { formatDayAndTimeRange } = useFormatters();

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <View style={styles.schedule}>
          <Text variant="cardTitle">{formatDayAndTimeRange(visit.plannedStart, visit.plannedEnd)}</Text>
        </View>
        <VisitStatusChip status={visit.status} icon={ACTIVE_STATUS_ICONS[visit.status]} />
        <View style={styles.details}>
          <Text variant="secondary" color="onSurfaceSubtle" selectable style={styles.address}>
            {visit.address}
          </Text>
          <SyncMark syncState={visit.syncState} />
        </View>
      </View>
      <Divider />
      {children}
    </Card>
  );
}

function createStyles({ spacing }) {
  return {
    card: { gap: spacing.md },
    header: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm, rowGap: 2 },
    schedule: { flexGrow: 1, flexShrink: 1 },
    details: { width: '100%', flexDirection: 'row', alignItems: 'flex-start', gap: spacing.sm },
    address: { flex: 1 },
  };
}
