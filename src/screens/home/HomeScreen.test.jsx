import { act } from '@testing-library/react-native';
import { buildGameRound } from '../../../test/records';
import { renderApp } from '../../../test/renderApp';
import { advanceTime, getButton, setAppState } from '../../../test/userActions';
import { saveGameRound } from '../../storage/gameRounds';

test('a tile’s count follows the stored records', async () => {
  const { database } = await renderApp();

  act(() => saveGameRound(database, buildGameRound()));

  expect(getButton(/^Game/)).toHaveTextContent(/1 answer$/);
});

test('the daily habit changes at midnight', async () => {
  jest.useFakeTimers({ now: new Date(2027, 0, 8, 23, 59, 59) });
  await renderApp();

  await advanceTime(1000);

  expect(getButton(/Today’s habit/)).toHaveTextContent(/Change your view/);
});

test('the daily habit catches up on return to the foreground', async () => {
  await renderApp();
  jest.setSystemTime(new Date(2027, 0, 10));

  await setAppState('active');

  expect(getButton(/Today’s habit/)).toHaveTextContent(/Test assumptions/);
});
