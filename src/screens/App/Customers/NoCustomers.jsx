import { faBuilding } from '@fortawesome/free-solid-svg-icons/faBuilding';
import { faPlus } from '@fortawesome/free-solid-svg-icons/faPlus';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@components/molecules/EmptyState';
import { DownloadState } from '@components/organisms/DownloadState';

export function NoCustomers({ onAdd }) {
  const { t } = useTranslation('customers');

  return (
    <DownloadState resource="customers" title={t('list.notDownloadedTitle')} message={t('list.notDownloadedMessage')}>
      <EmptyState
        icon={faBuilding}
        title={t('list.emptyTitle')}
        message={t('list.emptyMessage')}
        actionLabel={t('list.add')}
        actionIcon={faPlus}
        onAction={onAdd}
      />
    </DownloadState>
  );
}
