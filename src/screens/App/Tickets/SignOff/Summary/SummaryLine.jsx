import { View } from 'react-native';
import { Text } from '@components/atoms/Text';
import { useIsTextLarge } from '@hooks/layout/useIsTextLarge';
import { useStyles } from '@hooks/layout/useStyles';

/**
 * A label and its figure. The label wraps, so the figure always stays visible, and `detail` has the full width below
 * them, so that no number in it breaks. In large text the figure has a line of its own. Other props go to the label and
 * the figure.
 */
export function SummaryLine({ label, detail, value, ...textProps }) {
  const styles = useStyles(createStyles);
  const isStacked = useIsTextLarge();

  return (
    <View accessible>
      <View style={!isStacked && styles.line}>
        <Text {...textProps} style={!isStacked && styles.label}>
          {label}
        </Text>
        <Text {...textProps} isTabular align="right" style={!isStacked && styles.value}>
          {value}
        </Text>
      </View>
      {Boolean(detail) && (
        <Text variant="caption" color="onSurfaceSubtle" isTabular>
          {detail}
        </Text>
      )}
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
