import { useTranslation } from 'react-i18next';
import { Screen } from '@components/organisms/Screen';

export function TicketsScreen() {
  const { t } = useTranslation();
  return <Screen variant="tab" title={t('tabs.tickets')} />;
}
