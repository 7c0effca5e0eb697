import { backupRoutes } from '../screens/backup/routes';
import { cardsRoutes } from '../screens/cards/routes';
import { connectRoutes } from '../screens/connect/routes';
import { gameRoutes } from '../screens/game/routes';
import { groupPlayRoutes } from '../screens/groupPlay/routes';
import { homeRoutes } from '../screens/home/routes';
import { ideasRoutes } from '../screens/ideas/routes';
import { notesRoutes } from '../screens/notes/routes';
import { onboardingRoutes } from '../screens/onboarding/routes';
import { practiceRoutes } from '../screens/practice/routes';
import { progressRoutes } from '../screens/progress/routes';
import { settingsRoutes } from '../screens/settings/routes';
import { shopRoutes } from '../screens/shop/routes';
import { sortRoutes } from '../screens/sort/routes';
import { supportRoutes } from '../screens/support/routes';

/**
 * Each route holds the props of a Stack.Screen. Metro's inline requires defer a screen's import
 * until its getComponent runs.
 */
export const ROUTES = [
  ...backupRoutes,
  ...cardsRoutes,
  ...connectRoutes,
  ...gameRoutes,
  ...groupPlayRoutes,
  ...homeRoutes,
  ...ideasRoutes,
  ...notesRoutes,
  ...onboardingRoutes,
  ...practiceRoutes,
  ...progressRoutes,
  ...settingsRoutes,
  ...shopRoutes,
  ...sortRoutes,
  ...supportRoutes,
];
