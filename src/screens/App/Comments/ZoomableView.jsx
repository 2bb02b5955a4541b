import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { FITTED_TRANSFORM, panTransform, zoomTransform } from './zoomTransform';

const DOUBLE_TAP_SCALE = 2.5;
const MIN_SWIPE_DISTANCE = 60;

/** Pinch or double tap to zoom, and drag to pan. Without zoom, a swipe calls `onSwipe` with 1 (next) or -1. */
export function ZoomableView({ onSwipe, children }) {
  const [size, setSize] = useState({ width: 0, height: 0 });
  const [transform, setTransform] = useState(FITTED_TRANSFORM);
  const { scale, x, y } = transform;

  const pinch = Gesture.Pinch()
    .runOnJS(true)
    .onChange(({ scaleChange, focalX, focalY }) =>
      setTransform((current) => zoomTransform(current, scaleChange, { x: focalX, y: focalY }, size)),
    );
  const drag = Gesture.Pan()
    .runOnJS(true)
    .averageTouches(true)
    .onChange((event) => setTransform((current) => panTransform(current, event, size)));
  const swipe = Gesture.Pan()
    .runOnJS(true)
    .enabled(scale === 1)
    .maxPointers(1)
    .onEnd(({ translationX }, isSuccess) => {
      if (isSuccess && Math.abs(translationX) >= MIN_SWIPE_DISTANCE) onSwipe(-Math.sign(translationX));
    });
  const doubleTap = Gesture.Tap()
    .runOnJS(true)
    .numberOfTaps(2)
    .maxDistance(MIN_SWIPE_DISTANCE / 2)
    .onStart((event) =>
      setTransform(scale > 1 ? FITTED_TRANSFORM : zoomTransform(transform, DOUBLE_TAP_SCALE, event, size)),
    );

  return (
    <GestureDetector gesture={Gesture.Simultaneous(pinch, drag, swipe, doubleTap)}>
      <View collapsable={false} onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)} style={styles.frame}>
        <View style={[styles.content, { transform: [{ translateX: x }, { translateY: y }, { scale }] }]}>
          {children}
        </View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, overflow: 'hidden' },
  content: { flex: 1, pointerEvents: 'none' },
});
