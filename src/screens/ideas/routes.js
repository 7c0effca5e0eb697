import { IdeaDetailScreen } from './IdeaDetailScreen';
import { IdeasScreen } from './IdeasScreen';

export const ideasRoutes = [
  { name: 'Ideas', getComponent: () => IdeasScreen, initialParams: { habitId: null } },
  { name: 'IdeaDetail', getComponent: () => IdeaDetailScreen },
];
