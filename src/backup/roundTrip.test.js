import fc from 'fast-check';
import { dumpDatabase, transferBackup } from '../../test/backups';
import { createTestApp } from '../../test/createTestApp';
import version1Backup from '../../test/fixtures/backup-v1.json';
import { recordsArbitrary } from '../../test/recordArbitraries';
import { saveNoteOrDraft } from '../storage/notes';
import { createBackup } from './createBackup';
import { readBackupText } from './readBackupFile';
import { RECORD_TYPES } from './recordTypes';
import { restoreBackup } from './restoreBackup';

async function createAppWithRecords(records) {
  const app = await createTestApp();
  for (const { name, saveRecord } of RECORD_TYPES) {
    for (const { createdAt, updatedAt, ...fields } of records[name]) {
      saveRecord(app.database, fields, { createdAt, updatedAt });
    }
  }
  return app;
}

test('restores arbitrary records field for field', async () => {
  await fc.assert(
    fc.asyncProperty(recordsArbitrary, async records => {
      const targetApp = await createTestApp();

      await transferBackup(await createAppWithRecords(records), targetApp);

      expect(createBackup(targetApp).records).toEqual(records);
    }),
    { numRuns: 40 },
  );
});

test('restores every row of the large fixture', async () => {
  const sourceApp = await createTestApp({ fixture: 'large' });
  const targetApp = await createTestApp();

  await transferBackup(sourceApp, targetApp);

  const restoredRows = dumpDatabase(targetApp.database);
  expect(restoredRows.notes).toHaveLength(5000);
  expect(restoredRows).toEqual(dumpDatabase(sourceApp.database));
});

test('restores a note draft as the editor stored it', async () => {
  const sourceApp = await createTestApp();
  const targetApp = await createTestApp();
  saveNoteOrDraft(sourceApp.database, { id: 'note-1', habitId: 'delays', title: 'Café', body: '' });

  await transferBackup(sourceApp, targetApp);

  const { drafts } = dumpDatabase(targetApp.database);
  expect(drafts).toHaveLength(1);
  expect(drafts).toEqual(dumpDatabase(sourceApp.database).drafts);
});

// A new table fails this test until RECORD_TYPES covers it and the source app has a row in it.
test('leaves no table out of the backup', async () => {
  const targetApp = await createTestApp();

  await transferBackup(await createAppWithRecords(version1Backup.records), targetApp);

  const rowsByTable = dumpDatabase(targetApp.database);
  expect(Object.keys(rowsByTable).filter(table => rowsByTable[table].length === 0)).toEqual([]);
});

// Users keep files of this version, so backup-v1.json must not be edited to make this pass.
test('restores all of a version 1 file', async () => {
  const app = await createTestApp();
  const { backup } = await readBackupText(JSON.stringify(version1Backup));

  restoreBackup(app, backup);

  const { preferences, records } = version1Backup;
  expect(createBackup(app)).toMatchObject({ preferences, records });
});
