import { memo } from 'react';
import { View } from 'react-native';
import { useStyles } from '@hooks/layout/useStyles';
import { getExtentStyle } from './axisStyles';

/** The lines between the segments of an axis. Most days have the same ones, so it compares their positions. */
export const TimelineGrid = memo(function TimelineGrid({ segments }) {
  const styles = useStyles(createStyles);
  return segments
    .slice(1)
    .map((segment, index) => (
      <View
        key={index}
        style={[styles.segment, segment.isCompressed && styles.compressedSegment, getExtentStyle(segment)]}
      />
    ));
}, haveSameLayout);

function haveSameLayout({ segments: previousSegments }, { segments }) {
  return (
    segments.length === previousSegments.length &&
    segments.every(
      ({ left, isCompressed }, index) =>
        left === previousSegments[index].left && isCompressed === previousSegments[index].isCompressed,
    )
  );
}

function createStyles({ colors }) {
  return {
    segment: { position: 'absolute', top: 0, bottom: 0, borderLeftWidth: 1, borderColor: colors.outlineVariant },
    compressedSegment: { backgroundColor: colors.outlineVariant },
  };
}
