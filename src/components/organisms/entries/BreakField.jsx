import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '@components/atoms/Text';
import { FilterChip } from '@components/molecules/FilterChip';
import { useFormatters } from '@hooks/formatting/useFormatters';
import { useFormField } from '@hooks/forms/useFormField';
import { useStyles } from '@hooks/layout/useStyles';
import { DurationInput } from './DurationField';

const PRESET_MINUTES = [0, 15, 30, 60];

/** Returns the initial value of a BreakField: the minutes of a preset, or else text. */
export function formatBreakInput(breakMinutes, { formatDuration }) {
  return PRESET_MINUTES.includes(breakMinutes) ? breakMinutes : formatDuration(breakMinutes);
}

/** The form value `breakMinutes`, as a preset or a typed duration. Validate it with `createBreakSchema`. */
export function BreakField({ onValueChange }) {
  const { t } = useTranslation('entries');
  const { formatDuration } = useFormatters();
  const styles = useStyles(createStyles);
  const field = useFormField('breakMinutes');
  const [hasChosenOther, setHasChosenOther] = useState(false);
  const isTyped = typeof field.value === 'string';

  function selectPreset(minutes) {
    field.markTouched();
    field.setValue(minutes);
    onValueChange?.(minutes);
  }

  function selectOther() {
    if (isTyped) return;
    setHasChosenOther(true);
    field.markUntouched();
    field.setValue(field.value > 0 ? formatDuration(field.value) : '');
  }

  return (
    <View>
      <Text variant="secondary" color="onSurfaceSubtle">
        {t('break.label')}
      </Text>
      <View role="radiogroup" aria-label={t('break.label')} style={styles.presets}>
        {PRESET_MINUTES.map((minutes) => (
          <FilterChip
            key={minutes}
            role="radio"
            label={minutes === 0 ? t('break.none') : formatDuration(minutes)}
            isSelected={field.value === minutes}
            onPress={() => selectPreset(minutes)}
          />
        ))}
        <FilterChip role="radio" label={t('break.other')} isSelected={isTyped} onPress={selectOther} />
      </View>
      {isTyped && (
        <DurationInput
          name="breakMinutes"
          label={t('break.length')}
          autoFocus={hasChosenOther}
          onValueChange={onValueChange}
          style={styles.input}
        />
      )}
      {!isTyped && Boolean(field.error) && (
        <Text role="alert" aria-live="polite" variant="secondary" color="error">
          {field.error}
        </Text>
      )}
    </View>
  );
}

function createStyles({ spacing }) {
  return {
    presets: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
    input: { marginTop: spacing.sm },
  };
}
