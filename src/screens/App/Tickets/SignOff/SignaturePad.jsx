import { memo, useEffect, useEffectEvent, useImperativeHandle, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Svg, { Path, Rect } from 'react-native-svg';
import { useServices } from '@context/ServicesContext';
import { useTheme } from '@context/ThemeContext';
import { useStyles } from '@hooks/layout/useStyles';
import { captureSignatureImage } from './captureSignatureImage';
import { SignaturePadGuide } from './SignaturePadGuide';
import { useInkGesture } from './useInkGesture';

const INK_WIDTH = 2.6;
const MIN_HEIGHT = 150;
const MAX_HEIGHT = 300;

/** @typedef {{ ink: import('@calculations/signatureInk').Ink, height: number }} Drawing */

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
 * Takes its parent's spare height while it is blank. With ink it keeps its height, so that no stroke is cut off.
 * `ref.captureImage()` resolves to a base64 PNG, and `onDrawingChange` receives a Drawing after each stroke.
 * `initialDrawing` is read once for each `key`.
 */
export function SignaturePad({ ref, initialDrawing, caption, error, isDisabled, onDrawingChange }) {
  const { t } = useTranslation('signOff');
  const { clock, logger } = useServices();
  const { colors } = useTheme();
  const styles = useStyles(createStyles);
  const paperRef = useRef(null);
  const svgRef = useRef(null);
  const [size, setSize] = useState({ width: Infinity, height: initialDrawing?.height ?? MIN_HEIGHT });
  const { ink, gesture } = useInkGesture({ initialInk: initialDrawing?.ink, size, isEnabled: !isDisabled });
  const hasInk = Boolean(ink.settledPath || ink.activePath);
  const finishedInk = hasInk && !ink.lastPoint ? ink : null;
  const reportDrawing = useEffectEvent(() => onDrawingChange({ ink: finishedInk, height: size.height }));

  useEffect(() => {
    if (finishedInk) reportDrawing();
  }, [finishedInk]);

  useImperativeHandle(ref, () => ({
    captureImage: () => captureSignatureImage({ view: paperRef.current, svg: svgRef.current, clock, logger }),
  }));

  // A screen that is concealed behind the sign-in prompt measures 0, which the pad must not keep as its height.
  function storeSize({ nativeEvent: { layout } }) {
    if (layout.height > 0) setSize(layout);
  }

  return (
    <View style={[styles.pad, hasInk ? { height: size.height } : styles.blankPad]}>
      <GestureDetector gesture={gesture}>
        <View
          accessible
          role="img"
          aria-label={t('pad.label')}
          collapsable={false}
          onLayout={storeSize}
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
    blankPad: { flexGrow: 1, minHeight: MIN_HEIGHT, maxHeight: MAX_HEIGHT },
    touchArea: { position: 'absolute', top: 0, right: 0, bottom: 0, left: 0 },
    paper: { flex: 1, backgroundColor: colors.paper, pointerEvents: 'none' },
  };
}
