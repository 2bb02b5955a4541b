import { faShareNodes } from '@fortawesome/free-solid-svg-icons/faShareNodes';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@components/atoms/Button';
import { Card } from '@components/atoms/Card';
import { Text } from '@components/atoms/Text';
import { ButtonRow } from '@components/molecules/ButtonRow';
import { Notice } from '@components/molecules/Notice';
import { showToast } from '@hooks/actions/toast';
import { useAction } from '@hooks/actions/useAction';
import { useConfirmDeletion } from '@hooks/actions/useConfirmDeletion';
import { useStyles } from '@hooks/layout/useStyles';
import { useClosedDeskWork } from '@hooks/session/useClosedDeskWork';

const PREVIEW_COUNT = 3;

/** The work on this phone for a desk that is not open, with Share and Delete. It is null when there is none. */
export function UnsentWorkCard({ desk, message }) {
  const { t } = useTranslation('auth');
  const styles = useStyles(createStyles);
  const confirmDeletion = useConfirmDeletion();
  const { items, isError, refetch, shareItems, deleteItems } = useClosedDeskWork(desk);
  const share = useAction(shareItems);
  const deletion = useAction(confirmAndDelete);

  async function confirmAndDelete() {
    const isConfirmed = await confirmDeletion({
      title: t('unsentWork.deleteQuestion', { count: items.length }),
      message: t('unsentWork.deleteMessage'),
    });
    if (!isConfirmed) return;
    await deleteItems();
    showToast({ message: t('unsentWork.deleted') });
  }

  if (isError) {
    return (
      <Notice type="error" message={t('unsentWork.unreadable')} actionLabel={t('actions.retry')} onAction={refetch} />
    );
  }
  if (items.length === 0) return null;
  return (
    <Card stripeTone="amber" style={styles.card}>
      <Text role="heading" variant="cardTitle">
        {t('unsentWork.title', { count: items.length })}
      </Text>
      <Text variant="secondary" color="onSurfaceVariant">
        {message}
      </Text>
      <View style={styles.preview}>
        {items.slice(0, PREVIEW_COUNT).map((item) => (
          <View key={item.id}>
            <Text variant="secondary" weight="medium" numberOfLines={2}>
              {item.title}
            </Text>
            <Text variant="secondary" color="onSurfaceVariant" numberOfLines={1}>
              {item.content || item.context}
            </Text>
          </View>
        ))}
        {items.length > PREVIEW_COUNT && (
          <Text variant="secondary" color="onSurfaceVariant">
            {t('unsentWork.more', { count: items.length - PREVIEW_COUNT })}
          </Text>
        )}
      </View>
      <ButtonRow>
        <Button
          size="small"
          icon={faShareNodes}
          label={t('unsentWork.share')}
          isLoading={share.isRunning}
          onPress={share.runAction}
        />
        <Button
          size="small"
          variant="destructive"
          label={t('actions.delete')}
          isDisabled={share.isRunning}
          onPress={deletion.runAction}
        />
      </ButtonRow>
    </Card>
  );
}

function createStyles({ colors, radii, spacing }) {
  return {
    card: { gap: spacing.sm },
    preview: {
      gap: spacing.sm,
      marginVertical: spacing.xs,
      padding: spacing.md,
      borderRadius: radii.input,
      backgroundColor: colors.background,
    },
  };
}
