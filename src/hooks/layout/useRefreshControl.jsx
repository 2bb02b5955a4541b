import { RefreshControl } from 'react-native';
import { useTheme } from '@context/ThemeContext';
import { useAction } from '../actions/useAction';

/** Returns a themed RefreshControl that spins until the async `onRefresh` settles, or undefined without one. */
export function useRefreshControl(onRefresh) {
  const { colors } = useTheme();
  const { runAction, isRunning } = useAction(onRefresh);

  return (
    onRefresh && (
      <RefreshControl
        refreshing={isRunning}
        onRefresh={runAction}
        tintColor={colors.primary}
        colors={[colors.primary]}
        progressBackgroundColor={colors.surface}
      />
    )
  );
}
