import { faCircleExclamation } from '@fortawesome/free-solid-svg-icons/faCircleExclamation';
import { memo } from 'react';
import { View } from 'react-native';
import { Icon } from '@components/atoms/Icon';
import { Text } from '@components/atoms/Text';
import { useStyles } from '@hooks/layout/useStyles';

/** The pad's outline, line and caption. It overlays the pad, so it is not captured and an error moves nothing. */
export const SignaturePadGuide = memo(function SignaturePadGuide({ caption, error }) {
  const styles = useStyles(createStyles);

  return (
    <View style={[styles.guide, Boolean(error) && styles.invalidGuide]}>
      <View style={styles.caption}>
        {Boolean(error) && <Icon icon={faCircleExclamation} size={13} color="inkError" />}
        <Text
          role={error ? 'alert' : undefined}
          aria-live="polite"
          variant={error ? 'secondary' : 'caption'}
          weight={error ? 'semibold' : 'regular'}
          color={error ? 'inkError' : 'inkSubtle'}
          maxFontSizeMultiplier={1.3}
          style={styles.captionText}
        >
          {error ?? caption}
        </Text>
      </View>
    </View>
  );
});

function createStyles({ colors, radii, spacing }) {
  return {
    guide: {
      position: 'absolute',
      top: 0,
      right: 0,
      bottom: 0,
      left: 0,
      justifyContent: 'flex-end',
      paddingHorizontal: spacing.lg,
      borderWidth: 1,
      borderStyle: 'dashed',
      borderColor: colors.outline,
      borderRadius: radii.card,
      pointerEvents: 'none',
    },
    invalidGuide: { borderColor: colors.error, borderStyle: 'solid' },
    caption: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: 6,
      minHeight: 34,
      borderTopWidth: 1,
      borderTopColor: colors.paperLine,
    },
    captionText: { flex: 1 },
  };
}
