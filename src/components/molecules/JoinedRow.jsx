import { View } from 'react-native';
import { useStyles } from '@hooks/layout/useStyles';

/** A row of a virtualized list. Consecutive rows look like one RowGroup. */
export function JoinedRow({ isFirst, isLast, children }) {
  const styles = useStyles(createStyles);
  return <View style={[styles.row, isFirst && styles.firstRow, isLast && styles.lastRow]}>{children}</View>;
}

function createStyles({ colors, radii }) {
  return {
    row: { borderWidth: 1, borderTopWidth: 0, borderColor: colors.outlineVariant, backgroundColor: colors.surface },
    firstRow: { borderTopWidth: 1, borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
    lastRow: { borderBottomLeftRadius: radii.card, borderBottomRightRadius: radii.card },
  };
}
