import { useLayoutEffect, useRef } from 'react';
import { View } from 'react-native';

/**
 * FlashList's cell, without stale layout events. `onLayout` fires asynchronously with the index of an earlier render,
 * and FlashList throws "index out of bounds" when the data has shrunk meanwhile (Shopify/flash-list#2291).
 */
export default function ListCell({ index, onLayout, ...props }) {
  const currentOnLayout = useRef(null);

  useLayoutEffect(() => {
    currentOnLayout.current = onLayout;
    return () => {
      currentOnLayout.current = null;
    };
  }, [onLayout]);

  return <View onLayout={(event) => currentOnLayout.current?.(event)} {...props} />;
}
