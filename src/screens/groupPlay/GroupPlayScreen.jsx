import { faPlay } from '@fortawesome/free-solid-svg-icons/faPlay';
import { faPlus } from '@fortawesome/free-solid-svg-icons/faPlus';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { EmptyScreen } from '../../components/EmptyScreen';
import { RecordList } from '../../components/RecordList';
import { Screen } from '../../components/Screen';
import { ScreenIntro } from '../../components/ScreenIntro';
import { SectionHeading } from '../../components/SectionHeading';
import { usePagedQuery, useQuery } from '../../hooks/useQuery';
import { formatShortDate } from '../../localization/formatDate';
import { getDraftValue } from '../../storage/drafts';
import { listGroupGames } from '../../storage/groupGames';
import { GameRow } from './components/GameRow';
import { GAME_IN_PROGRESS_DRAFT_ID } from './useGroupGameEditor';

export function GroupPlayScreen({ navigation }) {
  const { t } = useTranslation();
  const { rows: games, loadMore } = usePagedQuery(listGroupGames, {});
  const gameInProgress = useQuery(getDraftValue, GAME_IN_PROGRESS_DRAFT_ID);

  function resumeGame() {
    navigation.navigate('GroupGame', { challengeText: gameInProgress.challengeText });
  }

  const playButton = gameInProgress ? (
    <Button label={t('groupPlay.list.resumeGame')} icon={faPlay} onPress={resumeGame} />
  ) : (
    <Button
      label={t('groupPlay.list.newGame')}
      icon={faPlus}
      onPress={() => navigation.navigate('GroupChallenge')}
    />
  );

  if (games.length === 0 && !gameInProgress) {
    return (
      <EmptyScreen
        screenTitle={t('groupPlay.title')}
        habitIds={['connections', 'perspectives', 'feedback-loops']}
        title={t('groupPlay.list.heading')}
        message={t('groupPlay.list.emptyMessage')}
      >
        {playButton}
      </EmptyScreen>
    );
  }

  const listHeader = (
    <View className="gap-4 pb-2">
      <ScreenIntro title={t('groupPlay.list.heading')} subtitle={t('groupPlay.list.subtitle')} />
      {gameInProgress && (
        <GameRow
          game={gameInProgress}
          overline={t('groupPlay.list.inProgress')}
          variant="tinted"
          onPress={resumeGame}
        />
      )}
      {games.length > 0 && <SectionHeading title={t('groupPlay.list.debriefs')} />}
    </View>
  );

  return (
    <Screen title={t('groupPlay.title')} layout="fixed" footer={playButton}>
      <RecordList
        data={games}
        onEndReached={loadMore}
        ListHeaderComponent={listHeader}
        renderItem={({ item: game }) => (
          <GameRow
            game={game}
            overline={formatShortDate(game.createdAt)}
            onPress={() => navigation.navigate('GroupDebrief', { gameId: game.id })}
          />
        )}
      />
    </Screen>
  );
}
