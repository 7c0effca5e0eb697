import { screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';
import { renderApp } from '../../../test/renderApp';
import { pressAndroidBack, pressButton } from '../../../test/userActions';

beforeEach(() => renderApp({ fixture: null }));

test('Back opens the previous page', async () => {
  await pressButton('Next');
  await pressButton('Next');

  await pressAndroidBack();

  expect(screen.getByRole('heading', { name: 'Practise in minutes' })).toBeOnTheScreen();
});

test('Back on the first page leaves the app', async () => {
  const exitApp = jest.spyOn(BackHandler, 'exitApp').mockImplementation();

  await pressAndroidBack();

  expect(exitApp).toHaveBeenCalledTimes(1);
});
