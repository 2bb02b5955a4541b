import { useWindowDimensions, View } from 'react-native';
import { Card } from '@components/atoms/Card';
import { Icon } from '@components/atoms/Icon';
import { Text } from '@components/atoms/Text';
import { useStyles } from '@hooks/layout/useStyles';

// Two cards fit a 320 pt screen. With larger text each takes a row.
const MIN_WIDTH = 130;
const MAX_LARGE_FIGURE_LENGTH = 9;
// A card whose figure would break in half a row takes the whole row.
const FIGURE_CHARACTER_WIDTH = 10;
const HORIZONTAL_PADDING = 14;

/** `children`, a chart or progress bar, are decorative: the card's label states the figures. */
export function InsightCard({ icon, title, figure, figureSuffix, caption, isWarning = false, onPress, children }) {
  const styles = useStyles(createStyles);
  const { fontScale } = useWindowDimensions();
  const minWidth = Math.max(MIN_WIDTH, figure.length * FIGURE_CHARACTER_WIDTH + 2 * HORIZONTAL_PADDING);
  const figureText = [figure, figureSuffix].filter(Boolean).join(' ');

  return (
    <Card
      aria-label={[title, figureText, caption].filter(Boolean).join(', ')}
      onPress={onPress}
      style={[styles.card, { flexBasis: minWidth * fontScale }]}
    >
      <View style={styles.titleLine}>
        <Icon icon={icon} size={13} color="primary" />
        <Text variant="secondary" color="onSurfaceVariant" style={styles.title}>
          {title}
        </Text>
      </View>
      <View style={styles.figureLine}>
        <Text
          variant={figure.length > MAX_LARGE_FIGURE_LENGTH ? 'cardTitle' : 'heading'}
          weight="bold"
          color={isWarning ? 'error' : 'onSurface'}
          isTabular
          style={styles.figure}
        >
          {figure}
        </Text>
        {Boolean(figureSuffix) && (
          <Text variant="secondary" weight="medium" color="onSurfaceVariant">
            {figureSuffix}
          </Text>
        )}
      </View>
      {children && (
        <View aria-hidden style={styles.graphic}>
          {children}
        </View>
      )}
      {Boolean(caption) && (
        <Text
          variant="caption"
          weight={isWarning ? 'semibold' : undefined}
          color={isWarning ? 'error' : 'onSurfaceSubtle'}
        >
          {caption}
        </Text>
      )}
    </Card>
  );
}

function createStyles({ spacing }) {
  return {
    card: {
      flexGrow: 1,
      gap: spacing.xs,
      minWidth: '40%',
      minHeight: 96,
      paddingHorizontal: HORIZONTAL_PADDING,
      paddingVertical: spacing.md,
    },
    titleLine: { flexDirection: 'row', alignItems: 'center', gap: 6 },
    title: { flex: 1 },
    figureLine: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: spacing.xs },
    figure: { maxWidth: '100%' },
    graphic: { justifyContent: 'center', minHeight: 16 },
  };
}
