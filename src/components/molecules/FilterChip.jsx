import { faXmark } from '@fortawesome/free-solid-svg-icons/faXmark';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '@components/atoms/Icon';
import { Text } from '@components/atoms/Text';
import { Touchable } from '@components/atoms/Touchable';
import { useStyles } from '@hooks/layout/useStyles';

/** A button, or a toggle when `role` is "checkbox" or "radio". `onClear` adds a remove button. */
export function FilterChip({ label, icon, isSelected = false, role = 'button', onPress, onClear }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const color = isSelected ? 'primary' : 'onSurfaceVariant';

  return (
    <View style={styles.chip}>
      <View style={[styles.pill, isSelected && styles.selectedPill]} />
      <Touchable
        role={role}
        aria-label={label}
        aria-checked={role === 'button' ? undefined : isSelected}
        onPress={() => onPress()}
        style={[styles.target, onClear && styles.targetBeforeClear]}
      >
        {icon && <Icon icon={icon} size={13} color={color} />}
        <Text variant="secondary" weight="semibold" color={color} numberOfLines={1} style={styles.label}>
          {label}
        </Text>
      </Touchable>
      {onClear && (
        <Touchable aria-label={t('actions.removeFilter', { label })} onPress={() => onClear()} style={styles.clear}>
          <Icon icon={faXmark} size={12} color={color} />
        </Touchable>
      )}
    </View>
  );
}

function createStyles({ colors, radii, sizes, spacing }) {
  const target = {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  };
  return {
    chip: { flexDirection: 'row', maxWidth: 280 },
    pill: {
      position: 'absolute',
      top: spacing.xs,
      bottom: spacing.xs,
      left: 0,
      right: 0,
      borderWidth: 1,
      borderColor: colors.outlineVariant,
      borderRadius: radii.pill,
      backgroundColor: colors.surface,
    },
    selectedPill: { borderColor: colors.primary, backgroundColor: colors.primaryContainer },
    target: {
      ...target,
      flexShrink: 1,
      flexDirection: 'row',
      gap: 6,
      paddingHorizontal: 14,
      paddingVertical: spacing.sm,
    },
    targetBeforeClear: { paddingRight: 0 },
    label: { flexShrink: 1 },
    clear: { ...target, marginLeft: -spacing.sm },
  };
}
