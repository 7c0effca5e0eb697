import { NoteEditorScreen } from './NoteEditorScreen';
import { NoteHabitPickerScreen } from './NoteHabitPickerScreen';
import { NotesScreen } from './NotesScreen';

export const notesRoutes = [
  { name: 'Notes', getComponent: () => NotesScreen, initialParams: { habitId: null } },
  { name: 'NoteHabitPicker', getComponent: () => NoteHabitPickerScreen },
  { name: 'NoteEditor', getComponent: () => NoteEditorScreen },
];
