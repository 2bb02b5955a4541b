import { View } from 'react-native';
import { Text } from '@components/atoms/Text';
import { useStyles } from '@hooks/useStyles';

/** A label and its figure. The label wraps, so the figure always stays visible. Other props go to both texts. */
export function SummaryLine({ label, detail, value, ...textProps }) {
  const styles = useStyles(createStyles);

  return (
    <View accessible style={styles.line}>
      <Text {...textProps} style={styles.label}>
        {label}
        {Boolean(detail) && (
          // No-break spaces keep the calculation on one line.
          <Text {...textProps} color="onSurfaceSubtle">{` (${detail.replaceAll(' ', '\u00a0')})`}</Text>
        )}
      </Text>
      <Text {...textProps} isTabular align="right" style={styles.value}>
        {value}
      </Text>
    </View>
  );
}

function createStyles({ spacing }) {
  return {
    line: { flexDirection: 'row', gap: spacing.md },
    label: { flex: 1 },
    value: { maxWidth: '60%' },
  };
}
