import BootSplash from 'react-native-bootsplash';
import { createSplash } from './splash';

jest.mock('react-native-bootsplash', () => ({ hide: jest.fn() }));

test('fades the splash screen out', async () => {
  await createSplash().hide();

  expect(BootSplash.hide.mock.calls).toEqual([[{ fade: true }]]);
});
