import { faCheck } from '@fortawesome/free-solid-svg-icons/faCheck';
import { View } from 'react-native';
import { useStyles } from '@hooks/layout/useStyles';
import { Icon } from './Icon';

/** The box alone. The row around it has the checkbox role and handles the press. */
export function CheckboxMark({ isChecked, isFaded }) {
  const styles = useStyles(createStyles);
  return (
    <View style={[styles.box, isChecked && styles.checked, isFaded && styles.faded]}>
      {isChecked && <Icon icon={faCheck} size={12} color="onPrimary" />}
    </View>
  );
}

function createStyles({ colors, radii }) {
  return {
    box: {
      width: 22,
      height: 22,
      alignItems: 'center',
      justifyContent: 'center',
      borderWidth: 2,
      borderColor: colors.outline,
      borderRadius: radii.small,
    },
    checked: { borderColor: colors.primary, backgroundColor: colors.primary },
    faded: { opacity: 0.5 },
  };
}
