import { faCircleCheck } from '@fortawesome/free-solid-svg-icons/faCircleCheck';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { BulletList } from '../../../components/BulletList';
import { Card } from '../../../components/Card';
import { HabitThumbnail } from '../../../components/HabitThumbnail';
import { Icon } from '../../../components/Icon';
import { PALETTES } from '../../../constants/theme';
import { countCharacters } from '../../../domain/text';
import { formatTeamHeading } from '../formatDebrief';

const MAX_SHORT_NAME_LENGTH = 9;

// Text variants. `question` shows the habit's first question, and `questionList` shows them all.
const SIZES = {
  regular: { thumbnail: 36, title: 'title', longName: 'secondary', question: 'secondary' },
  roomy: { thumbnail: 44, title: 'heading', longName: 'header', questionList: 'secondary' },
  dense: { thumbnail: 32, title: 'display', longName: 'header' },
  large: { thumbnail: 44, title: 'display', longName: 'heading', question: 'lead' },
  tall: { thumbnail: 80, title: 'jumbo', longName: 'display', question: 'display' },
  huge: { thumbnail: 80, title: 'jumbo', longName: 'display', questionList: 'heading' },
};

function HabitBadge({ habit, size, isChecked }) {
  return (
    <View className="my-1.5 rounded-full bg-white p-0.5">
      <HabitThumbnail habit={habit} size={size} isRound />
      {isChecked && (
        <View className="absolute -bottom-1 -right-1.5 rounded-full bg-white p-0.5">
          <Icon icon={faCircleCheck} size={size * 0.45} color={PALETTES.light.primary} />
        </View>
      )}
    </View>
  );
}

export const TeamTile = memo(function TeamTile({ index, team, habit, size: sizeName, onSelect }) {
  const { t } = useTranslation();
  const size = SIZES[sizeName];
  const hasAnswer = team.answer.trim() !== '';
  const answerStatus = hasAnswer ? t('groupPlay.team.answered') : t('groupPlay.team.noAnswer');

  return (
    <Card
      aria-label={`${formatTeamHeading(team, habit)}. ${answerStatus}`}
      className="grow"
      onPress={() => onSelect(index)}
    >
      <View
        className="flex-row items-center gap-2.5 rounded-t-card px-3"
        style={{ backgroundColor: habit.color }}
      >
        <HabitBadge habit={habit} size={size.thumbnail} isChecked={hasAnswer} />
        <AppText
          variant={countCharacters(team.name) > MAX_SHORT_NAME_LENGTH ? size.longName : size.title}
          weight="bold"
          color="white"
          className="flex-1 py-0.5"
        >
          {team.name}
        </AppText>
      </View>
      <View className="gap-1 px-3 pb-2.5 pt-1.5">
        <AppText variant={size.title}>{habit.title}</AppText>
        {size.question && (
          <AppText variant={size.question} weight="regular" color="foreground-secondary">
            {habit.questions[0]}
          </AppText>
        )}
        {size.questionList && (
          <BulletList
            items={habit.questions}
            variant={size.questionList}
            color="foreground-secondary"
          />
        )}
      </View>
    </Card>
  );
});
