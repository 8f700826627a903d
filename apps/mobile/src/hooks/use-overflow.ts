import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

/** Whether a scroll view's content goes on under its footer, which then draws a line to say so. */
export function useOverflow() {
  const [frameHeight, setFrameHeight] = useState(Infinity);
  const [contentHeight, setContentHeight] = useState(0);
  return {
    overflows: contentHeight > Math.ceil(frameHeight),
    scrollProps: {
      onLayout: ({ nativeEvent }: LayoutChangeEvent) => setFrameHeight(nativeEvent.layout.height),
      onContentSizeChange: (_width: number, height: number) => setContentHeight(height),
    },
  };
}
