import { faCar } from '@fortawesome/free-solid-svg-icons/faCar';
import { faClock } from '@fortawesome/free-solid-svg-icons/faClock';
import { faReceipt } from '@fortawesome/free-solid-svg-icons/faReceipt';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconTile } from '@components/atoms/IconTile';
import { Text } from '@components/atoms/Text';
import { Touchable } from '@components/atoms/Touchable';
import { useSession } from '@context/SessionContext';
import { useRecordNavigation } from '@hooks/actions/useRecordNavigation';
import { useFormatters } from '@hooks/formatting/useFormatters';
import { useStyles } from '@hooks/layout/useStyles';
import { formatWorkItemText } from '@waydesk/domain';
import { WorkItemChips } from './WorkItemChips';

const TILES_BY_KIND = {
  time: { icon: faClock, tone: 'primary' },
  cost: { icon: faReceipt, tone: 'violet' },
  trip: { icon: faCar, tone: 'teal' },
  returnTrip: { icon: faCar, tone: 'teal' },
};

/** A time entry, cost or trip. It opens the visit or ticket that it belongs to. */
export function WorkItemRow({ item, customerName, memberName }) {
  const { t } = useTranslation();
  const { formatCostTotal, formatDistance, formatDuration, formatMoney, formatTime, formatTimeRange } = useFormatters();
  const { currency } = useSession().desk;
  const styles = useStyles(createStyles);
  const { openTicket, openVisit } = useRecordNavigation();
  const minutes = item.minutes ?? item.travelMinutes;
  const amount = item.labourAmount ?? item.mileageAmount;
  const figures = [
    minutes !== undefined && formatDuration(minutes),
    item.distanceKm > 0 && formatDistance(item.distanceKm),
    item.total && formatCostTotal(item.total, currency),
  ];
  const details = [
    item.interval ? formatTimeRange(item.interval.startMs, item.interval.endMs) : formatTime(item.occurredAt),
    item.ticket?.number && `#${item.ticket.number}`,
    customerName,
    memberName,
  ];

  function openParent() {
    if (item.visitId) openVisit(item.visitId);
    else openTicket(item.ticketId);
  }

  return (
    <Touchable onPress={openParent} style={styles.row}>
      <IconTile {...TILES_BY_KIND[item.kind]} />
      <View style={styles.texts}>
        <View style={styles.line}>
          <Text weight="medium" numberOfLines={2} style={styles.lineText}>
            {formatWorkItemText(item, t)}
          </Text>
          <Text weight="semibold" isTabular>
            {figures.filter(Boolean).join(' · ')}
          </Text>
        </View>
        <View style={styles.line}>
          <Text variant="secondary" color="onSurfaceSubtle" numberOfLines={3} style={styles.lineText}>
            {details.filter(Boolean).join(' · ')}
          </Text>
          {Boolean(amount) && (
            <Text variant="secondary" color="onSurfaceVariant" isTabular>
              {formatMoney(amount, currency)}
            </Text>
          )}
        </View>
        <WorkItemChips item={item} />
      </View>
    </Touchable>
  );
}

function createStyles({ spacing }) {
  return {
    row: { flexDirection: 'row', gap: spacing.md, paddingHorizontal: 14, paddingVertical: spacing.md },
    texts: { flex: 1 },
    line: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md },
    // A figure that leaves the text less than this width moves to its own line.
    lineText: { flexGrow: 1, flexBasis: '50%' },
  };
}
