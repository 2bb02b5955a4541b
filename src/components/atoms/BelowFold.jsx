import { useLayoutEffect, useRef, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useIsPainted } from '@hooks/layout/useIsPainted';

/**
 * Mounts `children` after the first paint if they would start below the window, and before it otherwise, so nothing
 * appears late on screen. They never wait for a scroll, so screen readers reach them too. Use it for the end of
 * scrolling content; nested ones mount in turn.
 */
export function BelowFold({ children }) {
  const { height: windowHeight } = useWindowDimensions();
  const markerRef = useRef(null);
  const isPainted = useIsPainted();
  const [startsInWindow, setStartsInWindow] = useState(false);
  const isMounted = isPainted || startsInWindow;

  useLayoutEffect(() => {
    if (!isMounted) setStartsInWindow(markerRef.current.getBoundingClientRect().top < windowHeight);
  }, [isMounted, windowHeight]);

  return isMounted ? children : <View ref={markerRef} collapsable={false} />;
}
