import { useApp } from '../../context/AppContext';
import { usePagedQuery, useQuery } from '../../hooks/useQuery';
import { countNotesByHabit, listNotes } from '../../storage/notes';

// A shorter list is quicker to scroll than to filter.
const MIN_NOTE_COUNT_FOR_FILTER = 20;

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

/** `filterHabits` is empty for a short list. `habitId` applies only while it is one of them. */
export function useNoteList({ query, habitId }) {
  const { habits, habitTitlesById } = useApp().content;
  const noteCountsByHabitId = useQuery(countNotesByHabit);
  const noteCount = Object.values(noteCountsByHabitId).reduce((sum, count) => sum + count, 0);
  const habitsWithNotes = habits.filter(habit => habit.id in noteCountsByHabitId);
  const filterHabits =
    noteCount >= MIN_NOTE_COUNT_FOR_FILTER && habitsWithNotes.length > 1 ? habitsWithNotes : [];
  const selectedHabitId = filterHabits.some(habit => habit.id === habitId) ? habitId : null;

  const { rows, loadMore } = usePagedQuery(listNotes, {
    habitIds: selectedHabitId ? [selectedHabitId] : habits.map(habit => habit.id),
    query,
    habitTitlesById,
  });

  return {
    items: buildListItems(rows),
    noteCount,
    noteCountsByHabitId,
    filterHabits,
    selectedHabitId,
    loadMore,
  };
}
