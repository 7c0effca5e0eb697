import { memo } from 'react';
import { View } from 'react-native';
import { ContentImage } from '../../../components/ContentImage';
import { useApp } from '../../../context/AppContext';
import { DrawingText } from './DrawingText';

export const CARD_RADIUS = 14;

const IMAGE_ASPECT_RATIO = 1.56;

/** Fills the box of a card. */
export const MapCardFace = memo(function MapCardFace({ habitId, scale, onImageLoadEnd }) {
  const habit = useApp().content.habitsById[habitId];
  return (
    <View
      className="flex-1 overflow-hidden border-outline-strong bg-surface"
      style={{ borderRadius: CARD_RADIUS * scale, borderWidth: 0.75 * scale }}
    >
      <ContentImage
        imageKey={habit.imageKey}
        size="thumbnail"
        style={{ aspectRatio: IMAGE_ASPECT_RATIO }}
        onLoadEnd={onImageLoadEnd}
      />
      <View className="flex-1 justify-center" style={{ paddingHorizontal: 3 * scale }}>
        <DrawingText fontSize={13.5} lineHeight={15} scale={scale} className="text-center">
          {habit.title}
        </DrawingText>
      </View>
    </View>
  );
});
