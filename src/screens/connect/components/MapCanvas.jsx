import { useState } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { makeMutable, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { CANVAS_SIZE, convertToPoint } from '../../../domain/mapGeometry';
import { findLinkIdAtPoint } from '../../../domain/mapLayout';
import { scaleSize } from '../boxStyles';
import { AnimatedLines } from './AnimatedLines';
import { AnimatedMarker } from './AnimatedMarker';
import { DotGrid } from './DotGrid';
import { DraggableCard } from './DraggableCard';

// In screen points: half of the minimum touch target.
const LINE_HIT_DISTANCE = 22;

/** The editable drawing. `scale` is points for each canvas unit. */
export function MapCanvas({ positions, layout, mode, scale, controller }) {
  const pendingLink = useSharedValue(null);
  const [centresByHabitId] = useState(() =>
    Object.fromEntries(positions.map(card => [card.habitId, makeMutable(convertToPoint(card))])),
  );

  function handleTap(point) {
    controller.pressCanvas(point, findLinkIdAtPoint(layout, point, LINE_HIT_DISTANCE / scale));
  }

  const tapGesture = Gesture.Tap()
    .withTestId('canvas-tap')
    .maxDistance(LINE_HIT_DISTANCE)
    .onStart(event => scheduleOnRN(handleTap, { x: event.x / scale, y: event.y / scale }));

  return (
    <View testID="map-canvas" style={scaleSize(CANVAS_SIZE, scale)}>
      <DotGrid />
      <AnimatedLines
        lines={layout.lines}
        centresByHabitId={centresByHabitId}
        pendingLink={pendingLink}
        selectedLinkId={controller.selection.linkId}
      />
      <GestureDetector gesture={tapGesture} touchAction="pan-y">
        <View collapsable={false} className="absolute inset-0" />
      </GestureDetector>
      {positions.map(position => (
        <DraggableCard
          key={position.habitId}
          position={position}
          positions={positions}
          centre={centresByHabitId[position.habitId]}
          pendingLink={pendingLink}
          mode={mode}
          scale={scale}
          controller={controller}
        />
      ))}
      {[...layout.labels, ...layout.badges].map(marker => (
        <AnimatedMarker
          key={marker.linkId}
          marker={marker}
          line={layout.lines.find(line => line.link.id === marker.linkId)}
          centresByHabitId={centresByHabitId}
          scale={scale}
        />
      ))}
    </View>
  );
}
