import { View } from 'react-native';
import { useStyles } from '@hooks/layout/useStyles';

const CHART_HEIGHT = 18;
const MIN_BAR_HEIGHT = 4;

export function MiniBarChart({ values }) {
  const styles = useStyles(createStyles);
  const maxValue = Math.max(...values);

  return (
    <View style={styles.chart}>
      {values.map((value, index) => (
        <View
          key={index}
          style={
            value > 0
              ? [styles.bar, { height: Math.max(MIN_BAR_HEIGHT, (value / maxValue) * CHART_HEIGHT) }]
              : styles.emptyBar
          }
        />
      ))}
    </View>
  );
}

function createStyles({ colors }) {
  const bar = { flex: 1, borderRadius: 2 };
  return {
    chart: { flexDirection: 'row', alignItems: 'flex-end', gap: 3, height: CHART_HEIGHT },
    bar: { ...bar, backgroundColor: colors.primary },
    emptyBar: { ...bar, height: 2, backgroundColor: colors.outlineVariant },
  };
}
