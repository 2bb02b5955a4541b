import { faXmark } from '@fortawesome/free-solid-svg-icons/faXmark';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, Easing, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '@components/atoms/IconButton';
import { Text } from '@components/atoms/Text';
import { useStyles } from '@hooks/useStyles';
import { Overlay } from './Overlay';

const SLIDE_DISTANCE = 120;
const SLIDE_DURATION_MS = 200;

/** The layout that BottomSheet and FormSheet share. Render it inside a Portal. */
export function SheetFrame({ title, onDismiss, footer, isScrollable = true, isPadded = true, children }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  const [translateY] = useState(() => new Animated.Value(SLIDE_DISTANCE));

  useEffect(() => {
    const animation = Animated.timing(translateY, {
      toValue: 0,
      duration: SLIDE_DURATION_MS,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: true,
    });
    animation.start();
    return () => animation.stop();
  }, [translateY]);

  return (
    <Overlay label={title} position="bottom" onDismiss={onDismiss}>
      <Animated.View style={[styles.sheet, { paddingBottom: insets.bottom, transform: [{ translateY }] }]}>
        <View style={styles.header}>
          <Text role="heading" variant="barTitle" numberOfLines={2} style={styles.title}>
            {title}
          </Text>
          <IconButton icon={faXmark} label={t('actions.close')} onPress={onDismiss} />
        </View>
        {isScrollable ? (
          <ScrollView
            keyboardShouldPersistTaps="handled"
            alwaysBounceVertical={false}
            contentContainerStyle={[styles.content, isPadded && styles.paddedContent]}
          >
            {children}
          </ScrollView>
        ) : (
          children
        )}
        {footer && <View style={styles.footer}>{footer}</View>}
      </Animated.View>
    </Overlay>
  );
}

function createStyles({ colors, radii, spacing }) {
  return {
    sheet: {
      flexShrink: 1,
      borderTopLeftRadius: radii.sheet,
      borderTopRightRadius: radii.sheet,
      backgroundColor: colors.surface,
    },
    header: {
      flexDirection: 'row',
      alignItems: 'center',
      paddingTop: spacing.md,
      paddingBottom: spacing.xs,
      paddingLeft: spacing.lg,
      paddingRight: spacing.xs,
    },
    title: { flex: 1 },
    content: { paddingBottom: spacing.lg },
    paddedContent: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingTop: spacing.xs },
    footer: {
      gap: spacing.sm,
      paddingHorizontal: spacing.lg,
      paddingVertical: spacing.md,
      borderTopWidth: 1,
      borderTopColor: colors.outlineVariant,
    },
  };
}
