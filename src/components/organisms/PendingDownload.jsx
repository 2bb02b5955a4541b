import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Notice } from '@components/molecules/Notice';
import { useTheme } from '@context/ThemeContext';
import { useIsStorageFull } from '@hooks/sync/useSyncStatus';

/**
 * Shows `children`, the placeholder of records that are not downloaded yet. While storage is full no download is
 * coming, so it says that instead.
 */
export function PendingDownload({ hasMargin = false, children }) {
  const { t } = useTranslation('sync');
  const { spacing } = useTheme();
  const navigation = useNavigation();
  const isStorageFull = useIsStorageFull();

  if (!isStorageFull) return children;
  return (
    <Notice
      type="warning"
      title={t('storageFull.title')}
      message={t('storageFull.missing')}
      actionLabel={t('review')}
      onAction={() => navigation.navigate('Sync')}
      style={hasMargin && { margin: spacing.lg }}
    />
  );
}
