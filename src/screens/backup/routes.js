import { RestoreBackupScreen } from './RestoreBackupScreen';

export const backupRoutes = [{ name: 'RestoreBackup', getComponent: () => RestoreBackupScreen }];
