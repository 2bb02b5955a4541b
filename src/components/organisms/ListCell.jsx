import { useLayoutEffect, useRef } from 'react';
import { View } from 'react-native';

/**
 * The `CellRendererComponent` of every FlashList. Layout events arrive asynchronously, and FlashList throws on one
 * whose index the list no longer has, as after a search (Shopify/flash-list#2291). This cell passes an event to its
 * current handler only, and drops it once unmounted.
 */
export function ListCell({ index, onLayout, ...viewProps }) {
  const onLayoutRef = useRef(null);

  useLayoutEffect(() => {
    onLayoutRef.current = onLayout;
    return () => {
      onLayoutRef.current = null;
    };
  }, [onLayout]);

  return <View {...viewProps} onLayout={(event) => onLayoutRef.current?.(event)} />;
}
