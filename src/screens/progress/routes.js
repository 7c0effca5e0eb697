import { ProgressScreen } from './ProgressScreen';

export const progressRoutes = [{ name: 'Progress', getComponent: () => ProgressScreen }];
