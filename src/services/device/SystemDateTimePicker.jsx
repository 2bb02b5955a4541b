import NativeDateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';
import { Platform, StyleSheet } from 'react-native';

/** @param {import('./interfaces').DateTimePickerProps} props */
export function SystemDateTimePicker(props) {
  return SystemDateTimePicker.isInline ? <InlinePicker {...props} /> : <DialogPicker {...props} />;
}

SystemDateTimePicker.isInline = Platform.OS === 'ios';

function InlinePicker({ mode, value, minimumDate, maximumDate, onValueChange, themeVariant, locale }) {
  return (
    <NativeDateTimePicker
      mode={mode}
      display={mode === 'date' ? 'inline' : 'spinner'}
      value={value}
      minimumDate={minimumDate}
      maximumDate={maximumDate}
      themeVariant={themeVariant}
      // A locale brings its own 12- or 24-hour clock, which would override the phone's setting.
      locale={mode === 'date' ? locale : undefined}
      onValueChange={(event, date) => onValueChange(date)}
      style={styles.inlinePicker}
    />
  );
}

// The library's Android component reopens its dialog whenever a callback changes identity, so this opens it directly.
function DialogPicker({ mode, value, minimumDate, maximumDate, onValueChange, onDismiss }) {
  const handleValueChange = useEffectEvent((event, date) => onValueChange(date));
  const handleDismiss = useEffectEvent(() => onDismiss());
  const openDialog = useEffectEvent(() => {
    DateTimePickerAndroid.open({
      mode,
      value,
      minimumDate,
      maximumDate,
      onValueChange: handleValueChange,
      onDismiss: handleDismiss,
      onError: handleDismiss,
    });
  });

  useEffect(() => {
    openDialog();
    return () => {
      DateTimePickerAndroid.dismiss(mode);
    };
  }, [mode]);

  return null;
}

const styles = StyleSheet.create({
  inlinePicker: { alignSelf: 'center' },
});
