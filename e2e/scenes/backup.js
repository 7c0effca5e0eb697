import { buildBackup, buildBackupNote } from '../../test/backups';
import version1Backup from '../../test/fixtures/backup-v1.json';
import { chooseBackup, confirmRestore, downloadBackup } from '../support/backupSteps';

const FILE_NAME = 'understory-backup-2027-01-02-120000.json';
const BACKUP_TEXT = JSON.stringify(version1Backup);

async function openFile(app, text, name = FILE_NAME) {
  await app.pressButton('Settings');
  await chooseBackup(app, { name, text });
}

/** Saves a backup of the scene's fixture, then opens it on a device with `targetFixture`. */
async function previewOnOtherDevice(app, targetFixture = 'empty') {
  await app.pressButton('Settings');
  const { name, text } = await downloadBackup(app);
  await app.launch({ persist: 0, fixture: targetFixture });
  await openFile(app, text, name);
}

export const scenes = [
  {
    name: 'backup-saving',
    async prepare(app) {
      await app.page.evaluate(() => {
        window.services.documents.saveFile = () => new Promise(() => {});
      });
      await app.pressButton('Settings');
      await app.pressButton('Save a backup');
    },
  },
  {
    name: 'backup-saved',
    async prepare(app) {
      await app.pressButton('Settings');
      await downloadBackup(app);
    },
  },
  {
    name: 'backup-restore-start',
    async prepare(app) {
      await app.pressButton('Settings');
      await app.pressButton('Restore a backup');
    },
  },
  {
    name: 'backup-restore-opening',
    async prepare(app) {
      await app.pressButton('Settings');
      await app.pressButton('Restore a backup');
      await Promise.all([app.page.waitForEvent('filechooser'), app.pressButton('Choose a file')]);
    },
  },
  { name: 'backup-preview-empty', prepare: previewOnOtherDevice },
  {
    name: 'backup-preview-settings-only',
    prepare: app =>
      openFile(app, JSON.stringify(buildBackup({ preferences: version1Backup.preferences }))),
  },
  {
    name: 'backup-preview-single',
    prepare: app =>
      openFile(app, JSON.stringify(buildBackup({ records: { notes: [buildBackupNote()] } }))),
  },
  { name: 'backup-preview-large', parameters: { fixture: 'large' }, prepare: previewOnOtherDevice },
  {
    name: 'backup-preview-merge',
    parameters: { fixture: 'typical' },
    prepare: app => previewOnOtherDevice(app, 'sample'),
  },
  {
    name: 'backup-not-restored',
    async prepare(app) {
      await openFile(app, BACKUP_TEXT);
      await app.page.evaluate(() => window.services.setDatabaseFull(true));
      await app.pressButton('Restore');
    },
  },
  {
    name: 'backup-restored',
    parameters: { fixture: 'sample' },
    async prepare(app) {
      await previewOnOtherDevice(app);
      await confirmRestore(app);
    },
  },
  { name: 'backup-refused-truncated', prepare: app => openFile(app, BACKUP_TEXT.slice(0, 500)) },
  { name: 'backup-refused-foreign', prepare: app => openFile(app, '%PDF-1.7', 'Timetable.pdf') },
  {
    name: 'backup-refused-newer',
    prepare: app => openFile(app, JSON.stringify(buildBackup({ version: 99 }))),
  },
  {
    name: 'backup-refused-damaged',
    prepare: app => openFile(app, BACKUP_TEXT.replace('"delays"', 'null')),
  },
];
