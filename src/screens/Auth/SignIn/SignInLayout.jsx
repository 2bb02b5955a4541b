import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from '@context/ThemeContext';
import { useStyles } from '@hooks/layout/useStyles';
import { useKeyboardScroll } from '../useKeyboardScroll';

/** `hero` on navy, above a panel with `children`. The hero scrolls away when the keyboard opens. */
export function SignInLayout({ hero, children }) {
  const { spacing } = useTheme();
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  const { scrollViewProps, onFormLayout } = useKeyboardScroll();

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <View style={[styles.statusBar, { height: insets.top }]} />
      <ScrollView
        bounces={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
        {...scrollViewProps}
      >
        {hero}
        <View onLayout={onFormLayout} style={[styles.panel, { paddingBottom: insets.bottom + spacing.xl }]}>
          {children}
        </View>
      </ScrollView>
    </KeyboardAvoidingView>
  );
}

function createStyles({ colors, radii, spacing }) {
  return {
    screen: { flex: 1, backgroundColor: colors.background },
    statusBar: { backgroundColor: colors.appBar },
    content: { flexGrow: 1, backgroundColor: colors.appBar },
    panel: {
      flexGrow: 1,
      gap: spacing.lg,
      padding: spacing.xl,
      borderTopLeftRadius: radii.sheet,
      borderTopRightRadius: radii.sheet,
      backgroundColor: colors.background,
    },
  };
}
