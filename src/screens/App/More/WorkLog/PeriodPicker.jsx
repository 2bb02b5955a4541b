import { faChevronLeft } from '@fortawesome/free-solid-svg-icons/faChevronLeft';
import { faChevronRight } from '@fortawesome/free-solid-svg-icons/faChevronRight';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '@components/atoms/IconButton';
import { Text } from '@components/atoms/Text';
import { SegmentedControl } from '@components/molecules/SegmentedControl';
import { useFormatters } from '@hooks/formatting/useFormatters';
import { useStyles } from '@hooks/layout/useStyles';

const UNITS = ['week', 'month'];

/** `period` is the result of `useWorkLogPeriod`. */
export function PeriodPicker({ period: { unit, firstDay, lastDay, hasNextPeriod, setUnit, movePeriod } }) {
  const { t } = useTranslation('workLog');
  const { formatDateRange, formatMonth } = useFormatters();
  const styles = useStyles(createStyles);

  return (
    <View style={styles.picker}>
      <SegmentedControl
        variant="appBar"
        label={t('period.label')}
        options={UNITS.map((value) => ({ value, label: t(`period.${value}`) }))}
        value={unit}
        onChange={setUnit}
      />
      <View style={styles.stepper}>
        <IconButton
          variant="appBar"
          icon={faChevronLeft}
          label={t(`period.previous.${unit}`)}
          isRepeatable
          onPress={() => movePeriod(-1)}
        />
        <Text
          role="heading"
          aria-live="polite"
          weight="semibold"
          color="onAppBar"
          align="center"
          maxFontSizeMultiplier={1.3}
          style={styles.label}
        >
          {unit === 'week' ? formatDateRange(firstDay, lastDay) : formatMonth(firstDay)}
        </Text>
        <IconButton
          variant="appBar"
          icon={faChevronRight}
          label={t(`period.next.${unit}`)}
          isDisabled={!hasNextPeriod}
          isRepeatable
          onPress={() => movePeriod(1)}
        />
      </View>
    </View>
  );
}

function createStyles({ spacing }) {
  return {
    picker: { gap: spacing.xs, marginBottom: -spacing.sm },
    stepper: { flexDirection: 'row', alignItems: 'center', marginHorizontal: -spacing.md },
    label: { flex: 1 },
  };
}
