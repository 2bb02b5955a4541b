import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '@components/atoms/Icon';
import { Text } from '@components/atoms/Text';
import { Touchable } from '@components/atoms/Touchable';
import { useStyles } from '@hooks/layout/useStyles';
import { useUnsentCount } from '@hooks/sync/useSyncStatus';

const MAX_BADGE_COUNT = 99;

/** Reads `title`, `hasUnsentBadge` and `icon` (a FontAwesome definition) from each screen's options. */
export function BottomTabBar({ state, descriptors, navigation, insets }) {
  const styles = useStyles(createStyles);

  function selectTab(route) {
    // Lists listen for this event to scroll to the top.
    navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    navigation.navigate(route.name);
  }

  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {state.routes.map((route, index) => {
        const { options } = descriptors[route.key];
        const RouteTab = options.hasUnsentBadge ? TabWithUnsentBadge : Tab;
        return (
          <RouteTab
            key={route.key}
            options={options}
            isSelected={index === state.index}
            onPress={() => selectTab(route)}
          />
        );
      })}
    </View>
  );
}

function TabWithUnsentBadge(props) {
  return <Tab {...props} badgeCount={useUnsentCount()} />;
}

function Tab({ options: { title, icon }, badgeCount = 0, isSelected, onPress }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const color = isSelected ? 'primary' : 'onSurfaceSubtle';
  const label = badgeCount > 0 ? t('tabs.withUnsentChanges', { title, count: badgeCount }) : title;

  return (
    <Touchable role="tab" aria-label={label} aria-selected={isSelected} onPress={onPress} style={styles.tab}>
      <View style={[styles.pill, isSelected && styles.selectedPill]}>
        <Icon icon={icon} size={19} color={color} />
        {badgeCount > 0 && (
          <View style={styles.badge}>
            <Text variant="caption" weight="bold" color="onError" align="center" allowFontScaling={false}>
              {badgeCount > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : badgeCount}
            </Text>
          </View>
        )}
      </View>
      <Text
        variant="caption"
        weight={isSelected ? 'semibold' : 'medium'}
        color={color}
        numberOfLines={1}
        maxFontSizeMultiplier={1.2}
      >
        {title}
      </Text>
    </Touchable>
  );
}

function createStyles({ colors, radii, spacing }) {
  return {
    bar: {
      flexDirection: 'row',
      borderTopWidth: 1,
      borderTopColor: colors.outlineVariant,
      backgroundColor: colors.surface,
    },
    tab: { flex: 1, alignItems: 'center', gap: 2, paddingVertical: spacing.sm },
    pill: {
      width: 56,
      height: 30,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radii.pill,
      backgroundColor: colors.surface,
    },
    selectedPill: { backgroundColor: colors.primaryContainer },
    badge: {
      position: 'absolute',
      top: -4,
      left: 34,
      minWidth: 18,
      paddingHorizontal: 5,
      paddingVertical: 1,
      borderRadius: radii.pill,
      backgroundColor: colors.error,
    },
  };
}
