import { useRef } from 'react';

/**
 * Keeps a form in view when the keyboard shrinks its ScrollView. Spread `scrollViewProps` on the ScrollView, and
 * pass `onFormLayout` as `onLayout` of the direct child that holds the field.
 */
export function useKeyboardScroll() {
  const scrollViewRef = useRef(null);
  const formTopRef = useRef(0);
  const heightRef = useRef(0);

  function scrollToFormOnShrink({ nativeEvent: { layout } }) {
    if (layout.height < heightRef.current) scrollViewRef.current.scrollTo({ y: formTopRef.current });
    heightRef.current = layout.height;
  }

  function storeFormTop({ nativeEvent: { layout } }) {
    formTopRef.current = layout.y;
  }

  return { scrollViewProps: { ref: scrollViewRef, onLayout: scrollToFormOnShrink }, onFormLayout: storeFormTop };
}
