import { faPen } from '@fortawesome/free-solid-svg-icons/faPen';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { HabitThumbnail } from '../../../components/HabitThumbnail';
import { Icon } from '../../../components/Icon';

const SIZES = {
  regular: { thumbnail: 44, name: 'title', habit: 'secondary', answer: 'label' },
  wide: { thumbnail: 68, name: 'display', habit: 'heading', answer: 'display' },
};

export const TeamAnswerCard = memo(function TeamAnswerCard({
  index,
  team,
  habit,
  size: sizeName,
  onSelect,
}) {
  const { t } = useTranslation();
  const size = SIZES[sizeName];
  const answer = team.answer.trim();
  return (
    <Card className="grow gap-2.5 px-4 py-3.5" onPress={() => onSelect(index)}>
      <View className="flex-row items-center gap-3">
        <HabitThumbnail habit={habit} size={size.thumbnail} />
        <View className="flex-1">
          <AppText variant={size.name}>{team.name}</AppText>
          <AppText variant={size.habit} weight="medium" color="foreground-secondary">
            {habit.title}
          </AppText>
        </View>
        <Icon icon={faPen} size={15} color="primary" />
      </View>
      <AppText
        variant={size.answer}
        weight="regular"
        color={answer ? 'foreground' : 'foreground-muted'}
      >
        {answer || t('groupPlay.team.noAnswer')}
      </AppText>
    </Card>
  );
});
