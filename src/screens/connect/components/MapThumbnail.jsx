import { memo } from 'react';
import { View } from 'react-native';
import { Path } from 'react-native-svg';
import { HabitThumbnail } from '../../../components/HabitThumbnail';
import { useApp } from '../../../context/AppContext';
import { CANVAS_SIZE, CARD_SIZE, getCardBox } from '../../../domain/mapGeometry';
import { buildLinePath, routeLines } from '../../../domain/mapLines';
import { getBoxStyle, scaleSize } from '../boxStyles';
import { CanvasLayer } from './CanvasLayer';

const SCALE = 0.21;

export const MapThumbnail = memo(function MapThumbnail({ map }) {
  const { habitsById } = useApp().content;
  return (
    <View className="rounded-badge bg-primary-container px-2 py-1">
      <View style={scaleSize(CANVAS_SIZE, SCALE)}>
        <CanvasLayer strokeWidth={7}>
          <Path d={routeLines(map).map(buildLinePath).join('')} />
        </CanvasLayer>
        {map.positions.map((position, index) => (
          // An index key lets the list recycle these views between maps.
          <View key={index} style={getBoxStyle(getCardBox(position), SCALE)}>
            <HabitThumbnail habit={habitsById[position.habitId]} size={CARD_SIZE.width * SCALE} />
          </View>
        ))}
      </View>
    </View>
  );
});
