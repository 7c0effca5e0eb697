import { SupportPageScreen } from './SupportPageScreen';
import { SupportScreen } from './SupportScreen';

export const supportRoutes = [
  { name: 'Support', getComponent: () => SupportScreen },
  { name: 'SupportPage', getComponent: () => SupportPageScreen },
];
