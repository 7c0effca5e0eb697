import { faMagnifyingGlass } from '@fortawesome/free-solid-svg-icons/faMagnifyingGlass';
import { faPlus } from '@fortawesome/free-solid-svg-icons/faPlus';
import { useDeferredValue, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { RecordList } from '../../components/RecordList';
import { Screen } from '../../components/Screen';
import { SearchField } from '../../components/SearchField';
import { parseSearchTerms } from '../../domain/text';
import { NoteGroupHeading } from './components/NoteGroupHeading';
import { NoteHabitFilter } from './components/NoteHabitFilter';
import { NoteRow } from './components/NoteRow';
import { useNoteList } from './useNoteList';

export function NotesScreen({ navigation, route }) {
  const { t } = useTranslation();
  const isKeyboardVisible = useKeyboardState(state => state.isVisible);
  const [searchText, setSearchText] = useState('');
  const query = useDeferredValue(searchText.trim());
  const searchTerms = parseSearchTerms(query);
  const list = useNoteList({ query, habitId: route.params.habitId });

  const selectHabit = habitId => navigation.setParams({ habitId });

  function handleNewNote() {
    // A search would hide the new note on return.
    setSearchText('');
    navigation.navigate('NoteHabitPicker');
  }

  function renderItem({ item }) {
    if (item.type === 'heading') {
      const noteCount = query === '' ? list.noteCountsByHabitId[item.habitId] : null;
      return <NoteGroupHeading habitId={item.habitId} noteCount={noteCount} />;
    }
    return (
      <NoteRow
        note={item.note}
        searchTerms={searchTerms}
        isFirst={item.isFirst}
        isLast={item.isLast}
        onPress={() => navigation.navigate('NoteEditor', { noteId: item.note.id })}
      />
    );
  }

  const newNoteButton = <Button label={t('notes.newNote')} icon={faPlus} onPress={handleNewNote} />;

  if (list.noteCount === 0) {
    return (
      <Screen title={t('notes.title')}>
        <View className="grow justify-center pb-14">
          <EmptyState
            habitIds={['mental-models', 'feedback-loops', 'full-consideration']}
            title={t('notes.list.emptyTitle')}
            message={t('notes.list.emptyMessage')}
          >
            {newNoteButton}
          </EmptyState>
        </View>
      </Screen>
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
      {list.filterHabits.length > 0 && (
        <NoteHabitFilter
          habits={list.filterHabits}
          selectedHabitId={list.selectedHabitId}
          onChange={selectHabit}
        />
      )}
      <RecordList
        data={list.items}
        getItemType={item => item.type}
        renderItem={renderItem}
        scrollResetKey={`${list.selectedHabitId}:${query}`}
        onEndReached={list.loadMore}
        ItemSeparatorComponent={null}
        ListEmptyComponent={
          <View className="pt-2">
            <EmptyState
              icon={faMagnifyingGlass}
              title={t('notes.list.noMatchTitle')}
              message={t('notes.list.noMatchMessage')}
            >
              {list.selectedHabitId && (
                <Button
                  label={t('notes.list.searchAllHabits')}
                  variant="secondary"
                  onPress={() => selectHabit(null)}
                />
              )}
            </EmptyState>
          </View>
        }
      />
    </Screen>
  );
}
