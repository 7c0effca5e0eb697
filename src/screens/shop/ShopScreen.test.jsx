import { screen } from '@testing-library/react-native';
import { navigateTo, renderApp } from '../../../test/renderApp';
import { renderAppWithDocument } from '../../../test/renderAppWithDocument';
import { pressElement } from '../../../test/userActions';

async function openShop() {
  const app = await renderApp();
  await navigateTo('Shop');
  return app;
}

function pressProduct() {
  return pressElement(screen.getByRole('link', { name: /Beer Game/ }));
}

test('shows the maker exactly as the content names it', async () => {
  await openShop();

  expect(screen.getByText('Sold through The Game Crafter')).toBeOnTheScreen();
});

test('says that the app takes no payments', async () => {
  await openShop();

  expect(screen.getByText(/Understory takes no payments/)).toBeOnTheScreen();
});

test('does not open the browser when offline', async () => {
  const { services } = await openShop();
  services.network.setOnline(false);

  await pressProduct();

  expect(services.linking.openedUrls).toEqual([]);
});

test('shows a failure to open the browser', async () => {
  const { services } = await openShop();
  jest.spyOn(services.linking, 'openUrl').mockRejectedValue(new Error('No Activity found'));

  await pressProduct();

  expect(screen.getByText(/The store didn’t open/)).toBeOnTheScreen();
});

test('explains content that has no products', async () => {
  await renderAppWithDocument('products.json', []);

  await navigateTo('Shop');

  expect(screen.getByText('Nothing in the shop yet.')).toBeOnTheScreen();
});
