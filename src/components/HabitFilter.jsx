import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ChipGroup } from './ChipGroup';
import { HabitThumbnail } from './HabitThumbnail';

/** A `selectedHabitId` of null selects every habit. */
export function HabitFilter({ habits, selectedHabitId, onChange }) {
  const { t } = useTranslation();
  const habitOptions = habits.map(habit => ({
    value: habit.id,
    label: habit.title,
    leading: <HabitThumbnail habit={habit} size={26} isRound />,
  }));
  return (
    <View className="py-1">
      <ChipGroup
        label={t('common.filterByHabit')}
        options={[{ value: null, label: t('common.allHabits') }, ...habitOptions]}
        value={selectedHabitId}
        onChange={onChange}
      />
    </View>
  );
}
