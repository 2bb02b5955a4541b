import { faAnglesUp } from '@fortawesome/free-solid-svg-icons/faAnglesUp';
import { faCheck } from '@fortawesome/free-solid-svg-icons/faCheck';
import { View } from 'react-native';
import { Icon } from '@components/atoms/Icon';
import { Text } from '@components/atoms/Text';
import { useStyles } from '@hooks/layout/useStyles';
import { PRIORITY_TONES, VISIT_STATUS_TONES } from '@themes/statusTones';
import { getExtentStyle } from './axisStyles';

// Fractions of the axis: about 16, 23 and 46 points.
const MIN_ICON_WIDTH = 0.05;
const MIN_LABEL_WIDTH = 0.07;
const MIN_ICON_AND_LABEL_WIDTH = 0.14;
const BORDER_WIDTH = 1;
// The alpha channel of the tone's text color.
const BORDER_ALPHA = '4D';

/** @param {{ block: import('@calculations/timelineBlocks').Block, laneHeight: number }} props */
export function TimelineBlock({ block, laneHeight, label, isUrgent }) {
  const styles = useStyles(createStyles);
  const { visit, width, laneIndex, isCutAtStart, isCutAtEnd } = block;
  const { tone, icon } = getAppearance(visit, isUrgent);
  const height = laneHeight - 2;
  const hasLabel = width >= (icon ? MIN_ICON_AND_LABEL_WIDTH : MIN_LABEL_WIDTH);
  const blockStyle = [
    styles.block,
    styles[tone],
    isCutAtStart && styles.cutAtStart,
    isCutAtEnd && styles.cutAtEnd,
    width < MIN_ICON_WIDTH && styles.narrow,
    { ...getExtentStyle(block), top: laneIndex * laneHeight + 1, height },
  ];

  function renderLabel(style) {
    return (
      <Text
        variant="caption"
        weight="semibold"
        color={tone}
        numberOfLines={1}
        ellipsizeMode="clip"
        allowFontScaling={false}
        style={[styles.label, style]}
      >
        {label}
      </Text>
    );
  }

  // Most blocks have only a label, which then needs no view around it.
  if (hasLabel && !icon) return renderLabel([blockStyle, { lineHeight: height - 2 * BORDER_WIDTH }]);
  return (
    <View style={blockStyle}>
      {icon && width >= MIN_ICON_WIDTH && <Icon icon={icon} size={10} color={tone} />}
      {hasLabel && renderLabel()}
    </View>
  );
}

function getAppearance({ status }, isUrgent) {
  if (status === 'scheduled' && isUrgent) return { tone: PRIORITY_TONES.urgent, icon: faAnglesUp };
  return { tone: VISIT_STATUS_TONES[status], icon: status === 'completed' ? faCheck : null };
}

function createStyles({ radii, tones }) {
  const toneStyles = Object.entries(tones).map(([tone, { text, fill }]) => [
    tone,
    { borderColor: text + BORDER_ALPHA, backgroundColor: fill },
  ]);
  return {
    ...Object.fromEntries(toneStyles),
    block: {
      position: 'absolute',
      flexDirection: 'row',
      alignItems: 'center',
      gap: 3,
      overflow: 'hidden',
      paddingLeft: 3,
      borderWidth: BORDER_WIDTH,
      borderRadius: radii.small,
    },
    cutAtStart: { borderLeftWidth: 0, borderTopLeftRadius: 0, borderBottomLeftRadius: 0 },
    cutAtEnd: { borderRightWidth: 0, borderTopRightRadius: 0, borderBottomRightRadius: 0 },
    // A widened block reaches into the next one, which would cover it.
    narrow: { zIndex: 1, paddingLeft: 0 },
    label: { flexShrink: 1, fontSize: 11 },
  };
}
