import { View } from 'react-native';
import { useStyles } from '@hooks/layout/useStyles';
import { ListRow } from './ListRow';

/** The whole row is the switch, so the touch target is larger than a native Switch. */
export function SwitchRow({ label, isOn, onChange, ...rowProps }) {
  const styles = useStyles(createStyles);
  const track = (
    <View style={[styles.track, isOn && styles.trackOn]}>
      <View style={[styles.thumb, isOn && styles.thumbOn]} />
    </View>
  );

  return (
    <ListRow
      role="switch"
      aria-checked={isOn}
      aria-label={label}
      title={label}
      trailing={track}
      hasChevron={false}
      onPress={() => onChange(!isOn)}
      {...rowProps}
    />
  );
}

function createStyles({ colors, radii }) {
  return {
    track: { width: 48, padding: 3, borderRadius: radii.pill, backgroundColor: colors.outline },
    trackOn: { alignItems: 'flex-end', backgroundColor: colors.primary },
    thumb: { width: 22, height: 22, borderRadius: radii.pill, backgroundColor: colors.paper },
    thumbOn: { backgroundColor: colors.onPrimary },
  };
}
