import * as RNFS from '@dr.pogodin/react-native-fs';
import { Platform } from 'react-native';
import { createFileSystem } from './fileSystem';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  CachesDirectoryPath: '/caches',
  DocumentDirectoryPath: '/documents',
  LibraryDirectoryPath: '/library',
  MainBundlePath: '/Understory.app',
  copyFile: jest.fn(),
  exists: jest.fn(),
  hash: jest.fn(),
  mkdir: jest.fn(),
  readdir: jest.fn(),
  readFile: jest.fn(),
  readFileAssets: jest.fn(),
  unlink: jest.fn(),
  writeFile: jest.fn(),
}));

const EXPECTED = {
  android: {
    contentDirectory: '/documents/content',
    readFunctionName: 'readFileAssets',
    bundledPath: 'content/habits.json',
    bundledUri: 'asset:/content/images/delays.png',
  },
  ios: {
    contentDirectory: '/library/content',
    readFunctionName: 'readFile',
    bundledPath: '/Understory.app/content/habits.json',
    bundledUri: 'file:///Understory.app/content/images/delays.png',
  },
}[Platform.OS];

const fileSystem = createFileSystem();

beforeEach(() => {
  jest.clearAllMocks();
});

test('uses the private directories of the platform', () => {
  expect(fileSystem.contentDirectory).toBe(EXPECTED.contentDirectory);
  expect(fileSystem.cacheDirectory).toBe('/caches');
});

test('builds the URI of a bundled image', () => {
  expect(fileSystem.getBundledUri('images/delays.png')).toBe(EXPECTED.bundledUri);
});

test('percent-encodes the path in a file URI', () => {
  expect(fileSystem.getFileUri('/caches/map #1.png')).toBe('file:///caches/map%20%231.png');
});

test.each([
  ['readBundledText', ['habits.json'], EXPECTED.readFunctionName, [EXPECTED.bundledPath, 'utf8']],
  ['readText', ['/a'], 'readFile', ['/a', 'utf8']],
  ['writeText', ['/a', 'abc'], 'writeFile', ['/a', 'abc', 'utf8']],
  ['writeBase64', ['/a', 'YWJj'], 'writeFile', ['/a', 'YWJj', 'base64']],
  ['copyFile', ['/a', '/b'], 'copyFile', ['/a', '/b']],
  ['hashFile', ['/a'], 'hash', ['/a', 'sha256']],
  ['exists', ['/a'], 'exists', ['/a']],
  ['listDirectory', ['/a'], 'readdir', ['/a']],
  ['makeDirectory', ['/a'], 'mkdir', ['/a', {}]],
  ['remove', ['/a'], 'unlink', ['/a']],
])('%s %j returns the result of %s', async (methodName, args, functionName, expectedArgs) => {
  RNFS[functionName].mockResolvedValue('result');

  const result = await fileSystem[methodName](...args);

  expect(RNFS[functionName].mock.calls).toEqual([expectedArgs]);
  expect(result).toBe('result');
});

test('excludes a directory from backup on request', async () => {
  await fileSystem.makeDirectory('/a', { excludeFromBackup: true });

  expect(RNFS.mkdir.mock.calls).toEqual([['/a', { NSURLIsExcludedFromBackupKey: true }]]);
});
