import { openSettingsRow, resetAllData, turnOnReminders } from '../support/settingsSteps';
import { completeSort } from '../support/sortSteps';

const SAMPLE = { fixture: 'sample' };

async function chooseResetAction(app, name) {
  await openSettingsRow(app, 'Reset all my data');
  await app.pressButton(name);
}

export const scenes = [
  { name: 'settings-off', prepare: app => app.pressButton('Settings') },
  {
    name: 'settings-on',
    parameters: SAMPLE,
    async prepare(app) {
      await turnOnReminders(app);
      await app.selectOption('Weekdays');
    },
  },
  { name: 'settings-no-habits', prepare: turnOnReminders },
  {
    name: 'settings-permission-denied',
    parameters: { ...SAMPLE, permission: 'denied' },
    prepare: turnOnReminders,
  },
  {
    name: 'settings-scheduling-failed',
    parameters: SAMPLE,
    async prepare(app) {
      await app.page.evaluate(() => {
        window.services.notifications.scheduleTrigger = () =>
          Promise.reject(new Error('Alarm limit reached'));
      });
      await turnOnReminders(app);
    },
  },
  {
    name: 'settings-permission-revoked',
    parameters: SAMPLE,
    async prepare(app) {
      await turnOnReminders(app);
      await app.pressButton('Back');
      await app.page.evaluate(() => {
        window.services.notifications.setPermission('denied');
        document.dispatchEvent(new Event('visibilitychange'));
      });
    },
  },
  {
    name: 'settings-reminder-offer',
    prepare: app => completeSort(app, 'Reminders', { right: ['See the whole'] }),
  },
  { name: 'settings-time', prepare: app => openSettingsRow(app, /^Time/) },
  { name: 'settings-appearance', prepare: app => openSettingsRow(app, /^Appearance/) },
  {
    name: 'settings-reset',
    parameters: SAMPLE,
    prepare: app => openSettingsRow(app, 'Reset all my data'),
  },
  {
    name: 'settings-reset-after-backup',
    parameters: SAMPLE,
    async prepare(app) {
      await chooseResetAction(app, 'Save a backup first');
      await app.page.getByText(/^Your backup is saved/).waitFor();
    },
  },
  {
    name: 'settings-reset-without-backup',
    parameters: SAMPLE,
    prepare: app => chooseResetAction(app, 'Skip the backup'),
  },
  {
    name: 'settings-reset-done',
    parameters: SAMPLE,
    async prepare(app) {
      await app.pressButton('Settings');
      await resetAllData(app);
    },
  },
];
