import { faCloudArrowDown } from '@fortawesome/free-solid-svg-icons/faCloudArrowDown';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconTile } from '@components/atoms/IconTile';
import { Text } from '@components/atoms/Text';
import { ListRow } from '@components/molecules/ListRow';
import { RowGroup } from '@components/molecules/RowGroup';
import { useConfirm } from '@context/ConfirmContext';
import { showToast } from '@hooks/actions/toast';
import { useAction } from '@hooks/actions/useAction';
import { useFormatters } from '@hooks/formatting/useFormatters';
import { useStyles } from '@hooks/layout/useStyles';
import { useDownloadAgain, useQueuedPhotoBytes } from '@hooks/sync/useOperationQueue';
import { useSyncStatus } from '@hooks/sync/useSyncStatus';
import { LIMITS } from '@waydesk/domain';

export function SyncFooter() {
  const { t } = useTranslation('sync');
  const styles = useStyles(createStyles);
  const confirm = useConfirm();
  const { formatBytes } = useFormatters();
  const { isOnline } = useSyncStatus();
  const queuedPhotoBytes = useQueuedPhotoBytes();
  const downloadAgain = useDownloadAgain();

  const download = useAction(async () => {
    if (!isOnline) {
      showToast({ type: 'info', message: t('download.offline') });
      return;
    }
    const isConfirmed = await confirm({
      icon: faCloudArrowDown,
      title: t('download.question'),
      message: t('download.message'),
      confirmLabel: t('download.confirm'),
    });
    if (isConfirmed) await downloadAgain();
  });

  return (
    <View style={styles.footer}>
      {queuedPhotoBytes > 0 && (
        <Text variant="caption" color="onSurfaceSubtle" style={styles.photoTotal}>
          {t('queuedPhotos', { used: formatBytes(queuedPhotoBytes), limit: formatBytes(LIMITS.queuedPhotoBytes.max) })}
        </Text>
      )}
      <RowGroup>
        <ListRow
          leading={<IconTile icon={faCloudArrowDown} />}
          title={t('download.title')}
          subtitle={t('download.subtitle')}
          onPress={() => download.runAction()}
        />
      </RowGroup>
    </View>
  );
}

function createStyles({ spacing }) {
  return { footer: { gap: spacing.lg, marginTop: spacing.md }, photoTotal: { marginHorizontal: 2 } };
}
