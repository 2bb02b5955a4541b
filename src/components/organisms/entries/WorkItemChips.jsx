import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Chip } from '@components/atoms/Chip';
import { SyncChip } from '@components/molecules/StatusChips';
import { useFormatters } from '@hooks/formatting/useFormatters';
import { useStyles } from '@hooks/layout/useStyles';

/** What explains a work item's figures or calls for a check, or nothing. */
export function WorkItemChips({ item }) {
  const { t } = useTranslation('workLog');
  const { formatDuration } = useFormatters();
  const styles = useStyles(createStyles);

  function buildMinutesChip(textKey, minutes, tone) {
    return minutes > 0 && { label: t(textKey, { duration: formatDuration(minutes) }), tone };
  }

  const chips = [
    item.billable === false && { label: t('work:totals.notBillable') },
    buildMinutesChip('figure.break', item.breakMinutes),
    buildMinutesChip('figure.included', item.includedMinutes, 'green'),
    buildMinutesChip('figure.overlap', item.overlapMinutes, 'amber'),
    item.isUnconfirmed && { label: t('work:item.unconfirmed'), tone: 'amber' },
  ].filter(Boolean);

  if (chips.length === 0 && !item.syncState) return null;

  return (
    <View style={styles.chips}>
      {chips.map((chip) => (
        <Chip key={chip.label} {...chip} />
      ))}
      <SyncChip syncState={item.syncState} />
    </View>
  );
}

function createStyles({ spacing }) {
  return { chips: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs, paddingTop: spacing.xs } };
}
