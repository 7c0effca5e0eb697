import { View } from 'react-native';
import Svg, { G } from 'react-native-svg';
import { useTheme } from '../../../context/ThemeContext';
import { CANVAS_SIZE } from '../../../domain/mapGeometry';

/** Fills its parent and strokes its SVG `children`, which are in canvas units. */
export function CanvasLayer({ color = 'primary', strokeWidth = 2.5, children }) {
  const { colors } = useTheme();
  return (
    <View aria-hidden className="pointer-events-none absolute inset-0">
      <Svg width="100%" height="100%" viewBox={`0 0 ${CANVAS_SIZE.width} ${CANVAS_SIZE.height}`}>
        <G fill="none" stroke={colors[color]} strokeWidth={strokeWidth} strokeLinecap="round">
          {children}
        </G>
      </Svg>
    </View>
  );
}
