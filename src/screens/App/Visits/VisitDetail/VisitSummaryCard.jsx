import { faCar } from '@fortawesome/free-solid-svg-icons/faCar';
import { faLocationDot } from '@fortawesome/free-solid-svg-icons/faLocationDot';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@components/atoms/Card';
import { Divider } from '@components/atoms/Divider';
import { Icon } from '@components/atoms/Icon';
import { Text } from '@components/atoms/Text';
import { Touchable } from '@components/atoms/Touchable';
import { SyncMark, VisitStatusChip } from '@components/molecules/StatusChips';
import { ClosedTicketMark } from '@components/organisms/ClosedTicketMark';
import { useFormatters } from '@hooks/formatting/useFormatters';
import { useStyles } from '@hooks/layout/useStyles';
import { useVisitSite } from '@hooks/records/useSites';
import { AccessNotesRow } from './AccessNotesRow';
import { SiteActions } from './SiteActions';
import { useOpenInMaps } from './useOpenInMaps';

export const ACTIVE_STATUS_ICONS = { travelling: faCar, on_site: faLocationDot };

/** When and where the visit is, and until the arrival how to get in. `children` are its totals. */
export function VisitSummaryCard({ visit, children }) {
  const { t } = useTranslation('visitDetail');
  const styles = useStyles(createStyles);
  const { formatDayAndTimeRange } = useFormatters();
  const openInMaps = useOpenInMaps(visit);
  const accessNotes = useVisitSite(visit).data?.accessNotes;
  const address = visit.address || t('map.pin');
  const isBeforeArrival = visit.status === 'scheduled' || visit.status === 'travelling';

  return (
    <Card style={styles.card}>
      <View>
        <View style={styles.header}>
          <Text variant="cardTitle" style={styles.schedule}>
            {formatDayAndTimeRange(visit.plannedStart, visit.plannedEnd)}
          </Text>
          <VisitStatusChip status={visit.status} icon={ACTIVE_STATUS_ICONS[visit.status]} />
        </View>
        <View style={styles.details}>
          {openInMaps && (
            <Touchable aria-label={`${t('openInMaps')}: ${address}`} onPress={openInMaps} style={styles.addressButton}>
              <Icon icon={faLocationDot} size={14} color="primary" />
              <Text variant="label" weight="medium" color="primary" style={styles.address}>
                {address}
              </Text>
            </Touchable>
          )}
          <SyncMark syncState={visit.syncState} />
        </View>
      </View>
      <ClosedTicketMark visit={visit} />
      {isBeforeArrival && <SiteActions visit={visit} />}
      {isBeforeArrival && Boolean(accessNotes) && <AccessNotesRow accessNotes={accessNotes} isPadded={false} />}
      {children && <Divider />}
      {children}
    </Card>
  );
}

function createStyles({ sizes, spacing }) {
  return {
    card: { gap: spacing.md },
    header: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm, rowGap: spacing.xs },
    // With flexShrink as well, Yoga would squeeze this text instead of wrapping the chip.
    schedule: { flexGrow: 1, maxWidth: '100%' },
    details: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
    // The negative margins keep the 44 pt target from making the card taller.
    addressButton: {
      flex: 1,
      flexDirection: 'row',
      alignItems: 'center',
      gap: 6,
      minHeight: sizes.touchTarget,
      paddingVertical: spacing.md,
      marginTop: -spacing.sm,
      marginBottom: -spacing.md,
    },
    address: { flexShrink: 1 },
  };
}
