import { useMemo, useState } from 'react';
import { clamp } from 'react-native-reanimated';
import { MAX_FONT_SCALE } from '../../components/getTextStyle';
import { computeBoardLayout } from '../../domain/sortBoardLayout';
import { useLayout } from '../../hooks/useLayout';
import { useMeasuredSize } from '../../hooks/useMeasuredSize';

const INITIAL_HEADER_HEIGHTS = { left: 44, right: 44, unsorted: 48 };

/** `boardLayout` is null until the board has been measured. */
export function useBoardLayout(isTrayEmpty) {
  const fontScale = clamp(useLayout().fontScale, 1, MAX_FONT_SCALE);
  const [size, handleBoardLayout] = useMeasuredSize();
  const [headerHeights, setHeaderHeights] = useState(INITIAL_HEADER_HEIGHTS);

  const boardLayout = useMemo(
    () => size && computeBoardLayout({ ...size, fontScale, headerHeights, isTrayEmpty }),
    [size, fontScale, headerHeights, isTrayEmpty],
  );

  function handleHeaderLayout(zone, event) {
    const { height } = event.nativeEvent.layout;
    // A covered screen can report an empty layout.
    if (height > 0 && height !== headerHeights[zone]) {
      setHeaderHeights(heights => ({ ...heights, [zone]: height }));
    }
  }

  return { boardLayout, handleBoardLayout, handleHeaderLayout };
}
