import { buildBackup } from '../../test/backups';
import { createTestApp } from '../../test/createTestApp';
import { saveDraft } from '../storage/drafts';
import { createBackup } from './createBackup';

test('holds the default preferences and empty lists when there are no records', async () => {
  const backup = createBackup(await createTestApp());

  expect(backup).toEqual(buildBackup({ createdAt: expect.any(String) }));
});

test('holds note drafts and no other drafts', async () => {
  const app = await createTestApp();
  const noteDraft = { id: 'note-1', habitId: 'delays', title: 'Timetable', body: '' };
  saveDraft(app.database, { id: 'note:note-1', value: noteDraft });
  saveDraft(app.database, { id: 'challenge:new', value: { text: 'Why' } });

  expect(Object.values(createBackup(app).records).flat()).toMatchObject([noteDraft]);
});
