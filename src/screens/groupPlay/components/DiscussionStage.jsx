import { faPen } from '@fortawesome/free-solid-svg-icons/faPen';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Screen } from '../../../components/Screen';
import { useOverlay } from '../../../context/OverlayContext';
import { useLayout } from '../../../hooks/useLayout';
import { ChallengeBanner } from './ChallengeBanner';
import { CountdownCard } from './CountdownCard';
import { GameSaveFooter } from './GameSaveFooter';
import { TeamGrid } from './TeamGrid';
import { TeamTile } from './TeamTile';

const MAX_JUMBO_LENGTH = 80;

// Tiles shrink as the number of teams grows, so that a wide window shows every team at once.
const WIDE_BOARDS = [
  { maxTeamCount: 2, rowCount: 1, tileSize: 'huge', minTileWidth: 300 },
  { maxTeamCount: 3, rowCount: 1, tileSize: 'tall', minTileWidth: 300 },
  { maxTeamCount: 8, rowCount: 2, tileSize: 'large', minTileWidth: 200 },
  { maxTeamCount: 14, rowCount: 3, tileSize: 'dense', minTileWidth: 188 },
];
const NARROW_BOARDS = [
  { maxTeamCount: 3, rowCount: 1, tileSize: 'roomy', minTileWidth: 240 },
  { maxTeamCount: 14, rowCount: 2, tileSize: 'regular', minTileWidth: 150 },
];

export function DiscussionStage({ editor, onFinish }) {
  const { challengeText, teams, countdown } = editor.value;
  const { t } = useTranslation();
  const { showDialog } = useOverlay();
  const { isWide, getColumnCount } = useLayout('wide');
  const { rowCount, tileSize, minTileWidth } = (isWide ? WIDE_BOARDS : NARROW_BOARDS).find(
    board => teams.length <= board.maxTeamCount,
  );
  const columnCount = Math.min(Math.ceil(teams.length / rowCount), getColumnCount(minTileWidth));

  async function confirmFinish() {
    const actionId = await showDialog({
      title: t('groupPlay.discussion.noAnswersTitle'),
      message: t('groupPlay.discussion.noAnswersMessage'),
      actions: [{ id: 'finish', label: t('groupPlay.discussion.finishNow') }],
      cancelLabel: t('groupPlay.discussion.keepPlaying'),
    });
    return actionId === 'finish';
  }

  // The button takes the position of "Deal all", so a double tap there must not end the game.
  async function handleFinish() {
    if (teams.some(team => team.answer !== '') || (await confirmFinish())) {
      onFinish();
    }
  }

  const hint = (
    <AppText variant="secondary" color="foreground-secondary" className="text-center">
      {t('groupPlay.discussion.hint')}
    </AppText>
  );

  return (
    <Screen
      title={t('groupPlay.discussion.title')}
      width="wide"
      actions={[
        {
          label: t('groupPlay.editSetup'),
          icon: faPen,
          size: 18,
          onPress: () => editor.updateValue({ stage: 'setup' }),
        },
      ]}
      footer={
        <GameSaveFooter
          editor={editor}
          label={t('groupPlay.discussion.finish')}
          onSave={handleFinish}
        />
      }
    >
      <View className={`gap-3 ${isWide ? 'flex-row' : 'flex-col'}`}>
        <View className={isWide ? 'flex-1' : ''}>
          <ChallengeBanner text={challengeText} maxJumboLength={MAX_JUMBO_LENGTH} />
        </View>
        <CountdownCard
          countdown={countdown}
          onChange={newCountdown => editor.updateValue({ countdown: newCountdown })}
        />
      </View>
      {!isWide && hint}
      <TeamGrid
        editor={editor}
        columnCount={columnCount}
        TeamComponent={TeamTile}
        size={tileSize}
      />
      {isWide && hint}
    </Screen>
  );
}
