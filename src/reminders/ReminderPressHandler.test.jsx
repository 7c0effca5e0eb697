import { act, screen } from '@testing-library/react-native';
import { createAppWithReminders } from '../../test/reminders';
import { getRouteName, navigateTo, relaunchApp, renderApp } from '../../test/renderApp';
import { fillField, flushLayout, pressButton } from '../../test/userActions';

const LEVERAGE_REMINDER_ID = 'reminder-2027-01-09';

let services;

async function pressReminder() {
  await act(() => services.notifications.press(LEVERAGE_REMINDER_ID));
  await flushLayout();
}

function getLeverageCardHeading() {
  return screen.getByRole('heading', { name: /10 of 14/ });
}

async function typeChallenge() {
  await navigateTo('GameSetup');
  await pressButton('New challenge');
  await fillField('Challenge', 'Why is the bus late?');
}

beforeEach(async () => {
  ({ services } = await createAppWithReminders());
});

test('opens the card while the app is running', async () => {
  await renderApp({ services });

  await pressReminder();

  expect(getLeverageCardHeading()).toBeOnTheScreen();
});

test('opens the card of the press that launched the app', async () => {
  await services.notifications.press(LEVERAGE_REMINDER_ID);

  await renderApp({ services });

  expect(getLeverageCardHeading()).toBeOnTheScreen();
});

test('opens the card of a press that arrives while the content is loading', async () => {
  const { readBundledText } = services.fileSystem;
  jest.spyOn(services.fileSystem, 'readBundledText').mockImplementationOnce(async name => {
    await Promise.resolve();
    await services.notifications.press(LEVERAGE_REMINDER_ID);
    return readBundledText(name);
  });
  jest.spyOn(services.notifications, 'getInitialPress').mockResolvedValue(null);

  await renderApp({ services });

  expect(getLeverageCardHeading()).toBeOnTheScreen();
});

test('opens one card for a press that is both initial and an event', async () => {
  jest
    .spyOn(services.notifications, 'getInitialPress')
    .mockResolvedValue({ id: LEVERAGE_REMINDER_ID, habitId: 'leverage' });
  await renderApp({ services });
  await pressReminder();

  await pressButton('Back');

  expect(getRouteName()).toBe('Home');
});

test('ignores an initial press that an earlier launch handled', async () => {
  await services.notifications.press(LEVERAGE_REMINDER_ID);
  const app = await renderApp({ services });

  await relaunchApp(app);

  expect(getRouteName()).toBe('Home');
});

test('keeps an open editor and its text beneath the card', async () => {
  await renderApp({ services });
  await typeChallenge();
  await pressReminder();

  await pressButton('Back');

  expect(screen.getByLabelText('Challenge')).toHaveDisplayValue('Why is the bus late?');
});

test('cancels a dialog that belongs to the covered screen', async () => {
  await renderApp({ services });
  await typeChallenge();
  await pressButton('Back');

  await pressReminder();

  expect(screen.queryByText('Save your changes?')).toBeNull();
});
