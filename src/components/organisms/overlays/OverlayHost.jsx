import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';
import { ConfirmProvider, PendingConfirmDialog } from '@context/ConfirmContext';
import { SetOverlayCountContext } from './OverlayPortal';
import { ToastHost } from './ToastHost';

/** Draws sheets, dialogs and toasts above `children`, which a sheet or dialog also hides from screen readers. */
export function OverlayHost({ children }) {
  const [overlayCount, setOverlayCount] = useState(0);
  const isCovered = overlayCount > 0;

  return (
    <SetOverlayCountContext.Provider value={setOverlayCount}>
      <ConfirmProvider>
        <Portal.Host>
          <View
            collapsable={false}
            accessibilityElementsHidden={isCovered}
            importantForAccessibility={isCovered ? 'no-hide-descendants' : 'auto'}
            style={styles.content}
          >
            {children}
          </View>
          <PendingConfirmDialog />
        </Portal.Host>
      </ConfirmProvider>
      {/* Pressing a toast navigates, which would change the screen under an open sheet or dialog. */}
      <ToastHost isPressable={!isCovered} />
    </SetOverlayCountContext.Provider>
  );
}

const styles = StyleSheet.create({ content: { flex: 1 } });
