import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { SegmentedControl } from '@components/molecules/SegmentedControl';
import { TextField } from '@components/molecules/TextField';
import { useFormField } from '@hooks/forms/useFormField';
import { useStyles } from '@hooks/layout/useStyles';
import { INTERVAL_UNITS } from '@waydesk/domain';

// Widths at font scale 1. Larger text wraps the unit onto its own line.
const COUNT_WIDTH = 116;
const UNIT_WIDTH = 160;

/** The form's `intervalCount`, as typed text, beside its `intervalUnit`. */
export function IntervalField() {
  const { t } = useTranslation('plans');
  const styles = useStyles(createStyles);
  const { fontScale } = useWindowDimensions();
  const countField = useFormField('intervalCount');
  const unitField = useFormField('intervalUnit');
  const count = Number(countField.value) === 1 ? 1 : 2;

  return (
    <View style={styles.row}>
      <View style={[styles.count, { flexBasis: COUNT_WIDTH * fontScale }]}>
        <TextField name="intervalCount" label={t('form.every')} inputMode="numeric" selectTextOnFocus />
      </View>
      <SegmentedControl
        label={t('form.unit')}
        options={INTERVAL_UNITS.map((unit) => ({ value: unit, label: t(`unit.${unit}`, { count }) }))}
        value={unitField.value}
        onChange={unitField.setValue}
        style={[styles.unit, { flexBasis: UNIT_WIDTH * fontScale }]}
      />
    </View>
  );
}

function createStyles({ spacing }) {
  return {
    row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-start', gap: spacing.sm },
    count: { flexGrow: 1, maxWidth: '100%' },
    // The margin centres it on the input, whose label rises above its outline.
    unit: { flexGrow: 2, maxWidth: '100%', marginTop: spacing.md },
  };
}
