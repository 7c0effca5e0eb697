import { createFileSystem } from './fileSystem';
import { createShare } from './share';

let fileSystem;
let share;

beforeEach(() => {
  fileSystem = createFileSystem({});
  share = createShare({ fileSystem });
});

test('records an image in the cache directory', async () => {
  await fileSystem.writeBase64('/cache/map.png', 'YWJj');

  await share.shareImage({ url: 'file:///cache/map.png', message: 'My map' });

  expect(share.requests).toEqual([{ url: 'file:///cache/map.png', message: 'My map' }]);
});

test('rejects an image outside the cache directory', async () => {
  await fileSystem.writeBase64('/data/map.png', 'YWJj');

  await expect(share.shareImage({ url: 'file:///data/map.png' })).rejects.toThrow('cacheDirectory');
});

test('rejects an empty message', async () => {
  await expect(share.shareText({ message: '' })).rejects.toThrow('message must not be empty');
});
