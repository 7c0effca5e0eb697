import { faPlus } from '@fortawesome/free-solid-svg-icons/faPlus';
import { useDeferredValue, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { Button } from '../../components/Button';
import { EmptyScreen } from '../../components/EmptyScreen';
import { Screen } from '../../components/Screen';
import { SearchField } from '../../components/SearchField';
import { useQuery } from '../../hooks/useQuery';
import { countNotesByHabit } from '../../storage/notes';
import { NoteList } from './components/NoteList';

/** The `habitId` parameter holds the habit filter. */
export function NotesScreen({ navigation, route }) {
  const { t } = useTranslation();
  const isKeyboardVisible = useKeyboardState(state => state.isVisible);
  const noteCountsByHabitId = useQuery(countNotesByHabit);
  const [searchText, setSearchText] = useState('');
  const query = useDeferredValue(searchText.trim());

  function handleNewNote() {
    // A search would hide the new note on return.
    setSearchText('');
    navigation.navigate('NoteHabitPicker');
  }

  const newNoteButton = <Button label={t('notes.newNote')} icon={faPlus} onPress={handleNewNote} />;

  if (Object.keys(noteCountsByHabitId).length === 0) {
    return (
      <EmptyScreen
        screenTitle={t('notes.title')}
        habitIds={['mental-models', 'feedback-loops', 'full-consideration']}
        title={t('notes.list.emptyTitle')}
        message={t('notes.list.emptyMessage')}
      >
        {newNoteButton}
      </EmptyScreen>
    );
  }

  return (
    <Screen title={t('notes.title')} layout="fixed" footer={!isKeyboardVisible && newNoteButton}>
      <View className="px-4 py-1">
        <SearchField
          label={t('notes.list.search')}
          value={searchText}
          onChangeText={setSearchText}
        />
      </View>
      <NoteList
        query={query}
        habitId={route.params.habitId}
        noteCountsByHabitId={noteCountsByHabitId}
      />
    </Screen>
  );
}
