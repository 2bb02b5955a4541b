import { faArrowLeft } from '@fortawesome/free-solid-svg-icons/faArrowLeft';
import { faXmark } from '@fortawesome/free-solid-svg-icons/faXmark';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from '@components/atoms/Icon';
import { IconButton } from '@components/atoms/IconButton';
import { Text } from '@components/atoms/Text';
import { useStyles } from '@hooks/layout/useStyles';
import { OverflowMenu } from './overlays/OverflowMenu';

const MAX_TITLE_FONT_SCALE = 1.4;

/**
 * `variant` is "tab" (large title), "back", "close" or "plain" (no navigation button, optional `icon`).
 * `subtitleControl` is an element in the subtitle's position.
 */
export function AppBar({ variant = 'back', title, subtitle, subtitleControl, icon, actions, menuItems, children }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();

  const isTab = variant === 'tab';

  return (
    <View style={[styles.bar, { paddingTop: insets.top }]}>
      <View style={[styles.row, isTab && styles.tabRow, isTab && children && styles.tabRowAboveContent]}>
        {variant === 'back' && (
          <IconButton variant="appBar" icon={faArrowLeft} label={t('actions.back')} onPress={navigation.goBack} />
        )}
        {variant === 'close' && (
          <IconButton variant="appBar" icon={faXmark} label={t('actions.close')} onPress={navigation.goBack} />
        )}
        {icon && <Icon icon={icon} size={19} color="onAppBar" style={styles.icon} />}
        <View
          style={[styles.titles, !isTab && styles.barTitles, variant === 'plain' && !icon && styles.indentedTitles]}
        >
          {Boolean(title) && (
            <Text
              role="heading"
              variant={isTab ? 'title' : 'barTitle'}
              color="onAppBar"
              numberOfLines={1}
              maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}
            >
              {title}
            </Text>
          )}
          {Boolean(subtitle) && (
            <Text
              variant="secondary"
              color="onAppBarVariant"
              numberOfLines={1}
              maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}
            >
              {subtitle}
            </Text>
          )}
          {subtitleControl}
        </View>
        {actions}
        {menuItems && <OverflowMenu variant="appBar" title={title} items={menuItems} />}
      </View>
      {children && <View style={styles.content}>{children}</View>}
    </View>
  );
}

function createStyles({ colors, sizes, spacing }) {
  return {
    bar: { backgroundColor: colors.appBar },
    row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, minHeight: 56, paddingHorizontal: spacing.xs },
    tabRow: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingTop: spacing.md, paddingBottom: spacing.lg },
    tabRowAboveContent: { paddingBottom: 10 },
    icon: { width: sizes.touchTarget, alignItems: 'center' },
    titles: { flex: 1 },
    barTitles: { paddingVertical: spacing.sm, paddingRight: spacing.sm },
    indentedTitles: { paddingLeft: spacing.md },
    content: { paddingHorizontal: spacing.lg, paddingBottom: 14 },
  };
}
