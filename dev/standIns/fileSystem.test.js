import { createFileSystem } from './fileSystem';

let fileSystem;

beforeEach(() => {
  fileSystem = createFileSystem({});
});

test('hashes the decoded bytes with SHA-256', async () => {
  await fileSystem.writeBase64('/cache/abc.txt', 'YWJj');

  expect(await fileSystem.hashFile('/cache/abc.txt')).toBe(
    'ba7816bf8f01cfea414140de5dae2223b00361a396177a9cb410ff61f20015ad',
  );
});

test('lists the direct children of a directory', async () => {
  await fileSystem.makeDirectory('/data/content/v2/images');
  await fileSystem.writeText('/data/content/manifest.json', '{}');

  expect(await fileSystem.listDirectory('/data/content')).toEqual(['v2', 'manifest.json']);
});

test('removes a directory recursively, without a sibling that shares its prefix', async () => {
  await fileSystem.makeDirectory('/data/v1/images');
  await fileSystem.makeDirectory('/data/v10');

  await fileSystem.remove('/data/v1');

  expect(await fileSystem.exists('/data/v1/images')).toBe(false);
  expect(await fileSystem.listDirectory('/data')).toEqual(['v10']);
});

test('restores files from an exported state', async () => {
  await fileSystem.writeText('/cache/note.txt', 'é🌱');

  const restoredFileSystem = createFileSystem({ state: fileSystem.exportState() });

  expect(await restoredFileSystem.readText('/cache/note.txt')).toBe('é🌱');
});

test('rejects a write into a missing directory', async () => {
  await expect(fileSystem.writeText('/data/content/a.json', '{}')).rejects.toThrow('ENOENT');
});

test('rejects a copy onto an existing file', async () => {
  await fileSystem.writeText('/cache/a.txt', 'a');
  await fileSystem.writeText('/cache/b.txt', 'b');

  await expect(fileSystem.copyFile('/cache/a.txt', '/cache/b.txt')).rejects.toThrow('EEXIST');
});

test.each(['readText', 'hashFile', 'listDirectory', 'remove'])(
  '%s rejects a missing path',
  async methodName => {
    await expect(fileSystem[methodName]('/cache/missing')).rejects.toThrow('ENOENT');
  },
);
