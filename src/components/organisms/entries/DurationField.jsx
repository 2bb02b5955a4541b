import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { FilterChip } from '@components/molecules/FilterChip';
import { TextField } from '@components/molecules/TextField';
import { parseDuration } from '@formatters/input/durationInput';
import { useFormatters } from '@hooks/formatting/useFormatters';
import { useFormField } from '@hooks/forms/useFormField';
import { useStyles } from '@hooks/layout/useStyles';

const PRESET_MINUTES = [15, 30, 45, 60, 120];

/** A typed duration with presets. Validate it with `createDurationSchema`. */
export function DurationField({ name, label, onMinutesChange }) {
  const { t } = useTranslation('entries');
  const { formatDuration } = useFormatters();
  const styles = useStyles(createStyles);
  const field = useFormField(name);
  const { minutes } = parseDuration(field.value);

  function selectPreset(presetMinutes) {
    field.setValue(formatDuration(presetMinutes));
    onMinutesChange(presetMinutes);
  }

  return (
    <View style={styles.field}>
      <DurationInput name={name} label={label} onValueChange={(text) => onMinutesChange(parseDuration(text).minutes)} />
      <View role="radiogroup" aria-label={t('time.presets')} style={styles.presets}>
        {PRESET_MINUTES.map((presetMinutes) => (
          <FilterChip
            key={presetMinutes}
            role="radio"
            label={formatDuration(presetMinutes)}
            isSelected={presetMinutes === minutes}
            onPress={() => selectPreset(presetMinutes)}
          />
        ))}
      </View>
    </View>
  );
}

/** A text field that shows how it reads the typed duration. */
export function DurationInput({ name, ...fieldProps }) {
  const { t } = useTranslation('entries');
  const { formatDuration } = useFormatters();
  const { value } = useFormField(name);
  const { minutes } = parseDuration(value);
  const parsedText = minutes === undefined ? value : formatDuration(minutes);

  return (
    <TextField
      name={name}
      placeholder={t('time.durationPlaceholder')}
      suffix={parsedText === value ? undefined : `= ${parsedText}`}
      keyboardType="numbers-and-punctuation"
      enterKeyHint="done"
      autoCapitalize="none"
      autoCorrect={false}
      selectTextOnFocus
      {...fieldProps}
    />
  );
}

function createStyles({ spacing }) {
  return { field: { gap: spacing.xs }, presets: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm } };
}
