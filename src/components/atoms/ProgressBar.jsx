import { View } from 'react-native';
import { useTheme } from '@context/ThemeContext';
import { useStyles } from '@hooks/layout/useStyles';

/** `progress` is a fraction from 0 to 1; values outside that range are clamped. */
export function ProgressBar({ progress, label, tone = 'primary', style }) {
  const { tones } = useTheme();
  const styles = useStyles(createStyles);
  const percent = Math.round(Math.min(Math.max(progress, 0), 1) * 100);

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.track, style]}
    >
      <View style={[styles.fill, { width: `${percent}%`, backgroundColor: tones[tone].text }]} />
    </View>
  );
}

function createStyles({ colors, radii }) {
  return {
    track: { height: 6, overflow: 'hidden', borderRadius: radii.pill, backgroundColor: colors.surfaceVariant },
    fill: { height: '100%', borderRadius: radii.pill },
  };
}
