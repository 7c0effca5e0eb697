import { useTranslation } from 'react-i18next';
import { ScrollingChipGroup } from '../../../components/ChipGroup';
import { HabitThumbnail } from '../../../components/HabitThumbnail';
import { useApp } from '../../../context/AppContext';

export function HabitFilter({ habitId, onChange }) {
  const { t } = useTranslation();
  const { habits } = useApp().content;
  const habitOptions = habits.map(habit => ({
    value: habit.id,
    label: habit.title,
    leading: <HabitThumbnail habit={habit} size={26} isRound />,
  }));
  return (
    <ScrollingChipGroup
      label={t('ideas.filter.label')}
      options={[{ value: null, label: t('ideas.filter.allHabits') }, ...habitOptions]}
      value={habitId}
      onChange={onChange}
    />
  );
}
