import { deleteOlderDraft } from '../storage/backupQueries';
import { savePreferences } from './preferences';
import { RECORD_TYPES } from './recordTypes';

/** Returns 'added', 'updated' or 'kept'. On equal timestamps the local record is kept. */
function getMergeOutcome(record, localEditTime) {
  if (localEditTime === undefined) {
    return 'added';
  }
  return record.updatedAt > localEditTime ? 'updated' : 'kept';
}

/** Returns `{ recordType, record, outcome }` for each record, in the order of writing. */
function planMerge(database, backup) {
  return RECORD_TYPES.flatMap(recordType => {
    const editTimes = new Map(
      recordType.listEditTimes(database).map(row => [row.id, row.editTime]),
    );
    return backup.records[recordType.name].map(record => ({
      recordType,
      record,
      outcome: getMergeOutcome(record, editTimes.get(record.id)),
    }));
  });
}

/** Counts `{ added, updated, kept }` in `total`, and in `byType` for each type with a record. */
export function previewRestore(database, backup) {
  const total = { added: 0, updated: 0, kept: 0 };
  const byType = {};
  for (const { recordType, outcome } of planMerge(database, backup)) {
    byType[recordType.name] ??= { added: 0, updated: 0, kept: 0 };
    byType[recordType.name][outcome] += 1;
    total[outcome] += 1;
  }
  return { total, byType };
}

/** Merges the records in one transaction, then applies the preferences. */
export function restoreBackup({ database, settings }, backup) {
  // Every outcome is decided before the first write, so that it matches the preview.
  const writes = planMerge(database, backup).filter(({ outcome }) => outcome !== 'kept');
  database.runTransaction(() => {
    for (const { recordType, record } of writes) {
      const { id, createdAt, updatedAt } = record;
      if (recordType.editorName) {
        // An editor opens on its draft, so an older draft would hide and then overwrite this edit.
        deleteOlderDraft(database, `${recordType.editorName}:${id}`, updatedAt);
      }
      recordType.saveRecord(database, record, { createdAt, updatedAt });
    }
  });
  savePreferences(settings, backup.preferences);
}
