import { FontAwesomeIcon } from '@fortawesome/react-native-fontawesome';
import { memo } from 'react';
import { View } from 'react-native';
import { useTheme } from '@context/ThemeContext';
import { getThemeColor } from '@themes/theme';

/** Decorative: the control or text beside it carries the accessible name. */
export const Icon = memo(function Icon({ icon, size = 16, color = 'onSurfaceSubtle', style }) {
  const theme = useTheme();
  return (
    <View aria-hidden style={style}>
      <FontAwesomeIcon icon={icon} size={size} color={getThemeColor(theme, color)} />
    </View>
  );
});
