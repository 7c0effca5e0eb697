import { useState } from 'react';

/** Returns `[size, onLayout]`. `size` is `{ width, height }`, or null before the first layout. */
export function useMeasuredSize() {
  const [size, setSize] = useState(null);

  function handleLayout(event) {
    const { width, height } = event.nativeEvent.layout;
    // A covered screen can report an empty layout. Its content should keep its last size.
    if (width > 0 && height > 0) {
      setSize({ width, height });
    }
  }

  return [size, handleLayout];
}
