import { Image } from 'expo-image';
import { useState } from 'react';
import { View } from 'react-native';
import { Avatar } from '@components/atoms/Avatar';
import { Text } from '@components/atoms/Text';
import { useStyles } from '@hooks/layout/useStyles';
import { useImageUri } from '@hooks/records/useImageUri';

const LOGO_HEIGHT = 44;
const MAX_LOGO_ASPECT_RATIO = 2;

export function Letterhead({ deskName, logoKey, contactLines }) {
  const styles = useStyles(createStyles);
  const initials = <Avatar name={deskName} size={LOGO_HEIGHT} shape="square" />;

  return (
    <View accessible style={styles.letterhead}>
      {logoKey ? <DeskLogo logoKey={logoKey} fallback={initials} /> : initials}
      <View style={styles.texts}>
        <Text variant="cardTitle">{deskName}</Text>
        {contactLines.map((line, index) => (
          <Text key={index} variant="caption" color="onSurfaceSubtle">
            {line}
          </Text>
        ))}
      </View>
    </View>
  );
}

function DeskLogo({ logoKey, fallback }) {
  const styles = useStyles(createStyles);
  const { data: uri } = useImageUri(logoKey, 'thumbnail');
  const [aspectRatio, setAspectRatio] = useState(1);

  if (!uri) return fallback;
  return (
    <Image
      source={{ uri }}
      contentFit="contain"
      cachePolicy="memory"
      accessibilityLabel=""
      onLoad={({ source }) =>
        setAspectRatio(Math.min(Math.max(source.width / source.height, 1), MAX_LOGO_ASPECT_RATIO))
      }
      style={[styles.logo, { width: LOGO_HEIGHT * aspectRatio }]}
    />
  );
}

function createStyles({ colors, radii, spacing }) {
  return {
    letterhead: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
    // A logo with transparency is made for white paper, and could vanish on the dark surface.
    logo: { height: LOGO_HEIGHT, borderRadius: radii.input, backgroundColor: colors.paper },
    texts: { flex: 1 },
  };
}
