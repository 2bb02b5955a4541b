import { createContext, useContext, useLayoutEffect } from 'react';
import { Keyboard } from 'react-native';
import { Portal } from 'react-native-paper';

export const SetOverlayCountContext = createContext(null);

/** Whether a sheet or dialog is open. */
export const HasOverlayContext = createContext(false);

/** Renders `children` in the enclosing OverlayHost. */
export function OverlayPortal({ children }) {
  const setOverlayCount = useContext(SetOverlayCountContext);

  useLayoutEffect(() => {
    // KeyboardAvoidingView does not avoid a keyboard that opened before it mounted.
    Keyboard.dismiss();
    setOverlayCount((count) => count + 1);
    return () => setOverlayCount((count) => count - 1);
  }, [setOverlayCount]);

  return <Portal>{children}</Portal>;
}
