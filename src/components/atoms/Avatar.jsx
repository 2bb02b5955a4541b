import { StyleSheet, View } from 'react-native';
import { useTheme } from '@context/ThemeContext';
import { formatInitials } from '@formatters/display/textFormatters';
import { Text } from './Text';

const AVATAR_COLORS = {
  tonal: { fill: 'primaryContainer', content: 'primary' },
  surface: { fill: 'surface', content: 'primary' },
  appBar: { fill: 'appBarField', content: 'onAppBar' },
};

/** Decorative: put the name in the text or accessible label beside it. */
export function Avatar({ name, size = 32, shape = 'circle', variant = 'tonal' }) {
  const { colors } = useTheme();
  const { fill, content } = AVATAR_COLORS[variant];
  const borderRadius = size * (shape === 'circle' ? 0.5 : 0.28);
  const fontSize = Math.max(10, Math.round(size * 0.36));

  return (
    <View
      aria-hidden
      style={[styles.avatar, { width: size, height: size, borderRadius, backgroundColor: colors[fill] }]}
    >
      <Text weight="bold" color={content} allowFontScaling={false} style={{ fontSize, lineHeight: fontSize + 4 }}>
        {formatInitials(name ?? '')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ avatar: { alignItems: 'center', justifyContent: 'center' } });
