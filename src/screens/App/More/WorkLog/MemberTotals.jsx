import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Avatar } from '@components/atoms/Avatar';
import { Chip } from '@components/atoms/Chip';
import { Text } from '@components/atoms/Text';
import { Touchable } from '@components/atoms/Touchable';
import { RowGroup } from '@components/molecules/RowGroup';
import { SectionHeader } from '@components/molecules/SectionHeader';
import { useSession } from '@context/SessionContext';
import { useFormatters } from '@hooks/formatting/useFormatters';
import { useStyles } from '@hooks/layout/useStyles';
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
  const styles = useStyles(createStyles);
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
    <Touchable onPress={onPress} style={styles.row}>
      <Avatar name={member?.displayName} size={36} />
      <View style={styles.texts}>
        <View style={styles.titleLine}>
          <Text weight="medium" numberOfLines={2} style={styles.name}>
            {member?.displayName}
          </Text>
          <Text weight="semibold" isTabular>
            {formatDuration(totals.totalMinutes)}
          </Text>
        </View>
        <Text variant="secondary" color="onSurfaceSubtle">
          {lines.filter(Boolean).join('\n')}
        </Text>
        {overlapMinutes > 0 && (
          <View style={styles.chip}>
            <Chip label={formatMinutes('figure.overlap', overlapMinutes)} tone="amber" />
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
    name: { flexGrow: 1, flexBasis: '50%' },
    chip: { flexDirection: 'row', paddingTop: spacing.xs },
  };
}
