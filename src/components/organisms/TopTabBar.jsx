import { View } from 'react-native';
import { Text } from '@components/atoms/Text';
import { Touchable } from '@components/atoms/Touchable';
import { OfflineStrip } from '@components/molecules/OfflineStrip';
import { useStyles } from '@hooks/useStyles';

/** The `tabBar` of a material top tab navigator, with the offline strip below it. Labels come from `options.title`. */
export function TopTabBar({ state, descriptors, navigation }) {
  const styles = useStyles(createStyles);

  return (
    <>
      <View role="tablist" style={styles.bar}>
        {state.routes.map((route, index) => {
          const isSelected = index === state.index;
          return (
            <Touchable
              key={route.key}
              role="tab"
              aria-selected={isSelected}
              onPress={() => navigation.navigate(route.name)}
              style={styles.tab}
            >
              <Text
                variant="label"
                color={isSelected ? 'primary' : 'onSurfaceSubtle'}
                align="center"
                numberOfLines={2}
                maxFontSizeMultiplier={1.4}
              >
                {descriptors[route.key].options.title}
              </Text>
              {isSelected && <View style={styles.indicator} />}
            </Touchable>
          );
        })}
      </View>
      <OfflineStrip />
    </>
  );
}

function createStyles({ colors, spacing }) {
  return {
    bar: {
      flexDirection: 'row',
      borderBottomWidth: 1,
      borderBottomColor: colors.outlineVariant,
      backgroundColor: colors.surface,
    },
    tab: { flexGrow: 1, flexShrink: 1, justifyContent: 'center', minHeight: 46, padding: spacing.xs },
    indicator: { position: 'absolute', left: 0, right: 0, bottom: -1, height: 3, backgroundColor: colors.primary },
  };
}
