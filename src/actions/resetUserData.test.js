import { createTestApp, relaunchTestApp } from '../../test/createTestApp';
import { buildChallenge } from '../../test/records';
import { getPendingTriggers } from '../../test/reminders';
import { saveChallenge } from '../storage/challenges';
import { saveDraft } from '../storage/drafts';
import { updateReminderSettings } from '../storage/reminders';
import { countRows } from '../storage/rows';
import { writeExportImage } from './exportFiles';
import { resetUserData } from './resetUserData';
import { syncReminders } from './syncReminders';

let app;

function listTables(hasExpectedRowCount) {
  return app.database
    .execute("SELECT name FROM sqlite_schema WHERE type = 'table'")
    .map(({ name }) => name)
    .filter(name => hasExpectedRowCount(countRows(app.database, name)));
}

async function failResetDuringCleanup() {
  jest.spyOn(app.services.notifications, 'cancelAll').mockRejectedValueOnce(new Error('busy'));
  await expect(resetUserData(app)).rejects.toThrow('busy');
}

beforeEach(async () => {
  app = await createTestApp({ fixture: 'sample' });
  saveDraft(app.database, { id: 'note:new', value: { body: 'A private thought' } });
  updateReminderSettings(app.settings, {
    enabled: true,
    frequency: 'weekdays',
    timeOfDay: '19:30',
  });
  await syncReminders(app);
});

test('starts from a row in every table', () => {
  expect(listTables(rowCount => rowCount === 0)).toEqual([]);
});

test('empties every table but habits', async () => {
  await resetUserData(app);

  expect(listTables(rowCount => rowCount > 0)).toEqual(['habits']);
});

test('leaves no deleted text in the database file', async () => {
  await resetUserData(app);

  expect(Buffer.from(app.services.exportDatabase()).includes('A private thought')).toBe(false);
});

test('restores the default reminder settings', async () => {
  await resetUserData(app);

  expect(app.settings.get('reminders')).toMatchObject({
    enabled: false,
    frequency: 'daily',
    timeOfDay: '08:00',
    habitIds: [],
    scheduledIds: [],
  });
});

test.each([
  ['lastSpinHabitId', 'delays'],
  ['lastBackupAt', '2027-01-02T10:00:00.000Z'],
])('clears %s', async (name, value) => {
  app.settings.set(name, value);

  await resetUserData(app);

  expect(app.settings.get(name)).toBeNull();
});

test('keeps the appearance', async () => {
  app.settings.set('appearance', 'dark');

  await resetUserData(app);

  expect(app.settings.get('appearance')).toBe('dark');
});

test('removes pending and delivered notifications', async () => {
  await app.services.notifications.deliver(getPendingTriggers(app)[0].id);

  await resetUserData(app);

  expect(app.services.notifications.exportState()).toMatchObject({
    pendingTriggers: [],
    deliveredTriggers: [],
  });
});

test('removes the notifications of a synchronisation in progress', async () => {
  const schedulingStarted = new Promise(resolve => {
    jest.spyOn(app.services.notifications, 'createChannel').mockImplementation(resolve);
  });
  updateReminderSettings(app.settings, { timeOfDay: '07:00' });
  const synchronisation = syncReminders(app);
  await schedulingStarted;

  await Promise.all([resetUserData(app), synchronisation]);

  expect(getPendingTriggers(app)).toEqual([]);
});

test('deletes exported images', async () => {
  const { fileSystem } = app.services;
  await writeExportImage(app.services, 'AAAA');

  await resetUserData(app);

  expect(await fileSystem.listDirectory(fileSystem.cacheDirectory)).toEqual([]);
});

describe('the next launch', () => {
  test('deletes the records of a reset that was killed at its start', async () => {
    app.settings.set('pendingResetStep', 'records');

    app = await relaunchTestApp(app.services);

    expect(listTables(rowCount => rowCount > 0)).toEqual(['habits']);
  });

  test('finishes a failed cleanup', async () => {
    await failResetDuringCleanup();

    await relaunchTestApp(app.services);

    expect(getPendingTriggers(app)).toEqual([]);
  });

  test('keeps records made after a failed cleanup', async () => {
    await failResetDuringCleanup();
    saveChallenge(app.database, buildChallenge());

    const { database } = await relaunchTestApp(app.services);

    expect(countRows(database, 'challenges')).toBe(1);
  });

  test('succeeds when the cleanup fails again', async () => {
    await failResetDuringCleanup();
    app.services.notifications.cancelAll.mockRejectedValueOnce(new Error('busy'));

    const { settings } = await relaunchTestApp(app.services);

    expect(settings.get('pendingResetStep')).toBe('cleanup');
  });

  test('keeps the records after a reset that was reported as failed', async () => {
    app.database.execute('PRAGMA query_only = ON');
    await expect(resetUserData(app)).rejects.toThrow('readonly');
    app.database.execute('PRAGMA query_only = OFF');

    const { database } = await relaunchTestApp(app.services);

    expect(countRows(database, 'notes')).toBe(12);
  });
});
