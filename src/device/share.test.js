import Share from 'react-native-share';
import { createShare } from './share';

jest.mock('react-native-share', () => ({ open: jest.fn() }));

test('shares text without failing on cancel', async () => {
  await createShare().shareText({ message: 'My note' });

  expect(Share.open).toHaveBeenLastCalledWith({ message: 'My note', failOnCancel: false });
});

test('shares one PNG file with its message', async () => {
  await createShare().shareImage({ url: 'file:///caches/map.png', message: 'My map' });

  expect(Share.open).toHaveBeenLastCalledWith({
    url: 'file:///caches/map.png',
    message: 'My map',
    type: 'image/png',
    failOnCancel: false,
  });
});

test('rejects when the share sheet fails', async () => {
  Share.open.mockRejectedValueOnce(new Error('not_available'));

  await expect(createShare().shareText({ message: 'My note' })).rejects.toThrow('not_available');
});
