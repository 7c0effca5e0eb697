import { screen } from '@testing-library/react-native';
import { version as contentVersion } from '../../../content/manifest.json';
import { version as appVersion } from '../../../package.json';
import { navigateTo, relaunchApp, renderApp } from '../../../test/renderApp';
import { advanceTime, fillField, pressButton, selectOption } from '../../../test/userActions';
import { countRows } from '../../storage/rows';

let app;

async function confirmWithoutBackup() {
  await pressButton('Skip the backup');
  await pressButton('Delete everything');
}

beforeEach(async () => {
  app = await renderApp({ fixture: 'single' });
  await navigateTo('Settings');
});

test('shows the app and content versions', () => {
  expect(screen.getByText(appVersion)).toBeOnTheScreen();
  expect(screen.getByText(String(contentVersion))).toBeOnTheScreen();
});

describe('the Dark appearance', () => {
  beforeEach(async () => {
    await pressButton(/^Appearance/);
    await selectOption('Dark');
    await pressButton('Close');
  });

  test('changes the palette', () => {
    expect(screen.getByRole('heading', { name: 'Settings' })).toHaveStyle({ color: '#F1F5F9' });
  });

  test('applies to native views', () => {
    expect(app.services.appearance.getAppearance()).toBe('dark');
  });

  test('applies to native views again after a relaunch', async () => {
    app.services.appearance.setAppearance('system');

    await relaunchApp(app);

    expect(app.services.appearance.getAppearance()).toBe('dark');
  });
});

describe('Reset all my data', () => {
  beforeEach(() => pressButton('Reset all my data'));

  test('deletes nothing on Cancel', async () => {
    await pressButton('Cancel');

    expect(countRows(app.database, 'notes')).toBe(1);
  });

  test('deletes nothing on Cancel in the second dialog', async () => {
    await pressButton('Skip the backup');
    await pressButton('Cancel');

    expect(countRows(app.database, 'notes')).toBe(1);
  });

  test('deletes the records once confirmed', async () => {
    await confirmWithoutBackup();

    expect(countRows(app.database, 'notes')).toBe(0);
    expect(screen.getByText('All your data has been deleted')).toBeOnTheScreen();
  });

  test('saves a backup and asks again before deleting', async () => {
    await pressButton('Save a backup first');
    await advanceTime(100);

    expect(app.services.documents.savedFiles).toHaveLength(1);
    expect(screen.getByText(/^Your backup is saved/)).toBeOnTheScreen();
    expect(countRows(app.database, 'notes')).toBe(1);
  });

  test('stops when the backup is cancelled', async () => {
    app.services.documents.cancelNextSave();

    await pressButton('Save a backup first');
    await advanceTime(100);

    expect(screen.queryByText('Delete everything')).toBeNull();
    expect(countRows(app.database, 'notes')).toBe(1);
  });

  test('gives the cause when the records cannot be deleted', async () => {
    app.database.execute('PRAGMA query_only = ON');

    await confirmWithoutBackup();

    expect(screen.getByText(/^Not deleted\. .*readonly database/)).toBeOnTheScreen();
  });

  test('says when only the cleanup is unfinished', async () => {
    jest.spyOn(app.services.notifications, 'cancelAll').mockRejectedValue(new Error('busy'));

    await confirmWithoutBackup();

    expect(screen.getByText(/^Your records are deleted\. The reset will finish/)).toBeOnTheScreen();
  });
});

test('a save that was pending before a reset leaves no draft', async () => {
  await navigateTo('GameSetup');
  await pressButton('New challenge');
  await fillField('Challenge', 'Why is the bus late?');
  await navigateTo('Settings');

  await pressButton('Reset all my data');
  await confirmWithoutBackup();
  await advanceTime(3000);

  expect(countRows(app.database, 'drafts')).toBe(0);
});
