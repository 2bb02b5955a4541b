import { useEffect, useImperativeHandle, useRef } from 'react';
import { Keyboard, ScrollView, TextInput } from 'react-native';

// Leaves room for the field's hint or error.
const BOTTOM_CLEARANCE = 36;

/**
 * A ScrollView that keeps its focused input in view. iOS does not scroll to an input when the keyboard shrinks the
 * view, or when a multiline input grows.
 */
export function KeyboardScrollView({ ref, ...scrollViewProps }) {
  const scrollViewRef = useRef(null);

  useImperativeHandle(ref, () => scrollViewRef.current);

  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () => scrollToFocusedInput(scrollViewRef.current));
    return () => subscription.remove();
  }, []);

  return (
    <ScrollView
      ref={scrollViewRef}
      keyboardShouldPersistTaps="handled"
      onContentSizeChange={() => scrollToFocusedInput(scrollViewRef.current)}
      {...scrollViewProps}
    />
  );
}

function scrollToFocusedInput(scrollView) {
  const input = Keyboard.isVisible() && TextInput.State.currentlyFocusedInput();
  if (!input || !scrollView) return;
  const viewport = scrollView.getNativeScrollRef();
  if (!viewport.contains(input)) return;

  const hiddenHeight =
    input.getBoundingClientRect().bottom + BOTTOM_CLEARANCE - viewport.getBoundingClientRect().bottom;
  if (hiddenHeight > 0) scrollView.scrollTo({ y: viewport.scrollTop + hiddenHeight });
}
