import { Platform } from 'react-native';
import { CONTENT_STORE_URL } from '../constants/configuration';
import { createHttpContentSource } from '../content/httpContentSource';
import { createAppearance } from './appearance';
import { openDatabase } from './database';
import { DialogTimePicker } from './DialogTimePicker';
import { createDocuments } from './documents';
import { createFileSystem } from './fileSystem';
import { createHaptics } from './haptics';
import { InlineTimePicker } from './InlineTimePicker';
import { createKeyValueStore } from './keyValueStore';
import { createLinking } from './linking';
import { createLocale } from './locale';
import { createNetwork } from './network';
import { createNotifications } from './notifications';
import { createShare } from './share';
import { createSplash } from './splash';

export function createDeviceServices() {
  const isAndroid = Platform.OS === 'android';

  return {
    openDatabase,
    keyValueStore: createKeyValueStore(),
    fileSystem: createFileSystem(),
    contentSource: CONTENT_STORE_URL ? createHttpContentSource(CONTENT_STORE_URL) : null,
    notifications: createNotifications(),
    share: createShare(),
    documents: createDocuments(),
    network: createNetwork(),
    haptics: createHaptics(),
    linking: createLinking(),
    splash: createSplash(),
    locale: createLocale(),
    appearance: createAppearance(),
    TimePicker: isAndroid ? DialogTimePicker : InlineTimePicker,
    timePickerPresentation: isAndroid ? 'dialog' : 'inline',
  };
}
