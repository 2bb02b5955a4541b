import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { Modal } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useGuardedPress } from '@components/atoms/SecondTapGuard';
import { useTheme } from '@context/ThemeContext';

const TOP_CLEARANCE = 16;

/**
 * A backdrop with a dialog that stays above the keyboard. Render it inside a Portal.
 * A press on the backdrop and Android's back button both call `onDismiss`.
 */
export function Overlay({ label, position, onDismiss, style, children }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const [maxHeight, setMaxHeight] = useState();
  const handleDismiss = useGuardedPress(onDismiss);
  const isSheet = position === 'bottom';

  function updateMaxHeight({ nativeEvent }) {
    // A sheet extends under the home indicator and pads its own content.
    const bottomInset = isSheet ? 0 : insets.bottom;
    setMaxHeight(nativeEvent.layout.height - insets.top - bottomInset - TOP_CLEARANCE);
  }

  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={isSheet ? -insets.bottom : 0}
      style={StyleSheet.absoluteFill}
    >
      <View onLayout={updateMaxHeight} style={styles.area}>
        <Modal
          visible
          theme={{ colors: { backdrop: colors.backdrop } }}
          onDismiss={handleDismiss}
          overlayAccessibilityLabel={t('actions.dismiss')}
          style={styles[position]}
          contentContainerStyle={styles.surface}
        >
          <View role="dialog" aria-modal aria-label={label} style={[{ maxHeight }, style]}>
            {children}
          </View>
        </Modal>
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  area: { flex: 1, overflow: 'hidden' },
  bottom: { justifyContent: 'flex-end', marginBottom: 0 },
  center: { paddingHorizontal: 24 },
  surface: { shadowOpacity: 0, elevation: 0 },
});
