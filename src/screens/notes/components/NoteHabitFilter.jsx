import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ScrollingChipGroup } from '../../../components/ChipGroup';
import { HabitThumbnail } from '../../../components/HabitThumbnail';

/** A `selectedHabitId` of null selects every habit. */
export function NoteHabitFilter({ habits, selectedHabitId, onChange }) {
  const { t } = useTranslation();
  const habitOptions = habits.map(habit => ({
    value: habit.id,
    label: habit.title,
    leading: <HabitThumbnail habit={habit} size={28} isRound />,
  }));
  return (
    <View className="py-1">
      <ScrollingChipGroup
        label={t('notes.list.habitFilter')}
        options={[{ value: null, label: t('notes.list.allHabits') }, ...habitOptions]}
        value={selectedHabitId}
        onChange={onChange}
      />
    </View>
  );
}
