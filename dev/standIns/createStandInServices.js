import { createAppearance } from './appearance';
import { createDatabase } from './database';
import { createDocuments } from './documents';
import { createFileSystem } from './fileSystem';
import { createHaptics } from './haptics';
import { createKeyValueStore } from './keyValueStore';
import { createLinking } from './linking';
import { createLocale } from './locale';
import { createNetwork } from './network';
import { createNotifications } from './notifications';
import { createShare } from './share';
import { createSplash } from './splash';
import { TimePicker } from './TimePicker';

/**
 * Creates in-memory services with the interface of `createDeviceServices`.
 *
 * @param options.SQL The initialized sql.js module.
 * @param options.bundledContent `{ readText(name), getUri(name) }` for the files in content/.
 * @param [options.databaseBytes] A result of `services.exportDatabase()`.
 * @param [options.fileSystemState] A result of `services.fileSystem.exportState()`.
 * @param [options.notificationsState] A result of `services.notifications.exportState()`.
 * @param [options.createFileUri] Maps `(path, base64)` to a URI; the default uses `file://`.
 * @param [options.onChange] Receives the name of the service that changed: 'database',
 *   'fileSystem', 'notifications', 'share' or 'linking'.
 */
export function createStandInServices({
  SQL,
  bundledContent,
  databaseBytes,
  fileSystemState,
  notificationsState,
  createFileUri,
  onChange,
}) {
  const databaseServices = createDatabase({
    SQL,
    bytes: databaseBytes,
    onChange: () => onChange?.('database'),
  });
  const fileSystem = createFileSystem({
    bundledContent,
    state: fileSystemState,
    createFileUri,
    onChange: () => onChange?.('fileSystem'),
  });

  return {
    ...databaseServices,
    keyValueStore: createKeyValueStore(),
    fileSystem,
    contentSource: null,
    notifications: createNotifications({
      state: notificationsState,
      onChange: () => onChange?.('notifications'),
    }),
    share: createShare({ fileSystem, onChange: () => onChange?.('share') }),
    documents: createDocuments(),
    network: createNetwork(),
    haptics: createHaptics(),
    linking: createLinking({ onChange: () => onChange?.('linking') }),
    splash: createSplash(),
    locale: createLocale(),
    appearance: createAppearance(),
    TimePicker,
    timePickerPresentation: 'inline',
  };
}
