import { createContext, useCallback, useContext, useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

const GUARD_DURATION_MS = 500;
const GUARD_RADIUS = 28;

const AcceptPressContext = createContext(() => true);

/**
 * After a press, the point under the finger takes no input for GUARD_DURATION_MS. The second tap of a double tap
 * would otherwise repeat the action, or hit whatever the first one moved to that point.
 */
export function SecondTapGuard({ children }) {
  const [guardedPoint, setGuardedPoint] = useState(null);
  // A tap made while JavaScript was busy targets the views of the previous render, so the blocking view misses it.
  const guardedPointRef = useRef(null);

  // The timer starts after the render, so that a slow render does not use up the duration.
  useEffect(() => {
    if (!guardedPoint) return undefined;
    const timeoutId = setTimeout(() => {
      guardedPointRef.current = null;
      setGuardedPoint(null);
    }, GUARD_DURATION_MS);
    return () => clearTimeout(timeoutId);
  }, [guardedPoint]);

  const acceptPress = useCallback((event) => {
    const { pageX: x, pageY: y } = event?.nativeEvent ?? {};
    // A press from a keyboard, a screen reader or the back button has no position.
    if (!x && !y) return true;
    const point = { x, y };
    if (guardedPointRef.current && isWithinRadius(point, guardedPointRef.current)) return false;
    guardedPointRef.current = point;
    setGuardedPoint(point);
    return true;
  }, []);

  return (
    <AcceptPressContext.Provider value={acceptPress}>
      {children}
      {guardedPoint && (
        <View
          aria-hidden
          collapsable={false}
          style={[styles.blocker, { left: guardedPoint.x - GUARD_RADIUS, top: guardedPoint.y - GUARD_RADIUS }]}
        />
      )}
    </AcceptPressContext.Provider>
  );
}

/** Returns a press handler that calls `onPress` unless the press is a second tap. */
export function useGuardedPress(onPress) {
  const acceptPress = useContext(AcceptPressContext);

  return function handlePress(event) {
    if (onPress && acceptPress(event)) onPress(event);
  };
}

function isWithinRadius(point, center) {
  return Math.abs(point.x - center.x) <= GUARD_RADIUS && Math.abs(point.y - center.y) <= GUARD_RADIUS;
}

const styles = StyleSheet.create({
  blocker: { position: 'absolute', width: 2 * GUARD_RADIUS, height: 2 * GUARD_RADIUS },
});
