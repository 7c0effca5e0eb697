import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { FIELD_LIMITS } from '../constants/fieldLimits';
import { useApp } from '../context/AppContext';
import { BulletList } from './BulletList';
import { HabitHeading } from './HabitHeading';
import { TextField } from './TextField';

/** A habit's questions and an answer field, which takes `fieldProps`. */
export function AnswerForm({ habitId, isFieldFirst = false, ...fieldProps }) {
  const { t } = useTranslation();
  const habit = useApp().content.habitsById[habitId];
  const questions = <BulletList items={habit.questions} />;
  return (
    <View className="gap-3">
      <HabitHeading habit={habit} overline={t('game.spin.thinkWith')} />
      {!isFieldFirst && questions}
      <TextField
        multiline
        isCompact
        label={t('game.answer.label')}
        placeholder={t('game.answer.placeholder')}
        limit={FIELD_LIMITS.answer}
        {...fieldProps}
      />
      {isFieldFirst && questions}
    </View>
  );
}
