import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';
import { ConfirmProvider, PendingConfirmDialog } from '@context/ConfirmContext';
import { SetOverlayCountContext } from './OverlayPortal';

/** Draws sheets and dialogs above `children`, and hides `children` from screen readers while one is open. */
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
    </SetOverlayCountContext.Provider>
  );
}

const styles = StyleSheet.create({ content: { flex: 1 } });
