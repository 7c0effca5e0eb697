import { Linking } from 'react-native';
import { createLinking } from './linking';

test('opens the URL', async () => {
  await createLinking().openUrl('https://example.org/');

  expect(Linking.openURL).toHaveBeenLastCalledWith('https://example.org/');
});

test('rejects when no app handles the URL', async () => {
  Linking.openURL.mockRejectedValueOnce(new Error('Unable to open URL'));

  await expect(createLinking().openUrl('mailto:a@example.org')).rejects.toThrow('Unable to open');
});
