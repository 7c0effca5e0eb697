import { NO_BACK_SWIPE } from '../../navigation/screenOptions';
import { AnswerScreen } from './AnswerScreen';
import { ChallengeEditorScreen } from './ChallengeEditorScreen';
import { GameSetupScreen } from './GameSetupScreen';
import { SavedAnswersScreen } from './SavedAnswersScreen';
import { SpinScreen } from './SpinScreen';

export const gameRoutes = [
  {
    name: 'GameSetup',
    getComponent: () => GameSetupScreen,
    initialParams: { context: 'literature' },
  },
  { name: 'ChallengeEditor', getComponent: () => ChallengeEditorScreen },
  { name: 'Spin', getComponent: () => SpinScreen, options: NO_BACK_SWIPE },
  { name: 'SavedAnswers', getComponent: () => SavedAnswersScreen },
  { name: 'Answer', getComponent: () => AnswerScreen },
];
