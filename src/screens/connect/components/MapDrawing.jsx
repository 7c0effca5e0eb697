import { View } from 'react-native';
import { Path } from 'react-native-svg';
import { CANVAS_SIZE, getCardBox } from '../../../domain/mapGeometry';
import { buildLinePath } from '../../../domain/mapLines';
import { getBoxStyle, scaleSize } from '../boxStyles';
import { CanvasLayer } from './CanvasLayer';
import { DotGrid } from './DotGrid';
import { LinkMarker } from './LinkMarker';
import { MapCardFace } from './MapCardFace';

/** The canvas without gestures. `onImageLoadEnd` is called once for each card. */
export function MapDrawing({ positions, layout, scale, onImageLoadEnd }) {
  return (
    <View style={scaleSize(CANVAS_SIZE, scale)}>
      <DotGrid />
      <CanvasLayer>
        <Path d={layout.lines.map(buildLinePath).join('')} />
      </CanvasLayer>
      {positions.map(position => (
        <View key={position.habitId} style={getBoxStyle(getCardBox(position), scale)}>
          <MapCardFace habitId={position.habitId} scale={scale} onImageLoadEnd={onImageLoadEnd} />
        </View>
      ))}
      {[...layout.labels, ...layout.badges].map(marker => (
        <View key={marker.linkId} style={getBoxStyle(marker, scale)}>
          <LinkMarker marker={marker} scale={scale} />
        </View>
      ))}
    </View>
  );
}
