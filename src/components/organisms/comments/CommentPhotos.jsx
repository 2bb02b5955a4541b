import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ProgressBar } from '@components/atoms/ProgressBar';
import { Text } from '@components/atoms/Text';
import { Touchable } from '@components/atoms/Touchable';
import { useStyles } from '@hooks/layout/useStyles';
import { useUploadProgress } from '@hooks/sync/useUploadProgress';
import { PhotoThumbnail } from './PhotoTile';

export function CommentPhotos({ comment }) {
  const { t } = useTranslation('comments');
  const styles = useStyles(createStyles);
  const navigation = useNavigation();
  const { photoKeys } = comment;

  return (
    <>
      <View style={styles.photos}>
        {photoKeys.map((photoKey, index) => (
          <Touchable
            key={photoKey}
            aria-label={t('photos.position', { number: index + 1, total: photoKeys.length })}
            onPress={() => navigation.navigate('PhotoViewer', { photoKeys, photoKey })}
          >
            <PhotoThumbnail photoKey={photoKey} />
          </Touchable>
        ))}
      </View>
      {comment.syncState === 'pending' && <UploadProgress commentId={comment.id} />}
    </>
  );
}

function UploadProgress({ commentId }) {
  const { t } = useTranslation('comments');
  const styles = useStyles(createStyles);
  const progress = useUploadProgress(commentId);

  if (!progress) {
    return null;
  }
  const label = t('photos.sending', { number: progress.photoNumber, total: progress.photoCount });
  return (
    <View style={styles.progress}>
      <ProgressBar progress={progress.fraction} label={label} style={styles.track} />
      <Text aria-hidden variant="caption" color="onSurfaceVariant">
        {label}
      </Text>
    </View>
  );
}

function createStyles({ colors, spacing }) {
  return {
    photos: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
    track: { borderWidth: 1, borderColor: colors.outline, backgroundColor: colors.surface },
    progress: { gap: spacing.xs, marginTop: spacing.xs },
  };
}
