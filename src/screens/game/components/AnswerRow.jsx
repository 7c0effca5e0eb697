import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { Excerpt } from '../../../components/Excerpt';
import { HabitThumbnail } from '../../../components/HabitThumbnail';
import { Overline } from '../../../components/Overline';
import { useApp } from '../../../context/AppContext';
import { formatShortDate } from '../../../localization/formatDate';

export function AnswerRow({ round, searchTerms, onPress }) {
  const { t } = useTranslation();
  const habit = useApp().content.habitsById[round.habitId];
  return (
    <Card className="gap-1.5 px-4 py-3.5" onPress={onPress}>
      <View className="flex-row items-center gap-2">
        <HabitThumbnail habit={habit} size={26} />
        <View className="flex-1 flex-row flex-wrap justify-between gap-x-2">
          <Overline habit={habit}>{habit.title}</Overline>
          <AppText variant="caption" color="foreground-muted">
            {formatShortDate(round.createdAt)}
          </AppText>
        </View>
      </View>
      <Excerpt
        text={round.challengeText}
        searchTerms={searchTerms}
        variant="label"
        weight="semibold"
      />
      {round.answer === '' ? (
        <AppText variant="secondary" color="foreground-muted">
          {t('game.savedAnswers.noText')}
        </AppText>
      ) : (
        <Excerpt
          text={round.answer}
          searchTerms={searchTerms}
          variant="secondary"
          color="foreground-secondary"
        />
      )}
    </Card>
  );
}
