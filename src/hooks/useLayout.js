import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { GAP, GUTTER, MAX_CONTENT_WIDTHS } from '../constants/theme';

/** Describes the window. `contentWidth` is the room inside a Screen of the same `widthName`. */
export function useLayout(widthName = 'text') {
  const { width, height, fontScale } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const safeWidth = width - insets.left - insets.right;
  const contentWidth = Math.min(safeWidth, MAX_CONTENT_WIDTHS[widthName]) - 2 * GUTTER;

  return {
    contentWidth,
    safeHeight: height - insets.top - insets.bottom,
    fontScale,
    hasLargeText: fontScale > 1.25,
    isNarrow: width < 360,
    isWide: width >= 900 && width > height,

    /** `minColumnWidth` applies at the default text size and grows with it. */
    getColumnCount: minColumnWidth =>
      Math.max(
        1,
        Math.floor((contentWidth + GAP) / (minColumnWidth * Math.max(fontScale, 1) + GAP)),
      ),
  };
}
