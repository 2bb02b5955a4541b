import { useMemo, useState } from 'react';
import { Keyboard } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import { BLANK_INK, clampPoint, endStroke, extendStroke, startStroke } from '@calculations/signatureInk';

// Keeps the ink clear of the pad's outline and rounded corners.
const INK_MARGIN = 6;

/** @param {{ initialInk?: import('@calculations/signatureInk').Ink, size: { width: number, height: number }, isEnabled: boolean }} options */
export function useInkGesture({ initialInk = BLANK_INK, size, isEnabled }) {
  const [ink, setInk] = useState(initialInk);

  const gesture = useMemo(() => {
    function beginStroke(event) {
      // The pad moves as the keyboard closes, so the touch that closes it draws nothing.
      if (Keyboard.isVisible()) {
        Keyboard.dismiss();
        return;
      }
      setInk((currentInk) => startStroke(currentInk, clampPoint(event, size, INK_MARGIN)));
    }

    return (
      Gesture.Pan()
        .withTestId('signature-gesture')
        .enabled(isEnabled)
        .runOnJS(true)
        .minDistance(0)
        // A second finger would move the reported position and draw a line across the signature.
        .maxPointers(1)
        .onBegin(beginStroke)
        .onUpdate((event) => setInk((currentInk) => extendStroke(currentInk, clampPoint(event, size, INK_MARGIN))))
        .onFinalize(() => setInk(endStroke))
    );
  }, [size, isEnabled]);

  return { ink, gesture };
}
