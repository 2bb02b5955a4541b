import { faEye } from '@fortawesome/free-solid-svg-icons/faEye';
import { faLock } from '@fortawesome/free-solid-svg-icons/faLock';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Avatar } from '@components/atoms/Avatar';
import { Card } from '@components/atoms/Card';
import { Chip } from '@components/atoms/Chip';
import { Text } from '@components/atoms/Text';
import { SyncMark } from '@components/molecules/StatusChips';
import { useFormatters } from '@hooks/formatting/useFormatters';
import { useStyles } from '@hooks/layout/useStyles';
import { useFormatMemberName } from '@hooks/records/useMembers';
import { CommentPhotos } from './CommentPhotos';

export function CommentCard({ comment }) {
  const { t } = useTranslation('comments');
  const styles = useStyles(createStyles);
  const { formatDayAndTime } = useFormatters();
  const formatMemberName = useFormatMemberName();
  const authorName = formatMemberName(comment.authorId);
  const { internal } = comment;

  return (
    <Card role="article" fillTone={internal ? 'amber' : undefined} style={styles.card}>
      <View style={styles.header}>
        <Avatar name={authorName} variant={internal ? 'surface' : 'tonal'} />
        <View style={styles.author}>
          <Text variant="label" numberOfLines={1}>
            {authorName}
          </Text>
          <View style={styles.details}>
            <Text variant="caption" color="onSurfaceVariant">
              {formatDayAndTime(comment.createdAt)}
            </Text>
            <SyncMark syncState={comment.syncState} />
          </View>
        </View>
        {internal ? (
          <Chip label={t('words.internal')} icon={faLock} tone="amber" />
        ) : (
          <Chip label={t('words.public')} icon={faEye} tone="blue" />
        )}
      </View>
      <Text selectable>{comment.body}</Text>
      {comment.photoKeys.length > 0 && <CommentPhotos comment={comment} />}
    </Card>
  );
}

function createStyles({ spacing }) {
  return {
    card: { gap: spacing.sm },
    header: { flexDirection: 'row', alignItems: 'center', gap: 10 },
    author: { flex: 1 },
    details: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
  };
}
