import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CheckboxMark } from '@components/atoms/CheckboxMark';
import { Text } from '@components/atoms/Text';
import { Touchable } from '@components/atoms/Touchable';
import { PhotoThumbnail } from '@components/organisms/comments/PhotoTile';
import { useStyles } from '@hooks/layout/useStyles';

/** A public comment with a checkbox for itself and for each photo. `onToggle` receives `commentId` or a photo key. */
export function ReviewNote({ commentId, note: { body, byline, photoKeys }, excludedIds, onToggle }) {
  const { t } = useTranslation('signOff');
  const styles = useStyles(createStyles);
  const isIncluded = !excludedIds.includes(commentId);

  return (
    <View style={styles.note}>
      <Touchable
        role="checkbox"
        aria-checked={isIncluded}
        aria-label={t('review.includeNote', { body })}
        onPress={() => onToggle(commentId)}
        style={styles.comment}
      >
        <CheckboxMark isChecked={isIncluded} />
        <View style={styles.texts}>
          <Text color={isIncluded ? 'onSurface' : 'onSurfaceSubtle'} style={!isIncluded && styles.excludedText}>
            {body}
          </Text>
          <Text variant="caption" color="onSurfaceSubtle">
            {isIncluded ? byline : t('review.leftOut')}
          </Text>
        </View>
      </Touchable>
      {isIncluded && photoKeys.length > 0 && (
        <View style={styles.photos}>
          {photoKeys.map((photoKey, index) => (
            <ReviewPhoto
              key={photoKey}
              photoKey={photoKey}
              label={t('review.includePhoto', { number: index + 1, total: photoKeys.length })}
              isIncluded={!excludedIds.includes(photoKey)}
              onToggle={onToggle}
            />
          ))}
        </View>
      )}
    </View>
  );
}

function ReviewPhoto({ photoKey, label, isIncluded, onToggle }) {
  const styles = useStyles(createStyles);

  return (
    <Touchable role="checkbox" aria-checked={isIncluded} aria-label={label} onPress={() => onToggle(photoKey)}>
      <View style={!isIncluded && styles.excludedPhoto}>
        <PhotoThumbnail photoKey={photoKey} />
      </View>
      <View style={styles.photoMark}>
        <CheckboxMark isChecked={isIncluded} />
      </View>
    </Touchable>
  );
}

function createStyles({ colors, radii, sizes, spacing }) {
  return {
    note: { gap: spacing.xs, paddingBottom: spacing.xs },
    comment: { flexDirection: 'row', gap: spacing.md, minHeight: sizes.touchTarget },
    texts: { flex: 1 },
    excludedText: { textDecorationLine: 'line-through' },
    // Starts below the text, beside the comment's checkbox.
    photos: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, paddingLeft: 22 + spacing.md },
    excludedPhoto: { opacity: 0.3 },
    photoMark: {
      position: 'absolute',
      top: spacing.xs,
      left: spacing.xs,
      padding: 1,
      borderRadius: radii.small + 1,
      backgroundColor: colors.surface,
    },
  };
}
