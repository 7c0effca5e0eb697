import { PracticeScreen } from './PracticeScreen';

export const practiceRoutes = [{ name: 'Practice', getComponent: () => PracticeScreen }];
