import { View } from 'react-native';
import { LABEL_METRICS } from '../../../domain/mapLayout';
import { DrawingText } from './DrawingText';
import { LinkBadge } from './LinkBadge';

const BORDER_WIDTH = 1;
const CORNER_RADIUS = 12;
// A marker's width is an estimate. This margin stops a wider row from wrapping again.
const OVERFLOW_MARGIN = 40;

/** Fills the box of a label or badge from computeMapLayout. */
export function LinkMarker({ marker, scale }) {
  if (marker.number) {
    return <LinkBadge number={marker.number} scale={scale} />;
  }
  const { fontSize, lineHeight, paddingX, paddingY } = LABEL_METRICS;
  return (
    <View className="items-center" style={{ marginHorizontal: -OVERFLOW_MARGIN * scale }}>
      <View
        className="border-primary bg-primary-container"
        style={{
          borderWidth: BORDER_WIDTH * scale,
          borderRadius: CORNER_RADIUS * scale,
          paddingHorizontal: (paddingX - BORDER_WIDTH) * scale,
          paddingVertical: (paddingY - BORDER_WIDTH) * scale,
        }}
      >
        <DrawingText
          fontSize={fontSize}
          lineHeight={lineHeight}
          scale={scale}
          color="primary"
          className="text-center"
        >
          {marker.rows.join('\n')}
        </DrawingText>
      </View>
    </View>
  );
}
