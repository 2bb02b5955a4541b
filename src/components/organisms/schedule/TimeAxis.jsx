import { useWindowDimensions, View } from 'react-native';
import { listLabelledSegments } from '@calculations/dayAxis';
import { Text } from '@components/atoms/Text';
import { JoinedRow } from '@components/molecules/JoinedRow';
import { useTheme } from '@context/ThemeContext';
import { useFormatters } from '@hooks/formatting/useFormatters';
import { useStyles } from '@hooks/layout/useStyles';
import { formatPercentage, ROW_PADDING } from './axisStyles';

// In points, at the default text size.
const CHARACTER_WIDTH = 6;
const LABEL_GAP = 6;

/** The hours above the members' timelines. Screen readers get the times from each row instead. */
export function TimeAxis({ axis }) {
  const { formatHour } = useFormatters();
  const { spacing, typography } = useTheme();
  const styles = useStyles(createStyles);
  const { width: windowWidth, fontScale } = useWindowDimensions();
  const axisWidth = windowWidth - 2 * (spacing.lg + ROW_PADDING);
  const characterCount = Math.max(...axis.segments.map(({ startMs }) => formatHour(startMs).length));
  const labelWidth = characterCount * CHARACTER_WIDTH * fontScale + LABEL_GAP;

  return (
    <JoinedRow isFirst>
      <View aria-hidden style={[styles.axis, { height: typography.caption.lineHeight * fontScale }]}>
        {listLabelledSegments(axis, labelWidth / axisWidth).map(({ startMs, left }) => (
          <Text
            key={startMs}
            variant="caption"
            color="onSurfaceSubtle"
            numberOfLines={1}
            style={[styles.label, { left: formatPercentage(left) }]}
          >
            {formatHour(startMs)}
          </Text>
        ))}
      </View>
    </JoinedRow>
  );
}

function createStyles({ spacing }) {
  return {
    axis: { marginHorizontal: ROW_PADDING, marginVertical: spacing.sm },
    label: { position: 'absolute', fontSize: 11 },
  };
}
