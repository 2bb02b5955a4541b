import { faChevronDown } from '@fortawesome/free-solid-svg-icons/faChevronDown';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { Icon } from '@components/atoms/Icon';
import { Text } from '@components/atoms/Text';
import { useStyles } from '@hooks/layout/useStyles';

// About the content's bottom padding: with less than this out of view, everything has been read.
const END_TOLERANCE = 12;

/** Says that there is more below until the user scrolls, because phones hide the scroll bar at rest. */
export function HintedScrollView({ label, children }) {
  const { t } = useTranslation('signOff');
  const styles = useStyles(createStyles);
  const [viewportHeight, setViewportHeight] = useState(0);
  const [contentHeight, setContentHeight] = useState(0);
  const [hasScrolled, setHasScrolled] = useState(false);
  const isHintVisible = !hasScrolled && viewportHeight > 0 && contentHeight - viewportHeight > END_TOLERANCE;

  return (
    <View style={styles.frame}>
      <ScrollView
        aria-label={label}
        role="group"
        tabIndex={0}
        persistentScrollbar
        scrollEventThrottle={100}
        onLayout={({ nativeEvent }) => setViewportHeight(nativeEvent.layout.height)}
        onContentSizeChange={(_width, height) => setContentHeight(height)}
        onScroll={({ nativeEvent }) => setHasScrolled(nativeEvent.contentOffset.y > 0)}
      >
        {children}
      </ScrollView>
      {isHintVisible && (
        <View aria-hidden style={styles.hint}>
          <Text variant="caption" weight="semibold" color="inverseOnSurface" maxFontSizeMultiplier={1.2}>
            {t('summary.scrollHint')}
          </Text>
          <Icon icon={faChevronDown} size={10} color="inverseOnSurface" />
        </View>
      )}
    </View>
  );
}

function createStyles({ colors, radii, spacing }) {
  return {
    frame: { flexShrink: 1, overflow: 'hidden' },
    hint: {
      position: 'absolute',
      bottom: 6,
      alignSelf: 'center',
      flexDirection: 'row',
      alignItems: 'center',
      gap: 6,
      paddingHorizontal: spacing.md,
      paddingVertical: 3,
      borderRadius: radii.pill,
      backgroundColor: colors.inverseSurface,
      pointerEvents: 'none',
    },
  };
}
