import { NO_BACK_SWIPE } from '../../navigation/screenOptions';
import { AnswerScreen } from './AnswerScreen';
import { ChallengeEditorScreen } from './ChallengeEditorScreen';
import { GameSetupScreen } from './GameSetupScreen';
import { PasteListScreen } from './PasteListScreen';
import { SavedAnswersScreen } from './SavedAnswersScreen';
import { SpinScreen } from './SpinScreen';

export const gameRoutes = [
  {
    name: 'GameSetup',
    getComponent: () => GameSetupScreen,
    initialParams: { context: 'literature' },
  },
  { name: 'ChallengeEditor', getComponent: () => ChallengeEditorScreen },
  { name: 'PasteList', getComponent: () => PasteListScreen },
  { name: 'Spin', getComponent: () => SpinScreen, options: NO_BACK_SWIPE },
  { name: 'SavedAnswers', getComponent: () => SavedAnswersScreen },
  { name: 'Answer', getComponent: () => AnswerScreen },
];
