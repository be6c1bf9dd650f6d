import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

/** Returns the height and the onLayout handler that measures it. */
export function useMeasuredHeight(initialHeight: number) {
  const [height, setHeight] = useState(initialHeight);

  function handleLayout(event: LayoutChangeEvent) {
    const measuredHeight = Math.ceil(event.nativeEvent.layout.height);
    // A hidden screen can report zero.
    if (measuredHeight > 0) {
      setHeight(measuredHeight);
    }
  }

  return [height, handleLayout] as const;
}
