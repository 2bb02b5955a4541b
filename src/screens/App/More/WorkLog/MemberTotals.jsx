import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '@components/atoms/Avatar';
import { FigureRow } from '@components/molecules/FigureRow';
import { RowGroup } from '@components/molecules/RowGroup';
import { SectionHeader } from '@components/molecules/SectionHeader';
import { WorkItemChips } from '@components/organisms/entries/WorkItemChips';
import { useSession } from '@context/SessionContext';
import { useFormatters } from '@hooks/formatting/useFormatters';
import { calculateMemberTotals } from '@waydesk/domain';

/** A row per person who has work among `items`. It opens that person's own log. */
export function MemberTotals({ items, onShowMember }) {
  const { t } = useTranslation('work');
  const { convertFromKm } = useFormatters();
  const { currency } = useSession().desk;
  const memberTotals = useMemo(
    () => calculateMemberTotals(items, { convertFromKm, currency }),
    [items, convertFromKm, currency],
  );

  return (
    <>
      <SectionHeader title={t('perPerson')} detail={t('totals.total')} />
      <RowGroup>
        {memberTotals.map((totals) => (
          <MemberRow key={totals.userId} totals={totals} onPress={() => onShowMember(totals.userId)} />
        ))}
      </RowGroup>
    </>
  );
}

function MemberRow({ totals, onPress }) {
  const { t } = useTranslation('workLog');
  const { formatConvertedDistance, formatDuration, formatMoney } = useFormatters();
  const { currency } = useSession().desk;
  const { member, minutes, travelMinutes, overlapMinutes, distance, mileageAmount, labourAmount, costTotal } = totals;
  const formatMinutes = (textKey, minuteCount) => t(textKey, { duration: formatDuration(minuteCount) });
  const formatAmount = (textKey, amount) => t(textKey, { amount: formatMoney(amount, currency) });
  const lines = [
    [formatMinutes('figure.work', minutes), travelMinutes > 0 && formatMinutes('figure.travel', travelMinutes)],
    [distance > 0 && formatConvertedDistance(distance), mileageAmount && formatAmount('figure.mileage', mileageAmount)],
    [
      labourAmount && formatAmount('figure.labour', labourAmount),
      Number(costTotal) > 0 && formatAmount('figure.costs', costTotal),
    ],
  ].map((figures) => figures.filter(Boolean).join(' · '));

  return (
    <FigureRow
      leading={<Avatar name={member?.displayName} size={36} />}
      title={member?.displayName}
      figure={formatDuration(totals.totalMinutes)}
      detail={lines.filter(Boolean).join('\n')}
      onPress={onPress}
    >
      <WorkItemChips item={{ overlapMinutes }} />
    </FigureRow>
  );
}
