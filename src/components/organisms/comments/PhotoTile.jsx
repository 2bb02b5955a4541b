import { faImage } from '@fortawesome/free-solid-svg-icons/faImage';
import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@components/atoms/Icon';
import { useStyles } from '@hooks/layout/useStyles';
import { useImageUri } from '@hooks/records/useImageUri';

export const PHOTO_TILE_SIZE = 76;

/** A square crop of a photo, or a placeholder until there is a `uri`. */
export function PhotoTile({ uri, label = '', size = PHOTO_TILE_SIZE }) {
  const styles = useStyles(createStyles);

  return (
    <View style={[styles.tile, { width: size, height: size }]}>
      <Icon icon={faImage} size={20} />
      {uri && (
        <Image
          source={{ uri }}
          recyclingKey={uri}
          cachePolicy="memory"
          accessible={label !== ''}
          accessibilityLabel={label}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

export function PhotoThumbnail({ photoKey, size }) {
  const { data: uri } = useImageUri(photoKey, 'thumbnail');
  return <PhotoTile uri={uri} size={size} />;
}

function createStyles({ colors, radii }) {
  return {
    tile: {
      alignItems: 'center',
      justifyContent: 'center',
      overflow: 'hidden',
      borderRadius: radii.input,
      backgroundColor: colors.surfaceVariant,
    },
  };
}
