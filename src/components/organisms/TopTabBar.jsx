import { View } from 'react-native';
import { Text } from '@components/atoms/Text';
import { Touchable } from '@components/atoms/Touchable';
import { OfflineStrip } from '@components/molecules/OfflineStrip';
import { useStyles } from '@hooks/layout/useStyles';

/**
 * Tabs below the app bar, with the offline strip below them.
 * @param {{ tabs: { value: string, label: string }[] }} props
 */
export function TopTabBar({ tabs, value, onChange }) {
  const styles = useStyles(createStyles);

  return (
    <>
      <View role="tablist" style={styles.bar}>
        {tabs.map((tab) => {
          const isSelected = tab.value === value;
          return (
            <Touchable
              key={tab.value}
              role="tab"
              aria-selected={isSelected}
              onPress={() => onChange(tab.value)}
              style={styles.tab}
            >
              <Text
                variant="label"
                color={isSelected ? 'primary' : 'onSurfaceSubtle'}
                align="center"
                numberOfLines={1}
                adjustsFontSizeToFit
                maxFontSizeMultiplier={1.4}
              >
                {tab.label}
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
