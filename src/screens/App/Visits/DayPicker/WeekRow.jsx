import { View } from 'react-native';
import { WEEK_DAY_COUNT } from '@calculations/calendarDays';
import { useStyles } from '@hooks/layout/useStyles';

/** A row of seven days. On a narrow screen it extends into its parent's padding, so that each stays a full target. */
export function WeekRow(viewProps) {
  const styles = useStyles(createStyles);
  return <View style={styles.row} {...viewProps} />;
}

function createStyles({ sizes }) {
  return {
    row: { flexDirection: 'row', alignSelf: 'center', width: '100%', minWidth: WEEK_DAY_COUNT * sizes.touchTarget },
  };
}
