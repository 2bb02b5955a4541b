import { View } from 'react-native';
import { useStyles } from '@hooks/layout/useStyles';

export function Divider() {
  return <View style={useStyles(createStyles).divider} />;
}

function createStyles({ colors }) {
  return { divider: { height: 1, backgroundColor: colors.outlineVariant } };
}
