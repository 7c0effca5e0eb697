import { faCheck } from '@fortawesome/free-solid-svg-icons/faCheck';
import { faShareNodes } from '@fortawesome/free-solid-svg-icons/faShareNodes';
import { faTrashCan } from '@fortawesome/free-solid-svg-icons/faTrashCan';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Screen } from '../../../components/Screen';
import { useApp } from '../../../context/AppContext';
import { sanitizeText } from '../../../domain/text';
import { useLayout } from '../../../hooks/useLayout';
import { useShareText } from '../../../hooks/useShareText';
import { useNoteAutosave } from '../useNoteAutosave';
import { useNoteExit } from '../useNoteExit';
import { HabitPanel } from './HabitPanel';
import { NoteFields } from './NoteFields';

// A longer note opens with the panel collapsed, to leave room for reading.
const MAX_BODY_LENGTH_FOR_EXPANDED_PANEL = 400;
// With less height above the keyboard, at the default text size, the text gets all of it.
const MIN_HEIGHT_FOR_PANEL = 340;
const MIN_BODY_HEIGHT_BELOW_PANEL = 112;

export function NoteEditor({ initialNote, isExercise }) {
  const { t } = useTranslation();
  const habit = useApp().content.habitsById[initialNote.habitId];
  const insets = useSafeAreaInsets();
  const { safeHeight, fontScale } = useLayout();
  const keyboard = useKeyboardState();
  const shareText = useShareText();
  const autosave = useNoteAutosave(initialNote);
  const deleteAndLeave = useNoteExit(initialNote.id, autosave);
  const [isPanelExpanded, setIsPanelExpanded] = useState(
    initialNote.body.length <= MAX_BODY_LENGTH_FOR_EXPANDED_PANEL,
  );

  const isBlank = !autosave.isSavePending && autosave.validation.problem === 'blank';
  const showsPanel =
    !keyboard.isVisible || safeHeight - keyboard.height >= MIN_HEIGHT_FOR_PANEL * fontScale;

  function handleFocus() {
    // An exercise is followed while writing, so it stays open.
    if (!isExercise) {
      setIsPanelExpanded(false);
    }
  }

  function handleShare() {
    autosave.flushSave();
    const { title, body } = autosave.getCurrentNote();
    const paragraphs = [title, body, t('notes.editor.shareHabit', { title: habit.title })];
    shareText(paragraphs.map(sanitizeText).filter(Boolean).join('\n\n'));
  }

  const actions = [
    { label: t('notes.editor.share'), icon: faShareNodes, disabled: isBlank, onPress: handleShare },
    {
      label: t('notes.editor.delete'),
      icon: faTrashCan,
      disabled: isBlank && !autosave.isStored,
      onPress: deleteAndLeave,
    },
  ];
  if (keyboard.isVisible) {
    // Return inserts a line break, and an iPhone has no key that closes the keyboard.
    actions.push({
      label: t('common.done'),
      icon: faCheck,
      color: 'primary',
      onPress: () => Keyboard.dismiss(),
    });
  }

  return (
    <Screen title={t('notes.editor.title')} layout="fixed" actions={actions}>
      <View className="flex-1 px-4 py-1" style={{ marginBottom: insets.bottom }}>
        {showsPanel && (
          <HabitPanel
            habit={habit}
            isExercise={isExercise}
            isExpanded={isPanelExpanded}
            onToggle={() => setIsPanelExpanded(!isPanelExpanded)}
          />
        )}
        <NoteFields
          autosave={autosave}
          initialNote={initialNote}
          minBodyHeight={showsPanel && isPanelExpanded ? MIN_BODY_HEIGHT_BELOW_PANEL : 0}
          onFocus={handleFocus}
        />
      </View>
    </Screen>
  );
}
