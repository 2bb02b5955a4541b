import { View } from 'react-native';
import { useTheme } from '@context/ThemeContext';

export function Skeleton({ width = '100%', height = 12, style }) {
  const { colors, radii } = useTheme();
  return <View style={[{ width, height, borderRadius: radii.small, backgroundColor: colors.surfaceVariant }, style]} />;
}
