import { faCalendar } from '@fortawesome/free-solid-svg-icons/faCalendar';
import { faClock } from '@fortawesome/free-solid-svg-icons/faClock';
import { set } from 'date-fns/set';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '@components/atoms/Button';
import { OutlinedButton } from '@components/molecules/OutlinedButton';
import { BottomSheet } from '@components/organisms/overlays/BottomSheet';
import { useServices } from '@context/ServicesContext';
import { useTheme } from '@context/ThemeContext';
import { useFormatters } from '@hooks/formatting/useFormatters';

// The picker of iOS has no bounds of its own, and the server refuses years before 1900 or after 2999.
const DATE_BOUNDS = { minimumDate: new Date(1901, 0, 1), maximumDate: new Date(2100, 11, 31) };

function mergePickedDate(mode, baseDate, pickedDate) {
  if (mode === 'time') {
    return set(baseDate, {
      hours: pickedDate.getHours(),
      minutes: pickedDate.getMinutes(),
      seconds: 0,
      milliseconds: 0,
    });
  }
  return set(baseDate, { year: pickedDate.getFullYear(), month: pickedDate.getMonth(), date: pickedDate.getDate() });
}

/** A controlled field that changes the day (`mode` "date") or the time (`mode` "time") of the Date `value`. */
export function DateTimeInput({
  mode,
  value,
  onChange,
  hasYear = false,
  label,
  accessibleLabel = label,
  ...buttonProps
}) {
  const { t } = useTranslation();
  const { DateTimePicker, clock } = useServices();
  const { isDark } = useTheme();
  const { formatDate, formatShortDate, formatTime, locale } = useFormatters();
  const [draftDate, setDraftDate] = useState(null);
  const formatDay = hasYear ? formatDate : formatShortDate;
  const formatValue = mode === 'time' ? formatTime : formatDay;
  const pickerProps = {
    mode,
    ...(mode === 'date' && DATE_BOUNDS),
    locale,
    value: draftDate,
    themeVariant: isDark ? 'dark' : 'light',
    onDismiss: closePicker,
  };

  function closePicker() {
    setDraftDate(null);
  }

  function acceptDate(pickedDate) {
    closePicker();
    onChange(mergePickedDate(mode, value ?? draftDate, pickedDate));
  }

  return (
    <>
      <OutlinedButton
        label={label}
        accessibleLabel={accessibleLabel}
        icon={mode === 'time' ? faClock : faCalendar}
        valueText={value && formatValue(value)}
        onPress={() => setDraftDate(value ?? new Date(clock.now()))}
        {...buttonProps}
      />
      {draftDate && !DateTimePicker.isInline && <DateTimePicker {...pickerProps} onValueChange={acceptDate} />}
      {draftDate && DateTimePicker.isInline && (
        <BottomSheet
          title={accessibleLabel}
          onDismiss={closePicker}
          footer={<Button label={t('actions.done')} onPress={() => acceptDate(draftDate)} />}
        >
          <View style={styles.picker}>
            <DateTimePicker {...pickerProps} onValueChange={setDraftDate} />
          </View>
        </BottomSheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({ picker: { alignItems: 'center' } });
