import { useState } from 'react';
import { type LayoutChangeEvent, useWindowDimensions } from 'react-native';
import { MAX_CONTENT_WIDTH } from '../theme/layout';

type Size = { width: number; height: number };

/** Pass `onLayout` to a view. Until it is measured, the size is an estimate from the window. */
export function useLayoutSize(): Size & {
  isMeasured: boolean;
  onLayout: (event: LayoutChangeEvent) => void;
} {
  const window = useWindowDimensions();
  const [size, setSize] = useState<Size | null>(null);

  function updateSize({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    // A hidden screen reports a size of zero.
    if (layout.width > 0 && layout.height > 0) setSize({ width: layout.width, height: layout.height });
  }

  const estimatedSize = { width: Math.min(window.width, MAX_CONTENT_WIDTH), height: window.height / 2 };
  return { ...(size ?? estimatedSize), isMeasured: size !== null, onLayout: updateSize };
}
