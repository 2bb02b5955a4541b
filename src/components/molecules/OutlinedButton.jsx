import { faChevronDown } from '@fortawesome/free-solid-svg-icons/faChevronDown';
import { faXmark } from '@fortawesome/free-solid-svg-icons/faXmark';
import { useTranslation } from 'react-i18next';
import { Icon } from '@components/atoms/Icon';
import { IconButton } from '@components/atoms/IconButton';
import { Text } from '@components/atoms/Text';
import { Touchable } from '@components/atoms/Touchable';
import { useStyles } from '@hooks/layout/useStyles';
import { FieldFrame } from './FieldFrame';

/** A field whose value is chosen in a sheet or picker. */
export function OutlinedButton({
  label,
  accessibleLabel = label,
  valueText,
  placeholder,
  icon = faChevronDown,
  error,
  hint,
  isInvalid,
  isDisabled,
  onPress,
  onClear,
  style,
}) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const canClear = Boolean(onClear && valueText) && !isDisabled;

  return (
    <FieldFrame label={label} error={error} hint={hint} isInvalid={isInvalid} style={style}>
      <Touchable
        aria-label={valueText ? `${accessibleLabel}: ${valueText}` : accessibleLabel}
        disabled={isDisabled}
        // Only an empty field is dimmed, so that a locked value stays readable.
        isDisabled={isDisabled && !valueText}
        onPress={() => onPress()}
        style={styles.target}
      >
        <Text
          variant="input"
          color={valueText && !isDisabled ? 'onSurface' : 'onSurfaceSubtle'}
          numberOfLines={2}
          style={styles.value}
        >
          {valueText || placeholder}
        </Text>
        {!canClear && <Icon icon={icon} size={14} />}
      </Touchable>
      {canClear && (
        <IconButton icon={faXmark} label={t('actions.clearField', { label: accessibleLabel })} onPress={onClear} />
      )}
    </FieldFrame>
  );
}

function createStyles({ spacing }) {
  return {
    target: {
      flexGrow: 1,
      flexShrink: 1,
      alignSelf: 'stretch',
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.sm,
      paddingHorizontal: 15,
      paddingVertical: spacing.md,
    },
    value: { flexGrow: 1, flexShrink: 1 },
  };
}
