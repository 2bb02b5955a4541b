import { faImage } from '@fortawesome/free-solid-svg-icons/faImage';
import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { Icon } from '@components/atoms/Icon';
import { Notice } from '@components/molecules/Notice';
import { useTheme } from '@context/ThemeContext';
import { useStyles } from '@hooks/layout/useStyles';
import { useImageUri } from '@hooks/records/useImageUri';
import { ZoomableView } from './ZoomableView';

/** Shows the cached thumbnail until the photo is downloaded, and also when it cannot be. */
export function FullSizePhoto({ photoKey, label, onSwipe }) {
  const { t } = useTranslation('comments');
  const { colors } = useTheme();
  const styles = useStyles(createStyles);
  const photoQuery = useImageUri(photoKey, 'photo');
  const { data: thumbnailUri } = useImageUri(photoKey, 'thumbnail');
  const uri = photoQuery.data ?? thumbnailUri;
  const hasFailed = !photoQuery.data && !photoQuery.isFetching;

  return (
    <View style={styles.area}>
      <ZoomableView onSwipe={onSwipe}>
        {uri ? (
          // The label is on the frame, because the image keeps the thumbnail mounted until the photo has loaded.
          <View role="img" accessible aria-label={label} style={styles.image}>
            {/* Downscaling to the view's size would blur the photo when it is zoomed. */}
            <Image
              source={{ uri }}
              contentFit="contain"
              allowDownscaling={false}
              cachePolicy="none"
              accessibilityLabel=""
              style={styles.image}
            />
          </View>
        ) : (
          <Icon icon={faImage} size={48} color="outline" style={styles.placeholder} />
        )}
      </ZoomableView>
      {!photoQuery.data && photoQuery.isFetching && (
        <ActivityIndicator aria-label={t('states.loading')} color={colors.onAppBar} style={styles.status} />
      )}
      {hasFailed && (
        <Notice
          type="neutral"
          message={t(uri ? 'viewer.previewOnly' : 'viewer.unavailable')}
          actionLabel={t('actions.retry')}
          onAction={photoQuery.refetch}
          style={styles.status}
        />
      )}
    </View>
  );
}

function createStyles({ spacing }) {
  return {
    area: { flex: 1 },
    image: { flex: 1 },
    placeholder: { flex: 1, alignItems: 'center', justifyContent: 'center' },
    status: { position: 'absolute', left: spacing.lg, right: spacing.lg, bottom: spacing.sm },
  };
}
