import { createTestApp } from '../../test/createTestApp';
import { createBackup } from './createBackup';
import { readBackupText } from './readBackupFile';

test('creates a backup that the reader accepts unchanged', async () => {
  const backup = createBackup(await createTestApp({ fixture: 'sample' }));

  expect(await readBackupText(JSON.stringify(backup))).toEqual({ backup });
});
