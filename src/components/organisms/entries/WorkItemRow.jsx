import { faCar } from '@fortawesome/free-solid-svg-icons/faCar';
import { faClock } from '@fortawesome/free-solid-svg-icons/faClock';
import { faReceipt } from '@fortawesome/free-solid-svg-icons/faReceipt';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Chip } from '@components/atoms/Chip';
import { IconTile } from '@components/atoms/IconTile';
import { Text } from '@components/atoms/Text';
import { Touchable } from '@components/atoms/Touchable';
import { SyncChip } from '@components/molecules/StatusChips';
import { useSession } from '@context/SessionContext';
import { useRecordNavigation } from '@hooks/actions/useRecordNavigation';
import { useFormatters } from '@hooks/formatting/useFormatters';
import { useStyles } from '@hooks/layout/useStyles';
import { formatWorkItemText } from '@waydesk/domain';

const TILES_BY_KIND = {
  time: { icon: faClock, tone: 'primary' },
  cost: { icon: faReceipt, tone: 'violet' },
  trip: { icon: faCar, tone: 'teal' },
  returnTrip: { icon: faCar, tone: 'teal' },
};

/** A time entry, cost or trip. It opens the visit or ticket that it belongs to. */
export function WorkItemRow({ item, customerName, memberName }) {
  const { t } = useTranslation('workLog');
  const { formatCostTotal, formatDistance, formatDuration, formatTime } = useFormatters();
  const { currency } = useSession().desk;
  const styles = useStyles(createStyles);
  const { openTicket, openVisit } = useRecordNavigation();
  const isNotBillable = item.kind === 'time' && !item.billable;
  const details = [
    formatTime(item.occurredAt),
    item.ticket?.number && `#${item.ticket.number}`,
    customerName,
    memberName,
  ];

  function formatAmount() {
    if (item.kind === 'time') return formatDuration(item.minutes);
    return item.kind === 'cost' ? formatCostTotal(item.total, currency) : formatDistance(item.distanceKm);
  }

  function openParent() {
    if (item.visitId) openVisit(item.visitId);
    else openTicket(item.ticketId);
  }

  return (
    <Touchable onPress={openParent} style={styles.row}>
      <IconTile {...TILES_BY_KIND[item.kind]} />
      <View style={styles.texts}>
        <View style={styles.titleLine}>
          <Text weight="medium" numberOfLines={2} style={styles.title}>
            {formatWorkItemText(item, t)}
          </Text>
          <Text weight="semibold" isTabular>
            {formatAmount()}
          </Text>
        </View>
        <Text variant="secondary" color="onSurfaceSubtle" numberOfLines={2}>
          {details.filter(Boolean).join(' · ')}
        </Text>
        {Boolean(isNotBillable || item.isUnconfirmed || item.syncState) && (
          <View style={styles.chips}>
            {isNotBillable && <Chip label={t('totals.notBillable')} />}
            {item.isUnconfirmed && <Chip label={t('item.unconfirmed')} tone="amber" />}
            <SyncChip syncState={item.syncState} />
          </View>
        )}
      </View>
    </Touchable>
  );
}

function createStyles({ spacing }) {
  return {
    row: { flexDirection: 'row', gap: spacing.md, paddingHorizontal: 14, paddingVertical: spacing.md },
    texts: { flex: 1 },
    titleLine: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md },
    // An amount that leaves the title less than this width moves to its own line.
    title: { flexGrow: 1, flexBasis: '50%' },
    chips: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs, paddingTop: spacing.xs },
  };
}
