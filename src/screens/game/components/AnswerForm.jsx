import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { BulletList } from '../../../components/BulletList';
import { HabitHeading } from '../../../components/HabitHeading';
import { TextField } from '../../../components/TextField';
import { FIELD_LIMITS } from '../../../constants/fieldLimits';
import { useApp } from '../../../context/AppContext';

export function AnswerForm({ habitId, answer, onChangeAnswer }) {
  const { t } = useTranslation();
  const habit = useApp().content.habitsById[habitId];
  return (
    <View className="gap-3">
      <HabitHeading habit={habit} overline={t('game.spin.thinkWith')} />
      <BulletList items={habit.questions} />
      <TextField
        multiline
        isCompact
        label={t('game.answer.label')}
        placeholder={t('game.answer.placeholder')}
        limit={FIELD_LIMITS.answer}
        value={answer}
        onChangeText={onChangeAnswer}
      />
    </View>
  );
}
