import { faArrowRotateLeft } from '@fortawesome/free-solid-svg-icons/faArrowRotateLeft';
import { faCalendarDays } from '@fortawesome/free-solid-svg-icons/faCalendarDays';
import { faCheck } from '@fortawesome/free-solid-svg-icons/faCheck';
import { faShareNodes } from '@fortawesome/free-solid-svg-icons/faShareNodes';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { SaveErrorBanner } from '../../components/SaveErrorBanner';
import { Screen } from '../../components/Screen';
import { useApp } from '../../context/AppContext';
import { moveHabit } from '../../domain/sortPlacement';
import { useLayout } from '../../hooks/useLayout';
import { useShareText } from '../../hooks/useShareText';
import { Board } from './components/Board';
import { describeMove, formatSessionText } from './sortText';
import { useSortEditor } from './useSortEditor';
import { useSortTopic } from './useSortTopics';

// At the default text size. In a shorter window the columns need the prompt's height.
const MIN_HEIGHT_FOR_PROMPT = 360;

/** The habits in the `suggestedRightHabitIds` parameter start in the right column, unsaved. */
export function SortBoardScreen({ navigation, route }) {
  const { topicId, suggestedRightHabitIds } = route.params;
  const { t } = useTranslation();
  const { content, services } = useApp();
  const { safeHeight, fontScale, isWide } = useLayout();
  const shareText = useShareText();
  const topic = useSortTopic(topicId);
  const editor = useSortEditor(topic, suggestedRightHabitIds);
  const placement = editor.value;
  const isEmpty = placement.leftHabitIds.length + placement.rightHabitIds.length === 0;

  function handleMove(habitId, zone) {
    editor.setValue(value => moveHabit(value, habitId, zone));
    services.haptics.trigger('impact');
    const nextPlacement = moveHabit(placement, habitId, zone);
    AccessibilityInfo.announceForAccessibility(
      describeMove({ topic, placement: nextPlacement, habit: content.habitsById[habitId], zone }),
    );
  }

  function handleShare() {
    const session = { ...topic, ...placement, topicTitle: topic.title, updatedAt: new Date() };
    shareText(formatSessionText(session, content.habitTitlesById));
  }

  function handleSave() {
    if (editor.saveValue()) {
      editor.closeEditor();
    }
  }

  const actions = [
    {
      label: t('sort.history.title'),
      icon: faCalendarDays,
      onPress: () => navigation.navigate('SortHistory', { topicId, topicTitle: topic.title }),
    },
    {
      label: t('sort.board.startAgain'),
      icon: faArrowRotateLeft,
      disabled: isEmpty,
      onPress: editor.startNewSession,
    },
  ];

  const footer = (
    <>
      <SaveErrorBanner error={editor.saveError} />
      <View className="flex-row items-center gap-3">
        <Button label={t('common.save')} icon={faCheck} className="flex-1" onPress={handleSave} />
        <IconButton
          label={t('sort.session.share')}
          icon={faShareNodes}
          variant="raised"
          size={19}
          color="primary"
          disabled={isEmpty}
          onPress={handleShare}
        />
      </View>
    </>
  );

  return (
    <Screen title={topic.title} layout="fixed" width="full" actions={actions} footer={footer}>
      {safeHeight >= MIN_HEIGHT_FOR_PROMPT * fontScale && (
        <AppText
          variant={isWide ? 'lead' : 'secondary'}
          color="foreground-secondary"
          maxFontSizeMultiplier={1.5}
          className="px-4 pb-3 text-center"
        >
          {topic.prompt ?? t('sort.topics.defaultPrompt')}
        </AppText>
      )}
      <Board topic={topic} placement={placement} onMove={handleMove} />
    </Screen>
  );
}
