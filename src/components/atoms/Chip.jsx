import { View } from 'react-native';
import { useTheme } from '@context/ThemeContext';
import { useStyles } from '@hooks/layout/useStyles';
import { Icon } from './Icon';
import { Text } from './Text';

export function Chip({ label, tone = 'gray', icon }) {
  const { tones } = useTheme();
  const styles = useStyles(createStyles);

  return (
    <View style={[styles.chip, { backgroundColor: tones[tone].fill }]}>
      {icon && <Icon icon={icon} size={11} color={tone} />}
      <Text variant="caption" weight="semibold" color={tone} numberOfLines={1} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

function createStyles({ radii, spacing }) {
  return {
    chip: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: 5,
      maxWidth: '100%',
      paddingHorizontal: 10,
      paddingVertical: spacing.xs,
      borderRadius: radii.pill,
    },
    label: { flexShrink: 1 },
  };
}
