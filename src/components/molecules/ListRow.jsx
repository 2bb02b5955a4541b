import { faChevronRight } from '@fortawesome/free-solid-svg-icons/faChevronRight';
import { View } from 'react-native';
import { Icon } from '@components/atoms/Icon';
import { Text } from '@components/atoms/Text';
import { Touchable } from '@components/atoms/Touchable';
import { useIsTextLarge } from '@hooks/layout/useIsTextLarge';
import { useStyles } from '@hooks/layout/useStyles';

/**
 * `trailing` is content inside the pressable area. `actions` holds buttons, which sit outside it
 * because screen readers cannot reach a button nested in another. `status` holds chips, which move from the
 * trailing position to below the texts when text is large.
 */
export function ListRow({
  icon,
  leading,
  label,
  title,
  titleColor,
  subtitle,
  numberOfLines,
  status,
  trailing,
  actions,
  onPress,
  hasChevron = Boolean(onPress) && !actions,
  children,
  ...contentProps
}) {
  const styles = useStyles(createStyles);
  const isTextLarge = useIsTextLarge();
  const Content = onPress ? Touchable : View;

  return (
    <View style={styles.row}>
      <Content onPress={onPress} style={[styles.content, actions && styles.contentBeforeActions]} {...contentProps}>
        {icon && <Icon icon={icon} color={titleColor} style={styles.icon} />}
        {leading}
        <View style={styles.texts}>
          {Boolean(label) && (
            <Text variant="caption" color="onSurfaceSubtle">
              {label}
            </Text>
          )}
          <Text weight="medium" color={titleColor} numberOfLines={numberOfLines}>
            {title}
          </Text>
          {Boolean(subtitle) && (
            <Text variant="secondary" color="onSurfaceSubtle" numberOfLines={numberOfLines}>
              {subtitle}
            </Text>
          )}
          {isTextLarge && status && <View style={styles.stackedStatus}>{status}</View>}
          {children}
        </View>
        {!isTextLarge && status}
        {trailing}
        {hasChevron && <Icon icon={faChevronRight} size={12} />}
      </Content>
      {actions && <View style={styles.actions}>{actions}</View>}
    </View>
  );
}

function createStyles({ spacing }) {
  return {
    row: { flexDirection: 'row', alignItems: 'center' },
    content: {
      flex: 1,
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.md,
      minHeight: 52,
      paddingHorizontal: spacing.lg,
      paddingVertical: 11,
    },
    contentBeforeActions: { paddingRight: spacing.sm },
    icon: { width: 20, alignItems: 'center' },
    texts: { flex: 1 },
    stackedStatus: { flexDirection: 'row', marginTop: spacing.xs },
    actions: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, paddingRight: spacing.md },
  };
}
