import { View } from 'react-native';
import { useTheme } from '@context/ThemeContext';
import { useStyles } from '@hooks/layout/useStyles';
import { Touchable } from './Touchable';

/** `stripeTone` draws the status stripe and `fillTone` tints the card. With `onPress` the card is a button. */
export function Card({ stripeTone, fillTone, isPadded = true, onPress, style, children, ...viewProps }) {
  const { tones } = useTheme();
  const styles = useStyles(createStyles);
  const Container = onPress ? Touchable : View;
  const fillStyle = fillTone && { backgroundColor: tones[fillTone].fill, borderColor: tones[fillTone].fill };

  return (
    <Container onPress={onPress} style={[styles.card, isPadded && styles.padded, fillStyle, style]} {...viewProps}>
      {stripeTone && <View style={[styles.stripe, { backgroundColor: tones[stripeTone].text }]} />}
      {children}
    </Container>
  );
}

function createStyles({ colors, radii, shadows, spacing }) {
  return {
    card: {
      ...shadows.card,
      overflow: 'hidden',
      borderWidth: 1,
      borderColor: colors.outlineVariant,
      borderRadius: radii.card,
      backgroundColor: colors.surface,
    },
    padded: { paddingHorizontal: spacing.lg, paddingVertical: 14 },
    stripe: { position: 'absolute', top: 0, bottom: 0, left: 0, width: 4 },
  };
}
