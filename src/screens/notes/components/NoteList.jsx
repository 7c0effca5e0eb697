import { faMagnifyingGlass } from '@fortawesome/free-solid-svg-icons/faMagnifyingGlass';
import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { HabitFilter } from '../../../components/HabitFilter';
import { RecordList } from '../../../components/RecordList';
import { useApp } from '../../../context/AppContext';
import { sumCounts } from '../../../domain/collections';
import { parseSearchTerms } from '../../../domain/text';
import { usePagedQuery } from '../../../hooks/useQuery';
import { listNotes } from '../../../storage/notes';
import { NoteGroupHeading } from './NoteGroupHeading';
import { NoteRow } from './NoteRow';

// A shorter list is quicker to scroll than to filter.
const MIN_NOTE_COUNT_FOR_FILTER = 20;

/** Returns the habits that have notes, or none if the list needs no filter. */
function getFilterHabits(habits, noteCountsByHabitId) {
  const noteCount = sumCounts(noteCountsByHabitId);
  const habitsWithNotes = habits.filter(habit => habit.id in noteCountsByHabitId);
  return noteCount >= MIN_NOTE_COUNT_FOR_FILTER && habitsWithNotes.length > 1
    ? habitsWithNotes
    : [];
}

/** Inserts a heading before each habit's notes, and marks the first and last note of each group. */
function buildListItems(notes) {
  return notes.flatMap((note, index) => {
    const { id, habitId } = note;
    const isFirst = notes[index - 1]?.habitId !== habitId;
    const isLast = notes[index + 1]?.habitId !== habitId;
    const noteItem = { type: 'note', id: `note:${id}`, note, isFirst, isLast };
    return isFirst ? [{ type: 'heading', id: habitId, habitId }, noteItem] : [noteItem];
  });
}

/** `habitId` filters the list only while the filter offers that habit. */
export const NoteList = memo(function NoteList({ query, habitId, noteCountsByHabitId }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { habits, habitTitlesById } = useApp().content;
  const filterHabits = getFilterHabits(habits, noteCountsByHabitId);
  const selectedHabitId = filterHabits.some(habit => habit.id === habitId) ? habitId : null;
  const habitIds = selectedHabitId ? [selectedHabitId] : habits.map(habit => habit.id);
  const { rows: notes, loadMore } = usePagedQuery(listNotes, { habitIds, query, habitTitlesById });
  const searchTerms = parseSearchTerms(query);

  const selectHabit = newHabitId => navigation.setParams({ habitId: newHabitId });

  function renderItem({ item }) {
    if (item.type === 'heading') {
      // Counting matches would scan every note, while a page stops at its last row.
      const noteCount = query === '' ? noteCountsByHabitId[item.habitId] : null;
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

  const noMatchState = (
    <View className="pt-2">
      <EmptyState
        icon={faMagnifyingGlass}
        title={t('notes.list.noMatchTitle')}
        message={t('notes.list.noMatchMessage')}
      >
        {selectedHabitId && (
          <Button
            label={t('notes.list.searchAllHabits')}
            variant="secondary"
            onPress={() => selectHabit(null)}
          />
        )}
      </EmptyState>
    </View>
  );

  return (
    <>
      {filterHabits.length > 0 && (
        <HabitFilter
          habits={filterHabits}
          selectedHabitId={selectedHabitId}
          onChange={selectHabit}
        />
      )}
      <RecordList
        data={buildListItems(notes)}
        getItemType={item => item.type}
        renderItem={renderItem}
        scrollResetKey={`${selectedHabitId}:${query}`}
        onEndReached={loadMore}
        ItemSeparatorComponent={null}
        ListEmptyComponent={noMatchState}
      />
    </>
  );
});
