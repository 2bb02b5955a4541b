import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useTheme } from '@context/ThemeContext';
import { getThemeColor } from '@themes/theme';

// Font Awesome 7 draws some icons this far above and below their nominal height.
const VERTICAL_OVERFLOW = 32;

/**
 * Decorative: the control or text beside it carries the accessible name. It draws the definition's path itself,
 * because FontAwesomeIcon builds and converts an abstract element tree on every render.
 */
export const Icon = memo(function Icon({ icon, size = 16, color = 'onSurfaceSubtle', style }) {
  const theme = useTheme();
  const [width, height, , , pathData] = icon.icon;
  const viewBox = `0 ${-VERTICAL_OVERFLOW} ${width} ${height + 2 * VERTICAL_OVERFLOW}`;
  const drawing = (
    <Svg aria-hidden width={size} height={size} viewBox={viewBox} style={styles.drawing}>
      <Path d={pathData} fill={getThemeColor(theme, color)} />
    </Svg>
  );

  return style ? <View style={style}>{drawing}</View> : drawing;
});

const styles = StyleSheet.create({ drawing: { flexShrink: 0 } });
