import { faRotateRight } from '@fortawesome/free-solid-svg-icons/faRotateRight';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useTranslation } from 'react-i18next';
import { FailureScreen } from '@components/organisms/FailureScreen';

/** Replaces the splash screen when the stored session cannot be read. */
export function SessionLoadError({ onRetry }) {
  const { t } = useTranslation('auth');

  return (
    <FailureScreen
      title={t('loadError.title')}
      message={t('loadError.message')}
      actionLabel={t('actions.retry')}
      actionIcon={faRotateRight}
      onAction={onRetry}
      onLayout={() => hideSplashScreen()}
    />
  );
}
