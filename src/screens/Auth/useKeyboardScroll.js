import { useRef } from 'react';

// Room for the field, its error and the button below it.
const VISIBLE_FORM_HEIGHT = 220;

/**
 * Keeps a form in view when the keyboard shrinks its ScrollView. Spread `scrollViewProps` on the ScrollView, and
 * pass `onFormLayout` as `onLayout` of the direct child that holds the field.
 */
export function useKeyboardScroll() {
  const scrollViewRef = useRef(null);
  const formTopRef = useRef(0);
  const heightRef = useRef(0);

  function scrollToFormOnShrink({ nativeEvent: { layout } }) {
    const heightAboveForm = Math.max(0, layout.height - VISIBLE_FORM_HEIGHT);
    const y = formTopRef.current - heightAboveForm;
    if (layout.height < heightRef.current && y > 0) scrollViewRef.current.scrollTo({ y });
    heightRef.current = layout.height;
  }

  function storeFormTop({ nativeEvent: { layout } }) {
    formTopRef.current = layout.y;
  }

  return { scrollViewProps: { ref: scrollViewRef, onLayout: scrollToFormOnShrink }, onFormLayout: storeFormTop };
}
