import { NO_BACK_SWIPE } from '../../navigation/screenOptions';
import { GroupChallengeScreen } from './GroupChallengeScreen';
import { GroupDebriefScreen } from './GroupDebriefScreen';
import { GroupGameScreen } from './GroupGameScreen';
import { GroupPlayScreen } from './GroupPlayScreen';

export const groupPlayRoutes = [
  { name: 'GroupPlay', getComponent: () => GroupPlayScreen },
  { name: 'GroupChallenge', getComponent: () => GroupChallengeScreen },
  { name: 'GroupGame', getComponent: () => GroupGameScreen, options: NO_BACK_SWIPE },
  { name: 'GroupDebrief', getComponent: () => GroupDebriefScreen },
];
