import { StackActions } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useApp } from '../../context/AppContext';
import { useOverlay } from '../../context/OverlayContext';
import { COUNTDOWN_MINUTES, createCountdown } from '../../domain/countdown';
import { createTeam, TEAM_COUNT } from '../../domain/teams';
import { getLatestTeamNames } from '../../storage/groupGames';
import { createRecordId } from '../../storage/rows';
import { DealStage } from './components/DealStage';
import { DiscussionStage } from './components/DiscussionStage';
import { SetupStage } from './components/SetupStage';
import { GAME_IN_PROGRESS_DRAFT_ID, useGroupGameEditor } from './useGroupGameEditor';

/** `stage` ('setup', 'deal' or 'discussion') and `countdown` are stored only in the draft. */
function createGame(challengeText, teamNames) {
  return {
    id: createRecordId(),
    challengeText,
    teams: teamNames.map(createTeam),
    debrief: '',
    stage: 'setup',
    countdown: createCountdown(COUNTDOWN_MINUTES.initial),
  };
}

/** The challenge picker sets the `challengeText` parameter, also while a game is in progress. */
export function GroupGameScreen({ navigation, route }) {
  const { challengeText } = route.params;
  const { t } = useTranslation();
  const { database } = useApp();
  const { showToast } = useOverlay();
  const [previousNames] = useState(() => getLatestTeamNames(database));
  const defaultNames = t('groupPlay.defaultTeamNames', { returnObjects: true });

  const editor = useGroupGameEditor({
    draftId: GAME_IN_PROGRESS_DRAFT_ID,
    initialValue: () =>
      createGame(challengeText, previousNames ?? defaultNames.slice(0, TEAM_COUNT.initial)),
  });
  const { value: game, setValue } = editor;

  useEffect(() => {
    setValue(previousGame => ({ ...previousGame, challengeText }));
  }, [challengeText, setValue]);

  function handleFinish() {
    if (editor.saveValue()) {
      showToast(t('groupPlay.discussion.saved'));
      editor.closeEditor(StackActions.replace('GroupDebrief', { gameId: game.id }));
    }
  }

  if (game.stage === 'setup') {
    return (
      <SetupStage
        editor={editor}
        defaultNames={defaultNames}
        hasPreviousNames={previousNames !== null}
        onChangeChallenge={() => navigation.navigate('GroupChallenge')}
      />
    );
  }
  if (game.stage === 'deal') {
    return <DealStage editor={editor} />;
  }
  return <DiscussionStage editor={editor} onFinish={handleFinish} />;
}
