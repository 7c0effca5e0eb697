import { HomeScreen } from './HomeScreen';

export const homeRoutes = [{ name: 'Home', getComponent: () => HomeScreen }];
