import { useState } from 'react';

/** Returns `[width, onLayout]` for a View. The width is 0 until the View is measured. */
export function useLayoutWidth() {
  const [width, setWidth] = useState(0);
  return [width, ({ nativeEvent }) => setWidth(nativeEvent.layout.width)];
}
