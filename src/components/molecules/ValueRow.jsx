import { faChevronDown } from '@fortawesome/free-solid-svg-icons/faChevronDown';
import { View } from 'react-native';
import { Icon } from '@components/atoms/Icon';
import { Text } from '@components/atoms/Text';
import { Touchable } from '@components/atoms/Touchable';
import { useIsTextLarge } from '@hooks/layout/useIsTextLarge';
import { useStyles } from '@hooks/layout/useStyles';

/** A label on the left and a value on the right. `children` replace the `value` text, which still names the button. */
export function ValueRow({ icon, label, value, onPress, children }) {
  const styles = useStyles(createStyles);
  const isTextLarge = useIsTextLarge();
  const Container = onPress ? Touchable : View;
  const buttonProps = onPress && { onPress, 'aria-label': value ? `${label}: ${value}` : label };

  return (
    <Container style={styles.row} {...buttonProps}>
      {icon && <Icon icon={icon} style={styles.icon} />}
      <View style={isTextLarge ? styles.stackedTexts : styles.texts}>
        <Text color="onSurfaceVariant" style={!isTextLarge && styles.label}>
          {label}
        </Text>
        <View style={[styles.value, !isTextLarge && styles.valueBesideLabel]}>
          {children ?? (
            <Text weight="medium" align="right" style={styles.valueText}>
              {value}
            </Text>
          )}
        </View>
      </View>
      {onPress && <Icon icon={faChevronDown} size={12} />}
    </Container>
  );
}

function createStyles({ spacing }) {
  return {
    row: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.md,
      minHeight: 48,
      paddingHorizontal: spacing.lg,
      paddingVertical: spacing.sm,
    },
    icon: { width: 20, alignItems: 'center' },
    texts: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
    stackedTexts: { flex: 1 },
    label: { maxWidth: '50%' },
    value: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
    valueBesideLabel: { flex: 1, justifyContent: 'flex-end' },
    valueText: { flexShrink: 1 },
  };
}
