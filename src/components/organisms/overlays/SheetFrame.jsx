import { faXmark } from '@fortawesome/free-solid-svg-icons/faXmark';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, Easing, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '@components/atoms/IconButton';
import { Text } from '@components/atoms/Text';
import { KeyboardScrollView } from '@components/molecules/KeyboardScrollView';
import { useStyles } from '@hooks/layout/useStyles';
import { Overlay } from './Overlay';
import { ToastSlot } from './ToastSlot';

const SLIDE_DISTANCE = 120;
const SLIDE_DURATION_MS = 250;

/** The layout that BottomSheet and FormSheet share. With `isClosing` it slides out, then calls `onClosed`. */
export function SheetFrame({
  title,
  onDismiss,
  isClosing = false,
  onClosed,
  footer,
  isScrollable = true,
  isPadded = true,
  children,
}) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  const { height: windowHeight } = useWindowDimensions();
  const [translateY] = useState(() => new Animated.Value(SLIDE_DISTANCE));

  const handleAnimationEnd = useEffectEvent(({ finished }) => {
    if (finished && isClosing) {
      onClosed();
    }
  });

  useEffect(() => {
    const animation = Animated.timing(translateY, {
      toValue: isClosing ? windowHeight : 0,
      duration: SLIDE_DURATION_MS,
      easing: isClosing ? Easing.in(Easing.quad) : Easing.out(Easing.cubic),
      useNativeDriver: true,
    });
    animation.start((result) => handleAnimationEnd(result));
    return () => animation.stop();
  }, [isClosing, translateY, windowHeight]);

  return (
    <Overlay label={title} position="bottom" onDismiss={onDismiss}>
      {/* Pressing a toast navigates, which would change the screen under the sheet. */}
      <ToastSlot isActive={!isClosing} isPressable={false} style={styles.toast} />
      <Animated.View style={[styles.sheet, { paddingBottom: insets.bottom, transform: [{ translateY }] }]}>
        <View style={styles.header}>
          <Text role="heading" variant="barTitle" numberOfLines={2} style={styles.title}>
            {title}
          </Text>
          <IconButton icon={faXmark} label={t('actions.close')} onPress={onDismiss} />
        </View>
        {isScrollable ? (
          <KeyboardScrollView
            alwaysBounceVertical={false}
            contentContainerStyle={[styles.content, isPadded && styles.paddedContent]}
          >
            {children}
          </KeyboardScrollView>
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
    toast: { marginHorizontal: spacing.lg, marginBottom: spacing.sm, borderRadius: radii.card },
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
    title: { flex: 1, paddingVertical: spacing.sm },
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
