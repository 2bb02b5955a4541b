import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { useTheme } from '@context/ThemeContext';

/** A dashed route from the screen's edge to a pin. */
export function RouteDrawing() {
  const { colors } = useTheme();

  return (
    <View aria-hidden style={styles.frame}>
      <Svg width="100%" height="100%" viewBox="0 0 390 110" preserveAspectRatio="xMinYMax meet">
        <Path
          d="M0 92C62 88 82 46 138 46S214 69 254 69C280 69 300 57 316 44"
          fill="none"
          stroke={colors.onAppBarVariant}
          strokeOpacity={0.45}
          strokeWidth={3}
          strokeLinecap="round"
          strokeDasharray="4 10"
        />
        <Path d="M328 6a12 12 0 0 0-12 12c0 8 12 21 12 21s12-13 12-21a12 12 0 0 0-12-12z" fill={colors.accent} />
        <Circle cx={328} cy={18} r={4} fill={colors.appBar} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ frame: { width: '100%', maxHeight: 140, aspectRatio: 390 / 110 } });
