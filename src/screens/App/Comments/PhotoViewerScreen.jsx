import { faXmark } from '@fortawesome/free-solid-svg-icons/faXmark';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '@components/atoms/IconButton';
import { Text } from '@components/atoms/Text';
import { Touchable } from '@components/atoms/Touchable';
import { PhotoThumbnail } from '@components/organisms/comments/PhotoTile';
import { useStyles } from '@hooks/layout/useStyles';
import { FullSizePhoto } from './FullSizePhoto';

const STRIP_TILE_SIZE = 48;

export function PhotoViewerScreen({ navigation, route }) {
  const { photoKeys, photoKey: initialPhotoKey } = route.params;
  const { t } = useTranslation('comments');
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  const [shownKey, setShownKey] = useState(initialPhotoKey);
  const shownIndex = photoKeys.indexOf(shownKey);
  const title = t('photos.position', { number: shownIndex + 1, total: photoKeys.length });

  function showAdjacentPhoto(step) {
    setShownKey(photoKeys[shownIndex + step] ?? shownKey);
  }

  return (
    <View style={[styles.screen, { paddingTop: insets.top, paddingBottom: insets.bottom }]}>
      <View style={styles.bar}>
        <IconButton variant="appBar" icon={faXmark} label={t('actions.close')} onPress={navigation.goBack} />
        <Text role="heading" aria-live="polite" variant="barTitle" color="onAppBar">
          {title}
        </Text>
      </View>
      <FullSizePhoto key={shownKey} photoKey={shownKey} label={title} onSwipe={showAdjacentPhoto} />
      {photoKeys.length > 1 && (
        <View role="tablist" style={styles.strip}>
          {photoKeys.map((photoKey, index) => (
            <Touchable
              key={photoKey}
              role="tab"
              aria-label={t('photos.numbered', { number: index + 1 })}
              aria-selected={photoKey === shownKey}
              onPress={() => setShownKey(photoKey)}
              style={[styles.stripTile, photoKey === shownKey && styles.selectedTile]}
            >
              <PhotoThumbnail photoKey={photoKey} size={STRIP_TILE_SIZE} />
            </Touchable>
          ))}
        </View>
      )}
    </View>
  );
}

function createStyles({ colors, radii, spacing }) {
  return {
    screen: { flex: 1, backgroundColor: colors.photoBackground },
    bar: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, minHeight: 56, paddingHorizontal: spacing.xs },
    strip: { flexDirection: 'row', justifyContent: 'center', gap: spacing.xs, paddingVertical: spacing.lg },
    stripTile: { padding: 2, borderWidth: 2, borderColor: colors.transparent, borderRadius: radii.input + 4 },
    selectedTile: { borderColor: colors.onAppBar },
  };
}
