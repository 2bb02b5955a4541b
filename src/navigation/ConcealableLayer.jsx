import { useEffect } from 'react';
import { BackHandler, Keyboard, Platform, StyleSheet, View } from 'react-native';

/**
 * Fills its parent. While concealed, `children` stay mounted but are out of reach of sight, touch, the keyboard, screen
 * readers and Android's back button. Render what replaces them after it, because the latest back handler runs first.
 */
export function ConcealableLayer({ isConcealed, children }) {
  useEffect(() => {
    if (!isConcealed) return undefined;
    Keyboard.dismiss();
    const subscription = BackHandler.addEventListener('hardwareBackPress', leaveApp);
    return () => subscription.remove();
  }, [isConcealed]);

  return (
    <View
      collapsable={false}
      accessibilityElementsHidden={isConcealed}
      importantForAccessibility={isConcealed ? 'no-hide-descendants' : 'auto'}
      style={[StyleSheet.absoluteFill, isConcealed && styles.concealed]}
    >
      {children}
    </View>
  );
}

function leaveApp() {
  BackHandler.exitApp();
  return true;
}

const styles = StyleSheet.create({
  concealed: {
    pointerEvents: 'none',
    // On iOS `display: 'none'` destroys the native screens. On Android a transparent view still takes keyboard focus.
    ...Platform.select({ ios: { opacity: 0 }, default: { display: 'none' } }),
  },
});
