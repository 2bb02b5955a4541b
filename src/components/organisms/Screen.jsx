import { useIsFocused } from '@react-navigation/native';
import { KeyboardAvoidingView, View } from 'react-native';
import { OfflineStrip } from '@components/molecules/OfflineStrip';
import { useBottomInset } from '@hooks/layout/useBottomInset';
import { useStyles } from '@hooks/layout/useStyles';
import { AppBar } from './AppBar';
import { ToastSlot } from './overlays/ToastSlot';

/** The app bar, the offline strip, the body, the toast and a fixed footer. Props that are not listed go to AppBar. */
export function Screen({ headerContent, footer, hasOfflineStrip = true, children, ...appBarProps }) {
  const styles = useStyles(createStyles);
  const bottomInset = useBottomInset();

  // The keyboard covers the home indicator, so the negative offset takes back the footer's inset.
  return (
    <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={footer ? -bottomInset : 0} style={styles.screen}>
      <AppBar {...appBarProps}>{headerContent}</AppBar>
      {hasOfflineStrip && <OfflineStrip />}
      <View style={styles.body}>{children}</View>
      <ScreenToastSlot bottomInset={footer ? 0 : bottomInset} />
      {footer && (
        <View style={[styles.footer, { paddingBottom: bottomInset }]}>
          <View style={styles.footerContent}>{footer}</View>
        </View>
      )}
    </KeyboardAvoidingView>
  );
}

/** It is a component, so that the screen does not render again when another one covers it. */
function ScreenToastSlot({ bottomInset }) {
  return <ToastSlot isActive={useIsFocused()} bottomInset={bottomInset} />;
}

function createStyles({ colors, spacing }) {
  return {
    screen: { flex: 1, backgroundColor: colors.background },
    body: { flex: 1 },
    footer: { borderTopWidth: 1, borderTopColor: colors.outlineVariant, backgroundColor: colors.surface },
    footerContent: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  };
}
