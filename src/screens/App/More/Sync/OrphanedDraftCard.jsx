import { useTranslation } from 'react-i18next';
import { Button } from '@components/atoms/Button';
import { Card } from '@components/atoms/Card';
import { Text } from '@components/atoms/Text';
import { CommentDraftCard } from '@components/organisms/comments/CommentDraftCard';
import { useAction } from '@hooks/actions/useAction';
import { useConfirmDeletion } from '@hooks/actions/useConfirmDeletion';
import { useStyles } from '@hooks/layout/useStyles';
import { useDraftCommands } from '@hooks/records/useCommentDraft';

/** A comment draft whose ticket or visit no longer exists. The user can open it to read and copy it, or delete it. */
export function OrphanedDraftCard({ draft }) {
  const { t } = useTranslation('sync');
  const styles = useStyles(createStyles);
  const confirmDeletion = useConfirmDeletion();
  const { discardDraft } = useDraftCommands();
  const deletion = useAction(deleteIfConfirmed);

  async function deleteIfConfirmed() {
    const isConfirmed = await confirmDeletion({
      title: t('orphanedDraft.deleteTitle'),
      message: t('orphanedDraft.deleteMessage'),
    });
    if (isConfirmed) await discardDraft(draft);
  }

  return (
    <Card stripeTone="red" style={styles.card}>
      <Text variant="secondary" color="onSurfaceVariant">
        {t(draft.parent.visitId ? 'orphanedDraft.visitMissing' : 'orphanedDraft.ticketMissing')}
      </Text>
      <CommentDraftCard parent={draft.parent} />
      <Button size="small" variant="destructive" label={t('orphanedDraft.delete')} onPress={deletion.runAction} />
    </Card>
  );
}

function createStyles({ spacing }) {
  return { card: { gap: spacing.sm } };
}
