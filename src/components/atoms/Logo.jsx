import Svg, { Circle, Path, Rect } from 'react-native-svg';
import { useTheme } from '@context/ThemeContext';

/** The drawing of assets/logo.svg. Decorative: put the app's name beside it. */
export function Logo({ size }) {
  const { colors } = useTheme();

  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 64 64">
      <Rect width={64} height={64} rx={16} fill={colors.accent} />
      <Path
        d="M12 24l10 21 10-16 9 16 7-17"
        fill="none"
        stroke={colors.brand}
        strokeWidth={6}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      <Circle cx={51.5} cy={18.5} r={4.5} fill={colors.brand} />
    </Svg>
  );
}
