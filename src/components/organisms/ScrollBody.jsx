import { KeyboardScrollView } from '@components/molecules/KeyboardScrollView';
import { useTheme } from '@context/ThemeContext';
import { useBottomInset } from '@hooks/layout/useBottomInset';
import { useRefreshControl } from '@hooks/layout/useRefreshControl';
import { useStyles } from '@hooks/layout/useStyles';

export function ScrollBody({ onRefresh, isPadded = true, contentStyle, children, ...scrollViewProps }) {
  const { spacing } = useTheme();
  const styles = useStyles(createStyles);
  const refreshControl = useRefreshControl(onRefresh);
  const paddingBottom = useBottomInset() + spacing.lg;

  return (
    <KeyboardScrollView
      refreshControl={refreshControl}
      contentContainerStyle={[styles.content, isPadded && styles.padded, { paddingBottom }, contentStyle]}
      {...scrollViewProps}
    >
      {children}
    </KeyboardScrollView>
  );
}

function createStyles({ spacing }) {
  return {
    content: { flexGrow: 1 },
    padded: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingTop: spacing.lg },
  };
}
