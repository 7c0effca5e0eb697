import { StackActions } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { SaveFooter } from '../../components/SaveFooter';
import { Screen } from '../../components/Screen';
import { TextField } from '../../components/TextField';
import { useApp } from '../../context/AppContext';
import { useOverlay } from '../../context/OverlayContext';
import { CUSTOM_CONTEXT } from '../../domain/challengeContexts';
import {
  createChallengeListParser,
  getNewChallengeTexts,
  MAX_LIST_LINE_COUNT,
} from '../../domain/challengeList';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useEditor } from '../../hooks/useEditor';
import { formatNumber } from '../../localization/formatNumber';
import { addChallenges, listChallengeTexts } from '../../storage/challenges';
import { PastePreview } from './components/PastePreview';
import { SubjectPicker } from './components/SubjectPicker';

// The limits apply to each line, and the preview reports them.
const NO_LIMIT = { min: 0, max: Infinity };
const FIELD_STYLE = { height: 152 };

function createParser(database) {
  return createChallengeListParser(listChallengeTexts(database));
}

export function PasteListScreen() {
  const { t } = useTranslation();
  const { database } = useApp();
  const { showToast } = useOverlay();
  const [parseList] = useState(() => createParser(database));

  function getValidationMessage({ text }) {
    const list = parseList(text);
    if (list.lineCount > MAX_LIST_LINE_COUNT) {
      return t('game.paste.tooManyMessage', {
        lineCount: formatNumber(list.lineCount),
        max: formatNumber(MAX_LIST_LINE_COUNT),
      });
    }
    return getNewChallengeTexts(list).length === 0 ? t('game.paste.nothingNew') : null;
  }

  const editor = useEditor({
    draftId: 'challengeList:new',
    initialValue: { text: '', context: CUSTOM_CONTEXT },
    getValidationMessage,
    writeValue({ text, context }) {
      // A new parser sees the rows of an earlier write, so a double tap adds nothing twice.
      const parseAgainstStoredTexts = createParser(database);
      addChallenges(database, {
        texts: getNewChallengeTexts(parseAgainstStoredTexts(text)),
        context,
      });
    },
  });

  const list = parseList(editor.value.text);
  const count = getNewChallengeTexts(list).length;
  const countOptions = { count, formattedCount: formatNumber(count) };
  const isTooLong = list.lineCount > MAX_LIST_LINE_COUNT;
  const hasProblem = count < list.lineCount;
  const problemMessage = isTooLong ? editor.validationMessage : t('game.paste.hasSkippedLines');

  useAnnouncement(hasProblem && problemMessage);

  function handleSave() {
    if (editor.saveValue()) {
      showToast(t('game.paste.added', countOptions));
      editor.closeEditor(
        StackActions.popTo('GameSetup', { context: CUSTOM_CONTEXT }, { merge: true }),
      );
    }
  }

  const form = (
    <View className="gap-3 pb-4">
      <AppText variant="secondary" color="foreground-secondary" className="px-1">
        {t('game.paste.hint')}
      </AppText>
      <TextField
        multiline
        isCompact
        autoCorrect={false}
        label={t('game.paste.label')}
        placeholder={t('game.paste.placeholder')}
        limit={NO_LIMIT}
        style={FIELD_STYLE}
        value={editor.value.text}
        onChangeText={text => editor.updateValue({ text })}
      />
      {/* The keyboard can cover the preview, so a problem is also stated beside the field. */}
      {hasProblem && (
        <AppText
          role="alert"
          variant="caption"
          weight="semibold"
          color="error"
          className="-mt-1 px-1"
        >
          {problemMessage}
        </AppText>
      )}
      <SubjectPicker
        value={editor.value.context}
        onChange={context => editor.updateValue({ context })}
      />
    </View>
  );

  return (
    <Screen
      title={t('game.paste.title')}
      layout="fixed"
      footer={
        <SaveFooter editor={editor} label={t('game.paste.add', countOptions)} onSave={handleSave} />
      }
    >
      <PastePreview lines={list.lines} header={form} />
    </Screen>
  );
}
