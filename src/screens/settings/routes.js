import { SettingsScreen } from './SettingsScreen';

export const settingsRoutes = [{ name: 'Settings', getComponent: () => SettingsScreen }];
