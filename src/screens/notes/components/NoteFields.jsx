import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CharacterCounter } from '../../../components/CharacterCounter';
import { SaveErrorBanner } from '../../../components/SaveErrorBanner';
import { FIELD_LIMITS } from '../../../constants/fieldLimits';
import { SaveIndicator } from './SaveIndicator';
import { UncontrolledTextInput } from './UncontrolledTextInput';

const MIN_BODY_LENGTH_FOR_COUNTER = 9000;

function OverLimitCounter({ characterCount, limit }) {
  return (
    characterCount > limit.max && <CharacterCounter characterCount={characterCount} limit={limit} />
  );
}

/** `autosave` comes from useNoteAutosave. */
export function NoteFields({ autosave, initialNote, minBodyHeight, onFocus }) {
  const { t } = useTranslation();
  const bodyInputRef = useRef(null);
  const { titleLength, bodyLength, problem } = autosave.validation;
  const isBodyNearLimit =
    bodyLength >= MIN_BODY_LENGTH_FOR_COUNTER && bodyLength <= FIELD_LIMITS.noteBody.max;

  return (
    <>
      <UncontrolledTextInput
        multiline
        blurOnSubmit
        label={t('notes.editor.titleLabel')}
        placeholder={t('notes.editor.titlePlaceholder')}
        initialText={initialNote.title}
        variant="heading"
        maxFontSizeMultiplier={1.6}
        enterKeyHint="next"
        submitBehavior="submit"
        className="max-h-[30%] min-h-11 shrink-0 px-1 py-2"
        onChangeText={text => autosave.changeText('title', text)}
        onSubmitEditing={() => bodyInputRef.current.focus()}
        onFocus={onFocus}
        onBlur={autosave.flushSave}
      />
      <OverLimitCounter characterCount={titleLength} limit={FIELD_LIMITS.noteTitle} />
      {autosave.saveError ? (
        <SaveErrorBanner error={autosave.saveError} onRetry={autosave.flushSave} />
      ) : (
        <View className="flex-row items-center">
          <View className="flex-1 px-1">
            <SaveIndicator
              isSavePending={autosave.isSavePending}
              isStored={autosave.isStored}
              problem={problem}
            />
          </View>
          {/* On a row of its own, the counter would cover the caret's line as it appeared. */}
          {isBodyNearLimit && (
            <View className="flex-[2]">
              <CharacterCounter characterCount={bodyLength} limit={FIELD_LIMITS.noteBody} />
            </View>
          )}
        </View>
      )}
      {/* With a bounded height the native input scrolls by itself and keeps the caret in view. */}
      <UncontrolledTextInput
        ref={bodyInputRef}
        multiline
        label={t('notes.editor.bodyLabel')}
        placeholder={t('notes.editor.bodyPlaceholder')}
        initialText={initialNote.body}
        className="my-1.5 flex-1 px-1 py-0.5"
        style={{ minHeight: minBodyHeight }}
        onChangeText={text => autosave.changeText('body', text)}
        onFocus={onFocus}
        onBlur={autosave.flushSave}
      />
      <OverLimitCounter characterCount={bodyLength} limit={FIELD_LIMITS.noteBody} />
    </>
  );
}
