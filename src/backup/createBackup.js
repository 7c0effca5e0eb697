import { BACKUP_FORMAT, BACKUP_VERSION } from './backupFormat';
import { getPreferences } from './preferences';
import { RECORD_TYPES } from './recordTypes';

/** Reads synchronously, so no write can occur between two records. */
export function createBackup({ database, settings }) {
  const recordEntries = database.runReadTransaction(() =>
    RECORD_TYPES.map(({ name, listIds, getRecord }) => [
      name,
      listIds(database).map(id => getRecord(database, id)),
    ]),
  );
  return {
    // format comes first so that a truncated file is still recognised as a backup.
    format: BACKUP_FORMAT,
    version: BACKUP_VERSION,
    createdAt: new Date().toISOString(),
    preferences: getPreferences(settings),
    records: Object.fromEntries(recordEntries),
  };
}
