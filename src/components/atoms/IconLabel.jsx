import { StyleSheet, View } from 'react-native';
import { Icon } from './Icon';
import { Text } from './Text';

/** A small icon followed by one line of text, such as the address on a card. `iconLabel` names an icon that adds meaning. */
export function IconLabel({
  icon,
  iconLabel,
  label,
  color = 'onSurfaceVariant',
  variant = 'secondary',
  weight,
  numberOfLines = 1,
}) {
  const iconElement = <Icon icon={icon} size={12} color={color} />;

  return (
    <View style={styles.row}>
      {iconLabel ? (
        <View role="img" aria-label={iconLabel}>
          {iconElement}
        </View>
      ) : (
        iconElement
      )}
      <Text variant={variant} weight={weight} color={color} numberOfLines={numberOfLines} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 6, flexShrink: 1 },
  label: { flexShrink: 1 },
});
