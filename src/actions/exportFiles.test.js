import { createTestServices } from '../../test/createTestServices';
import { clearExports, writeExportImage } from './exportFiles';

let services;

beforeEach(async () => {
  services = await createTestServices();
});

test('a new export replaces the previous one', async () => {
  jest.useFakeTimers({ now: 1000 });
  await writeExportImage(services, 'AAAA');
  jest.setSystemTime(2000);

  await writeExportImage(services, 'BBBB');

  expect(services.fileSystem.getCachedFileUris()).toEqual([
    'file:///cache/exports/understory-map-2000.png',
  ]);
});

test('clearExports removes the export directory', async () => {
  await writeExportImage(services, 'AAAA');

  await clearExports(services);

  expect(await services.fileSystem.exists('/cache/exports')).toBe(false);
});

test('clearExports accepts a missing export directory', async () => {
  await expect(clearExports(services)).resolves.toBeUndefined();
});
