import { useTranslation } from 'react-i18next';
import { Screen } from '@components/organisms/Screen';

export function CodeEntryScreen() {
  const { t } = useTranslation();
  return <Screen variant="back" title={t('appName')} hasOfflineStrip={false} />;
}
