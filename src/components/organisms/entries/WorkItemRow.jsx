import { faCar } from '@fortawesome/free-solid-svg-icons/faCar';
import { faClock } from '@fortawesome/free-solid-svg-icons/faClock';
import { faReceipt } from '@fortawesome/free-solid-svg-icons/faReceipt';
import { useTranslation } from 'react-i18next';
import { IconTile } from '@components/atoms/IconTile';
import { FigureRow } from '@components/molecules/FigureRow';
import { useSession } from '@context/SessionContext';
import { useRecordNavigation } from '@hooks/actions/useRecordNavigation';
import { useFormatters } from '@hooks/formatting/useFormatters';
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
    <FigureRow
      leading={<IconTile {...TILES_BY_KIND[item.kind]} />}
      title={formatWorkItemText(item, t)}
      figure={figures.filter(Boolean).join(' · ')}
      detail={details.filter(Boolean).join(' · ')}
      detailLineCount={3}
      detailFigure={amount && formatMoney(amount, currency)}
      onPress={openParent}
    >
      <WorkItemChips item={item} />
    </FigureRow>
  );
}
