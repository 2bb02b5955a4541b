import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { Text } from '@components/atoms/Text';
import { useFormField } from '@hooks/forms/useFormField';
import { useStyles } from '@hooks/layout/useStyles';
import { DateTimeInput } from './DateTimeInput';

// Widths at font scale 1. Larger text wraps the time onto its own line.
const DATE_WIDTH = 150;
const TIME_WIDTH = 128;

/** An instant, as a day and a time side by side. The form value is an ISO string; `fallbackValue` shows without one. */
export function DateTimeField({ name, label, hint, fallbackValue, onValueChange }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const { fontScale } = useWindowDimensions();
  const field = useFormField(name);
  const message = field.error || hint;
  const shownValue = field.value || fallbackValue;
  const inputProps = {
    value: shownValue ? new Date(shownValue) : null,
    isInvalid: Boolean(field.error),
    onChange: changeDate,
  };

  function changeDate(date) {
    field.markTouched();
    field.setValue(date.toISOString());
    onValueChange?.(date.toISOString(), field.value);
  }

  return (
    <View>
      <View style={styles.row}>
        <DateTimeInput
          {...inputProps}
          mode="date"
          label={label}
          accessibleLabel={t('fields.dateOf', { label })}

          style={[styles.date, { flexBasis: DATE_WIDTH * fontScale }]}
        />
        <DateTimeInput
          {...inputProps}
          mode="time"
          accessibleLabel={t('fields.timeOf', { label })}
          style={[styles.time, { flexBasis: TIME_WIDTH * fontScale }]}
        />
      </View>
      {Boolean(message) && (
        <Text
          role={field.error ? 'alert' : undefined}
          aria-live="polite"
          variant="secondary"
          color={field.error ? 'error' : 'onSurfaceSubtle'}
          style={styles.message}
        >
          {message}
        </Text>
      )}
    </View>
  );
}

function createStyles({ spacing }) {
  return {
    row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
    date: { flexGrow: 3, maxWidth: '100%' },
    time: { flexGrow: 1, maxWidth: '100%' },
    message: { paddingTop: 6, paddingLeft: 15 },
  };
}
