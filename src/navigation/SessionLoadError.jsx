import { faRotateRight } from '@fortawesome/free-solid-svg-icons/faRotateRight';
import { faTriangleExclamation } from '@fortawesome/free-solid-svg-icons/faTriangleExclamation';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { EmptyState } from '@components/molecules/EmptyState';
import { ScrollBody } from '@components/organisms/ScrollBody';
import { useStyles } from '@hooks/useStyles';

/** Replaces the splash screen when the stored session cannot be read. */
export function SessionLoadError({ onRetry }) {
  const { t } = useTranslation('auth');
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();

  return (
    <View onLayout={() => hideSplashScreen()} style={styles.screen}>
      <View style={[styles.statusBar, { height: insets.top }]} />
      <ScrollBody>
        <EmptyState
          icon={faTriangleExclamation}
          title={t('loadError.title')}
          message={t('loadError.message')}
          actionLabel={t('actions.retry')}
          actionIcon={faRotateRight}
          onAction={onRetry}
        />
      </ScrollBody>
    </View>
  );
}

function createStyles({ colors }) {
  return {
    screen: { flex: 1, backgroundColor: colors.background },
    statusBar: { backgroundColor: colors.appBar },
  };
}
