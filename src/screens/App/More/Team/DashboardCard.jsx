import { faUserPlus } from '@fortawesome/free-solid-svg-icons/faUserPlus';
import { useTranslation } from 'react-i18next';
import { RowGroup } from '@components/molecules/RowGroup';
import { useServices } from '@context/ServicesContext';
import { ExternalLinkRow } from '../ExternalLinkRow';

export function DashboardCard() {
  const { t } = useTranslation('more');
  const { apiTransport } = useServices();

  return (
    <RowGroup>
      <ExternalLinkRow
        url={apiTransport.getUri({ url: '/dashboard/team' })}
        icon={faUserPlus}
        title={t('team.dashboard.title')}
        titleColor="primary"
        subtitle={t('team.dashboard.message')}
      />
    </RowGroup>
  );
}
