import { faArrowsSpin } from '@fortawesome/free-solid-svg-icons/faArrowsSpin';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { SaveFooter } from '../../components/SaveFooter';
import { Screen } from '../../components/Screen';
import { useApp } from '../../context/AppContext';
import { useOverlay } from '../../context/OverlayContext';
import { selectRandomHabitId } from '../../domain/spinner';
import { createRecordId } from '../../storage/rows';
import { AnswerForm } from './components/AnswerForm';
import { ChallengeCard } from './components/ChallengeCard';
import { SpinStage } from './components/SpinStage';
import { useRoundEditor } from './useRoundEditor';
import { useWheel } from './useWheel';

function createRound(challenge, habitId) {
  return {
    id: createRecordId(),
    challengeId: challenge.id,
    challengeText: challenge.text,
    habitId,
    answer: '',
  };
}

/** With the `habitId` parameter the habit is fixed and there is no wheel. */
export function SpinScreen({ navigation, route }) {
  const { challenge, habitId: fixedHabitId = null } = route.params;
  const { t } = useTranslation();
  const { settings } = useApp();
  const { showToast } = useOverlay();

  const editor = useRoundEditor({
    draftId: `spin:${challenge.id}:${fixedHabitId ?? 'wheel'}`,
    initialValue: () => createRound(challenge, fixedHabitId),
  });
  const { habitId, answer } = editor.value;

  const wheel = useWheel({
    initialHabitId: habitId,
    selectHabitId: () => selectRandomHabitId([habitId ?? settings.get('lastSpinHabitId')]),
    onLand(landedHabitId) {
      editor.resetValue(createRound(challenge, landedHabitId));
      settings.set('lastSpinHabitId', landedHabitId);
    },
  });

  async function handleSpinAgain() {
    if (await editor.resolveUnsavedChanges()) {
      editor.resetValue(createRound(challenge, null));
      wheel.startSpin();
    }
  }

  function handleSave() {
    if (editor.saveValue()) {
      Keyboard.dismiss();
      showToast(t('game.answer.saved'));
    }
  }

  const answerForm = habitId && (
    <AnswerForm
      habitId={habitId}
      answer={answer}
      onChangeAnswer={text => editor.updateValue({ answer: text })}
    />
  );

  const footer = (
    <>
      {habitId && (
        <SaveFooter editor={editor} label={t('game.answer.save')} onSave={handleSave}>
          {!fixedHabitId && (
            <Button
              label={t('game.spin.spinAgain')}
              icon={faArrowsSpin}
              variant="secondary"
              onPress={handleSpinAgain}
            />
          )}
        </SaveFooter>
      )}
      <Button
        label={t('game.newChallenge')}
        variant={habitId ? 'plain' : 'secondary'}
        onPress={() => navigation.popTo('GameSetup', {}, { merge: true })}
      />
    </>
  );

  return (
    <Screen
      title={fixedHabitId ? t('game.spin.titleWithHabit') : t('game.spin.title')}
      footer={footer}
      footerClassName={habitId && !fixedHabitId ? 'bg-surface' : undefined}
    >
      <ChallengeCard overline={t(`game.contexts.${challenge.context}`)} text={challenge.text} />
      {fixedHabitId ? (
        <Card variant="large" className="p-4">
          {answerForm}
        </Card>
      ) : (
        <SpinStage wheel={wheel} result={answerForm} />
      )}
    </Screen>
  );
}
