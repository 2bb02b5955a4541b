import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ConfirmProvider, usePendingConfirmation } from '@context/ConfirmContext';
import { ToastProvider } from '@context/ToastContext';
import { ConfirmDialog } from './ConfirmDialog';
import { HasOverlayContext, SetOverlayCountContext } from './OverlayPortal';
import { ToastSlot } from './ToastSlot';

/** Draws sheets and dialogs above `children`, which they also hide from screen readers, and holds the toast. */
export function OverlayHost({ children }) {
  const insets = useSafeAreaInsets();
  const [overlayCount, setOverlayCount] = useState(0);
  const isCovered = overlayCount > 0;

  return (
    <SetOverlayCountContext.Provider value={setOverlayCount}>
      <ToastProvider>
        <ConfirmProvider>
          <Portal.Host>
            <View
              collapsable={false}
              accessibilityElementsHidden={isCovered}
              importantForAccessibility={isCovered ? 'no-hide-descendants' : 'auto'}
              style={styles.content}
            >
              <HasOverlayContext.Provider value={isCovered}>{children}</HasOverlayContext.Provider>
              <ToastSlot isFallback bottomInset={insets.bottom} />
            </View>
            <PendingConfirmDialog />
          </Portal.Host>
        </ConfirmProvider>
      </ToastProvider>
    </SetOverlayCountContext.Provider>
  );
}

/** Goes inside the portal host, so that the dialog is drawn above an open sheet. */
function PendingConfirmDialog() {
  const dialogProps = usePendingConfirmation();
  return dialogProps && <ConfirmDialog {...dialogProps} />;
}

const styles = StyleSheet.create({ content: { flex: 1 } });
