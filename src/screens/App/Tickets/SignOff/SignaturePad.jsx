import { memo, useEffect, useEffectEvent, useImperativeHandle, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Svg, { Path, Rect } from 'react-native-svg';
import { countInkPoints } from '@calculations/signatureInk';
import { useServices } from '@context/ServicesContext';
import { useTheme } from '@context/ThemeContext';
import { useStyles } from '@hooks/layout/useStyles';
import { captureSignatureImage } from './captureSignatureImage';
import { SignaturePadGuide } from './SignaturePadGuide';
import { useInkGesture } from './useInkGesture';

const INK_WIDTH = 2.6;

const InkPath = memo(function InkPath({ pathData, color }) {
  return (
    <Path
      d={pathData}
      fill="none"
      stroke={color}
      strokeWidth={INK_WIDTH}
      strokeLinecap="round"
      strokeLinejoin="round"
    />
  );
});

/**
 * Must not be inside a ScrollView, which would take over vertical strokes. A new `key` clears it.
 * `ref.captureImage()` resolves to a base64 PNG, and `onPointCountChange` is called after each stroke.
 */
export function SignaturePad({ ref, height, caption, error, isDisabled, onPointCountChange }) {
  const { t } = useTranslation('signOff');
  const { clock, logger } = useServices();
  const { colors } = useTheme();
  const styles = useStyles(createStyles);
  const paperRef = useRef(null);
  const svgRef = useRef(null);
  const [size, setSize] = useState({ width: Infinity, height });
  const { ink, gesture } = useInkGesture({ size, isEnabled: !isDisabled });
  const pointCount = countInkPoints(ink);
  const reportPointCount = useEffectEvent((count) => onPointCountChange(count));

  useEffect(() => {
    reportPointCount(pointCount);
  }, [pointCount]);

  useImperativeHandle(ref, () => ({
    captureImage: () => captureSignatureImage({ view: paperRef.current, svg: svgRef.current, clock, logger }),
  }));

  return (
    <View style={[styles.pad, { height }]}>
      <GestureDetector gesture={gesture}>
        <View
          accessible
          role="img"
          aria-label={t('pad.label')}
          collapsable={false}
          onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
          style={styles.touchArea}
        >
          <View ref={paperRef} collapsable={false} style={styles.paper}>
            <Svg ref={svgRef} width="100%" height="100%">
              <Rect width="100%" height="100%" fill={colors.paper} />
              <InkPath pathData={ink.settledPath} color={colors.ink} />
              <InkPath pathData={ink.activePath} color={colors.ink} />
            </Svg>
          </View>
        </View>
      </GestureDetector>
      <SignaturePadGuide caption={caption} error={error} />
    </View>
  );
}

function createStyles({ colors, radii }) {
  return {
    pad: { overflow: 'hidden', borderRadius: radii.card },
    touchArea: { flex: 1 },
    paper: { flex: 1, backgroundColor: colors.paper, pointerEvents: 'none' },
  };
}
