import { memo } from 'react';
import { Path } from 'react-native-svg';
import { CANVAS_SIZE } from '../../../domain/mapGeometry';
import { CanvasLayer } from './CanvasLayer';

const DOT_SPACING = 20;

function listOffsets(length) {
  return Array.from(
    { length: length / DOT_SPACING - 1 },
    (_dot, index) => (index + 1) * DOT_SPACING,
  );
}

// A very short stroke with round caps is a dot.
const DOTS_PATH = listOffsets(CANVAS_SIZE.height)
  .flatMap(y => listOffsets(CANVAS_SIZE.width).map(x => `M${x} ${y}h0.1`))
  .join('');

export const DotGrid = memo(function DotGrid() {
  return (
    <CanvasLayer color="outline" strokeWidth={2}>
      <Path d={DOTS_PATH} />
    </CanvasLayer>
  );
});
