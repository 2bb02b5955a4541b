import { startTransition, useLayoutEffect, useRef, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';

/**
 * Mounts `children` after the first paint if they would start below the window, and before it otherwise, so nothing
 * appears late on screen. They never wait for a scroll, so screen readers reach them too. Use it for the end of
 * scrolling content; nested ones mount in turn.
 */
export function BelowFold({ children }) {
  const { height: windowHeight } = useWindowDimensions();
  const markerRef = useRef(null);
  const [isMounted, setIsMounted] = useState(false);

  useLayoutEffect(() => {
    if (isMounted) return undefined;
    if (markerRef.current.getBoundingClientRect().top < windowHeight) {
      setIsMounted(true);
      return undefined;
    }
    // An animation frame callback runs before its frame is painted, so the second one follows the first paint.
    let frameId = requestAnimationFrame(() => {
      frameId = requestAnimationFrame(() => startTransition(() => setIsMounted(true)));
    });
    return () => cancelAnimationFrame(frameId);
  }, [isMounted, windowHeight]);

  return isMounted ? children : <View ref={markerRef} collapsable={false} />;
}
