import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { ContentImage } from '../../../components/ContentImage';
import { Overline } from '../../../components/Overline';
import { FlipHint } from './FlipHint';

// The picture's height as a fraction of its width. Within this range no subject is cropped.
const PICTURE_HEIGHT_RATIOS = { min: 0.68, max: 0.92 };

export function CardFront({ habit, cardWidth, isCompact }) {
  const { t } = useTranslation();
  return (
    <>
      <View
        className="grow-[20]"
        style={{
          minHeight: cardWidth * PICTURE_HEIGHT_RATIOS.min,
          maxHeight: cardWidth * PICTURE_HEIGHT_RATIOS.max,
        }}
      >
        <ContentImage
          imageKey={habit.imageKey}
          style={{ position: 'absolute', height: '100%', aspectRatio: undefined }}
        />
      </View>
      <View className={`grow gap-1 ${isCompact ? 'px-4 py-3' : 'px-6 py-5'}`}>
        <Overline habit={habit}>{t('common.habitNumber', { order: habit.order })}</Overline>
        <AppText variant={isCompact ? 'heading' : 'display'} maxFontSizeMultiplier={1.5}>
          {habit.title}
        </AppText>
        <AppText variant={isCompact ? 'secondary' : 'body'} color="foreground-secondary">
          {habit.summary}
        </AppText>
        <FlipHint label={t('cards.showQuestions')} color="foreground-muted" />
      </View>
    </>
  );
}
