import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { HabitThumbnail } from '../../../components/HabitThumbnail';
import { FlipHint } from './FlipHint';

function Question({ number, text, isCompact }) {
  return (
    <View className={`grow justify-center border-white/25 py-2 ${number > 1 ? 'border-t' : ''}`}>
      <View className="flex-row gap-3">
        <View className="h-7 w-7 items-center justify-center rounded-full bg-black/20">
          <AppText variant="secondary" weight="bold" color="white" maxFontSizeMultiplier={1.3}>
            {number}
          </AppText>
        </View>
        <AppText
          variant={isCompact ? 'secondary' : 'lead'}
          weight="medium"
          color="white"
          className="flex-1 self-center"
        >
          {text}
        </AppText>
      </View>
    </View>
  );
}

export function CardBack({ habit, isCompact }) {
  const { t } = useTranslation();
  return (
    <View className={`grow ${isCompact ? 'px-4 pb-3 pt-4' : 'gap-3 px-6 pb-5 pt-6'}`}>
      <View className="flex-row items-center gap-3">
        <View className="overflow-hidden rounded-card border-2 border-white">
          <HabitThumbnail habit={habit} size={isCompact ? 40 : 52} />
        </View>
        <View className="flex-1">
          <AppText variant="caption" weight="bold" color="white" maxFontSizeMultiplier={1.5}>
            {t('cards.questions')}
          </AppText>
          <AppText
            variant={isCompact ? 'title' : 'heading'}
            color="white"
            maxFontSizeMultiplier={1.5}
          >
            {habit.title}
          </AppText>
        </View>
      </View>
      <View className="grow">
        {habit.questions.map((question, index) => (
          <Question key={question} number={index + 1} text={question} isCompact={isCompact} />
        ))}
      </View>
      <FlipHint label={t('cards.showPicture')} color="white" />
    </View>
  );
}
