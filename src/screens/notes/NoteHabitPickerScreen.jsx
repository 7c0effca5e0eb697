import { useTranslation } from 'react-i18next';
import { HabitPickerGrid } from '../../components/HabitPickerGrid';
import { Screen } from '../../components/Screen';
import { ScreenIntro } from '../../components/ScreenIntro';

export function NoteHabitPickerScreen({ navigation }) {
  const { t } = useTranslation();

  function handlePressHabit(habitId) {
    // Back from the editor then skips the picker, and a long list shows the new note's habit.
    navigation.popTo('Notes', { habitId });
    navigation.navigate('NoteEditor', { habitId });
  }

  return (
    <Screen title={t('notes.newNote')}>
      <ScreenIntro title={t('notes.picker.heading')} subtitle={t('notes.picker.subtitle')} />
      <HabitPickerGrid onPressHabit={handlePressHabit} />
    </Screen>
  );
}
