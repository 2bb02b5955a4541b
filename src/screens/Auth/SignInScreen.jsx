import { useTranslation } from 'react-i18next';
import { Screen } from '@components/organisms/Screen';

export function SignInScreen() {
  const { t } = useTranslation();
  return <Screen variant="plain" title={t('appName')} hasOfflineStrip={false} />;
}
