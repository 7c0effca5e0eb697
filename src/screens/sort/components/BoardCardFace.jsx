import { memo } from 'react';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { ContentImage } from '../../../components/ContentImage';
import { HabitThumbnail } from '../../../components/HabitThumbnail';
import { SHADOWS } from '../../../constants/theme';
import { ZoneCard } from './ZoneCard';

/** `card` is the shape and size from a zone's layout. `shadow` is a key of SHADOWS. */
export const BoardCardFace = memo(function BoardCardFace({ habit, card, shadow = 'card' }) {
  const { shape, width, height, textScale, thumbnailSize } = card;
  const style = { width, height, ...SHADOWS[shadow] };
  const renderTitle = className => (
    <AppText
      variant="caption"
      weight="semibold"
      numberOfLines={2}
      maxFontSizeMultiplier={textScale}
      className={className}
    >
      {habit.title}
    </AppText>
  );

  if (shape === 'tile') {
    return (
      <ZoneCard style={style}>
        <View className="overflow-hidden rounded-t-card">
          <ContentImage imageKey={habit.imageKey} size="thumbnail" />
        </View>
        {renderTitle('px-2 pt-1')}
      </ZoneCard>
    );
  }
  return (
    <ZoneCard className="flex-row items-center px-1" style={style}>
      {thumbnailSize > 0 && <HabitThumbnail habit={habit} size={thumbnailSize} />}
      {renderTitle('-mr-0.5 flex-1 pl-1.5')}
    </ZoneCard>
  );
});
