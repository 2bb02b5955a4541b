import { startTransition, useEffect, useState } from 'react';

/** Returns false until the component's first render is on screen. The render that follows yields to input. */
export function useIsPainted() {
  const [isPainted, setIsPainted] = useState(false);

  useEffect(() => {
    // An animation frame callback runs before its frame is painted, so the second one follows the first paint.
    let frameId = requestAnimationFrame(() => {
      frameId = requestAnimationFrame(() => startTransition(() => setIsPainted(true)));
    });
    return () => cancelAnimationFrame(frameId);
  }, []);

  return isPainted;
}
