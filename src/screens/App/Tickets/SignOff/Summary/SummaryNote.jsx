import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '@components/atoms/Text';
import { Touchable } from '@components/atoms/Touchable';
import { PhotoThumbnail } from '@components/organisms/comments/PhotoTile';
import { useStyles } from '@hooks/layout/useStyles';

/** A public comment as the customer sees it. `onOpenPhoto` receives the parameters of the PhotoViewer route. */
export function SummaryNote({ note: { body, byline, photoKeys }, onOpenPhoto }) {
  const { t } = useTranslation('comments');
  const styles = useStyles(createStyles);

  return (
    <View style={styles.note}>
      <View accessible>
        <Text>{body}</Text>
        <Text variant="caption" color="onSurfaceSubtle">
          {byline}
        </Text>
      </View>
      {photoKeys.length > 0 && (
        <View style={styles.photos}>
          {photoKeys.map((photoKey, index) => (
            <Touchable
              key={photoKey}
              aria-label={t('photos.position', { number: index + 1, total: photoKeys.length })}
              onPress={() => onOpenPhoto({ photoKeys, photoKey })}
            >
              <PhotoThumbnail photoKey={photoKey} />
            </Touchable>
          ))}
        </View>
      )}
    </View>
  );
}

function createStyles({ spacing }) {
  return {
    note: { gap: spacing.sm, paddingBottom: spacing.xs },
    photos: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  };
}
