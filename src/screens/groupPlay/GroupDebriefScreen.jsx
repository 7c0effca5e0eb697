import { faShareNodes } from '@fortawesome/free-solid-svg-icons/faShareNodes';
import { faTrashCan } from '@fortawesome/free-solid-svg-icons/faTrashCan';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { BulletList } from '../../components/BulletList';
import { Card } from '../../components/Card';
import { Screen } from '../../components/Screen';
import { SectionHeading } from '../../components/SectionHeading';
import { TextField } from '../../components/TextField';
import { FIELD_LIMITS } from '../../constants/fieldLimits';
import { useApp } from '../../context/AppContext';
import { useOverlay } from '../../context/OverlayContext';
import { useConfirmedDelete } from '../../hooks/useConfirmedDelete';
import { useLayout } from '../../hooks/useLayout';
import { useShareText } from '../../hooks/useShareText';
import { formatFullDate } from '../../localization/formatDate';
import { deleteGroupGame, getGroupGame } from '../../storage/groupGames';
import { ChallengeBanner } from './components/ChallengeBanner';
import { GameSaveFooter } from './components/GameSaveFooter';
import { TeamAnswerCard } from './components/TeamAnswerCard';
import { TeamGrid } from './components/TeamGrid';
import { formatDebrief } from './formatDebrief';
import { useGroupGameEditor } from './useGroupGameEditor';

const MIN_CARD_WIDTH = 360;
const MAX_JUMBO_LENGTH = 90;

export function GroupDebriefScreen({ route }) {
  const { gameId } = route.params;
  const { t } = useTranslation();
  const { content, database } = useApp();
  const { showToast } = useOverlay();
  const { isWide, getColumnCount } = useLayout('wide');
  const confirmDelete = useConfirmedDelete();
  const shareText = useShareText();
  const editor = useGroupGameEditor({
    draftId: `groupGame:${gameId}`,
    initialValue: () => getGroupGame(database, gameId),
  });
  const game = editor.value;

  function handleSave() {
    if (editor.saveValue()) {
      showToast(t('groupPlay.debrief.saved'));
      editor.closeEditor();
    }
  }

  async function handleDelete() {
    const isDeleted = await confirmDelete({
      title: t('groupPlay.debrief.deleteTitle'),
      message: t('groupPlay.debrief.deleteMessage'),
      successMessage: t('groupPlay.debrief.deleted'),
      performDelete: () => deleteGroupGame(database, gameId),
    });
    if (isDeleted) {
      editor.closeEditor();
    }
  }

  return (
    <Screen
      title={t('groupPlay.debrief.title')}
      width="wide"
      actions={[
        {
          label: t('groupPlay.debrief.share'),
          icon: faShareNodes,
          onPress: () => shareText(formatDebrief(game, content.habitsById)),
        },
        { label: t('groupPlay.debrief.delete'), icon: faTrashCan, onPress: handleDelete },
      ]}
      footer={<GameSaveFooter editor={editor} onSave={handleSave} />}
    >
      <View>
        <ChallengeBanner
          overline={formatFullDate(game.createdAt)}
          text={game.challengeText}
          maxJumboLength={MAX_JUMBO_LENGTH}
        />
      </View>
      <SectionHeading title={t('groupPlay.debrief.answers')} className="pt-1" />
      <TeamGrid
        editor={editor}
        columnCount={getColumnCount(MIN_CARD_WIDTH)}
        TeamComponent={TeamAnswerCard}
        size={isWide ? 'wide' : 'regular'}
      />
      <Card variant="tinted" className="gap-2 p-4">
        <AppText
          role="heading"
          aria-level={2}
          variant={isWide ? 'display' : 'title'}
          color="primary"
        >
          {t('groupPlay.debrief.promptsHeading')}
        </AppText>
        <BulletList
          items={t('groupPlay.debrief.prompts', { returnObjects: true })}
          variant={isWide ? 'display' : 'label'}
        />
      </Card>
      <TextField
        multiline
        label={t('groupPlay.debrief.notesLabel')}
        placeholder={t('groupPlay.debrief.notesPlaceholder')}
        limit={FIELD_LIMITS.debrief}
        value={game.debrief}
        onChangeText={debrief => editor.updateValue({ debrief })}
      />
    </Screen>
  );
}
