import { StyleSheet, View } from 'react-native';
import { useTheme } from '@context/ThemeContext';
import { Icon } from './Icon';

export function IconTile({ icon, tone = 'primary', size = 36 }) {
  const { tones } = useTheme();
  return (
    <View
      style={[styles.tile, { width: size, height: size, borderRadius: size * 0.28, backgroundColor: tones[tone].fill }]}
    >
      <Icon icon={icon} size={Math.round(size * 0.44)} color={tone} />
    </View>
  );
}

const styles = StyleSheet.create({ tile: { alignItems: 'center', justifyContent: 'center' } });
