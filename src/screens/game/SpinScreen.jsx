import { faArrowsSpin } from '@fortawesome/free-solid-svg-icons/faArrowsSpin';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import { AnswerForm } from '../../components/AnswerForm';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ChallengeCard } from '../../components/ChallengeCard';
import { SaveFooter } from '../../components/SaveFooter';
import { Screen } from '../../components/Screen';
import { useApp } from '../../context/AppContext';
import { useOverlay } from '../../context/OverlayContext';
import { selectRandomHabitId } from '../../domain/spinner';
import { useLayout } from '../../hooks/useLayout';
import { useWheel } from '../../hooks/useWheel';
import { createRecordId } from '../../storage/rows';
import { SpinStage } from './components/SpinStage';
import { useRoundEditor } from './useRoundEditor';

const MIN_HEIGHT_FOR_FULL_FOOTER = 700;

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
  const { hasLargeText, safeHeight } = useLayout();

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

  const spinAgainButton = !fixedHabitId && (
    <Button
      label={t('game.spin.spinAgain')}
      icon={faArrowsSpin}
      variant="secondary"
      onPress={handleSpinAgain}
    />
  );
  const newChallengeButton = (
    <Button
      label={t('game.newChallenge')}
      variant={habitId ? 'plain' : 'secondary'}
      onPress={() => navigation.popTo('GameSetup', {}, { merge: true })}
    />
  );

  // Where height is scarce the footer keeps one row, and the other buttons scroll with the form.
  const isFooterCompact = hasLargeText || safeHeight < MIN_HEIGHT_FOR_FULL_FOOTER;

  const answerForm = habitId && (
    <View className="gap-3">
      <AnswerForm
        habitId={habitId}
        value={answer}
        onChangeText={text => editor.updateValue({ answer: text })}
      />
      {hasLargeText && spinAgainButton}
      {isFooterCompact && newChallengeButton}
    </View>
  );

  const answerFooter = (
    <>
      <SaveFooter editor={editor} label={t('game.answer.save')} onSave={handleSave}>
        {!hasLargeText && spinAgainButton}
      </SaveFooter>
      {!isFooterCompact && newChallengeButton}
    </>
  );

  return (
    <Screen
      title={fixedHabitId ? t('game.spin.titleWithHabit') : t('game.spin.title')}
      footer={habitId ? answerFooter : newChallengeButton}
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
