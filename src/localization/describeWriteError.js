import { t } from './i18n';

// The messages of SQLite, of Android's file system and of iOS's file system.
const STORAGE_FULL_PATTERN = /disk is full|ENOSPC|No space left|out of space|enough space/i;

/** Returns the cause of a failed write as a sentence for the user. */
export function describeWriteError(error) {
  return STORAGE_FULL_PATTERN.test(error.message)
    ? t('common.writeError.storageFull')
    : t('common.writeError.other', { detail: error.message });
}
