import { useTranslation } from 'react-i18next';
import { Screen } from '@components/organisms/Screen';

export function MoreScreen() {
  const { t } = useTranslation();
  return <Screen variant="tab" title={t('tabs.more')} />;
}
