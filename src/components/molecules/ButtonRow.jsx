import { Children } from 'react';
import { View } from 'react-native';
import { useStyles } from '@hooks/layout/useStyles';

/** Buttons side by side. They wrap onto more lines when their labels do not fit. */
export function ButtonRow({ style, children }) {
  const styles = useStyles(createStyles);
  return (
    <View style={[styles.row, style]}>
      {Children.toArray(children).map((button) => (
        <View key={button.key} style={styles.cell}>
          {button}
        </View>
      ))}
    </View>
  );
}

function createStyles({ spacing }) {
  return {
    row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
    cell: { flexGrow: 1, maxWidth: '100%' },
  };
}
