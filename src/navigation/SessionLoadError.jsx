import { hide as hideSplashScreen } from 'expo-splash-screen';
import { View } from 'react-native';
import { ErrorState } from '@components/molecules/ErrorState';
import { useStyles } from '@hooks/useStyles';

/** Replaces the splash screen when the stored session cannot be read. */
export function SessionLoadError({ error, onRetry }) {
  const styles = useStyles(createStyles);

  return (
    <View onLayout={() => hideSplashScreen()} style={styles.screen}>
      <ErrorState error={error} onRetry={onRetry} />
    </View>
  );
}

function createStyles({ colors }) {
  return { screen: { flex: 1, backgroundColor: colors.background } };
}
