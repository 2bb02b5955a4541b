import { faPlus } from '@fortawesome/free-solid-svg-icons/faPlus';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@components/molecules/EmptyState';
import { DownloadState } from './DownloadState';

/**
 * The phone has no record of `resource`: either the desk has none, or they have not been downloaded.
 * The texts come from the namespace of the same name.
 */
export function NoRecords({ resource, icon, onAdd }) {
  const { t } = useTranslation(resource);

  return (
    <DownloadState resource={resource} title={t('list.notDownloadedTitle')} message={t('list.notDownloadedMessage')}>
      <EmptyState
        icon={icon}
        title={t('list.emptyTitle')}
        message={t('list.emptyMessage')}
        actionLabel={t('list.add')}
        actionIcon={faPlus}
        onAction={onAdd}
      />
    </DownloadState>
  );
}
