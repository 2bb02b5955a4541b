import { View } from 'react-native';
import { useTheme } from '@context/ThemeContext';

export function Divider({ style }) {
  const { colors } = useTheme();
  return <View style={[{ height: 1, backgroundColor: colors.outlineVariant }, style]} />;
}
