import { useEffect, useState } from 'react';
import { Keyboard, Platform } from 'react-native';

/**
 * Returns the `autoFocus` prop for the input of `inputRef`. Android sends no event when an open keyboard moves to
 * another input, so a KeyboardAvoidingView that mounts with the input would stay under it. In that case the input is
 * focused once the keyboard has closed.
 */
export function useAutoFocus(inputRef, isEnabled = true) {
  const [isDeferred] = useState(() => isEnabled && Platform.OS === 'android' && Keyboard.isVisible());

  useEffect(() => {
    if (!isDeferred) return undefined;

    function focusInput() {
      subscription.remove();
      inputRef.current?.focus();
    }

    const subscription = Keyboard.addListener('keyboardDidHide', focusInput);
    if (Keyboard.isVisible()) Keyboard.dismiss();
    else focusInput();
    return () => subscription.remove();
  }, [inputRef, isDeferred]);

  return isEnabled && !isDeferred;
}
