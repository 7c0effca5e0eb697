import * as RNFS from '@dr.pogodin/react-native-fs';
import { keepLocalCopy, pick, saveDocuments } from '@react-native-documents/picker';
import { createDocuments } from './documents';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  CachesDirectoryPath: '/caches',
  readFile: jest.fn(),
  stat: jest.fn(),
  unlink: jest.fn(),
  writeFile: jest.fn(),
}));
jest.mock('@react-native-documents/picker', () => ({
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  keepLocalCopy: jest.fn(),
  pick: jest.fn(),
  saveDocuments: jest.fn(),
}));

const CANCEL_ERROR = { code: 'OPERATION_CANCELED' };
const PICKED_FILE = { uri: 'content://provider/1', name: 'backup.json', size: 2 };
const FILE_TO_SAVE = { fileName: 'my backup.json', mimeType: 'application/json', text: '{}' };

const documents = createDocuments();

beforeEach(() => {
  jest.clearAllMocks();
  pick.mockResolvedValue([PICKED_FILE]);
  keepLocalCopy.mockResolvedValue([{ status: 'success', localUri: 'file:///a%20b/uuid/document' }]);
  saveDocuments.mockResolvedValue([{ uri: 'content://provider/2', error: null }]);
  RNFS.readFile.mockResolvedValue('{}');
});

describe('pickFile', () => {
  test('returns the name and size without copying the file', async () => {
    const file = await documents.pickFile();

    expect(pick.mock.calls).toEqual([[{ mode: 'import' }]]);
    expect(file).toMatchObject({ name: 'backup.json', size: 2 });
    expect(keepLocalCopy).not.toHaveBeenCalled();
  });

  test('measures a temporary copy when the provider omits the size', async () => {
    pick.mockResolvedValue([{ ...PICKED_FILE, size: null }]);
    RNFS.stat.mockResolvedValue({ size: 7 });

    const file = await documents.pickFile();

    expect(file.size).toBe(7);
    expect(RNFS.stat.mock.calls).toEqual([['/a b/uuid/document']]);
    expect(RNFS.unlink.mock.calls).toEqual([['/a b/uuid']]);
  });

  test('reads the text from a temporary copy', async () => {
    const file = await documents.pickFile();

    expect(await file.readText()).toBe('{}');
    expect(keepLocalCopy).toHaveBeenCalledWith({
      files: [{ uri: 'content://provider/1', fileName: 'document' }],
      destination: 'cachesDirectory',
    });
    expect(RNFS.readFile.mock.calls).toEqual([['/a b/uuid/document', 'utf8']]);
    expect(RNFS.unlink.mock.calls).toEqual([['/a b/uuid']]);
  });

  test('removes the copy when reading fails', async () => {
    RNFS.readFile.mockRejectedValue(new Error('EIO'));
    const file = await documents.pickFile();

    await expect(file.readText()).rejects.toThrow('EIO');
    expect(RNFS.unlink.mock.calls).toEqual([['/a b/uuid']]);
  });

  test('rejects reading when the copy reports an error', async () => {
    keepLocalCopy.mockResolvedValue([{ status: 'error', copyError: 'ENOSPC' }]);
    const file = await documents.pickFile();

    await expect(file.readText()).rejects.toThrow('ENOSPC');
  });

  test('returns null on cancel', async () => {
    pick.mockRejectedValue(CANCEL_ERROR);

    expect(await documents.pickFile()).toBeNull();
  });

  test('rejects with any other picker error', async () => {
    pick.mockRejectedValue({ code: 'NULL_PRESENTER' });

    await expect(documents.pickFile()).rejects.toEqual({ code: 'NULL_PRESENTER' });
  });
});

describe('saveFile', () => {
  test('exports a temporary file that holds the text', async () => {
    expect(await documents.saveFile(FILE_TO_SAVE)).toBe(true);
    expect(RNFS.writeFile.mock.calls).toEqual([['/caches/my backup.json', '{}', 'utf8']]);
    expect(saveDocuments).toHaveBeenCalledWith({
      sourceUris: ['file:///caches/my%20backup.json'],
      fileName: 'my backup.json',
      mimeType: 'application/json',
      copy: true,
    });
    expect(RNFS.unlink.mock.calls).toEqual([['/caches/my backup.json']]);
  });

  test('returns false and removes the temporary file on cancel', async () => {
    saveDocuments.mockRejectedValue(CANCEL_ERROR);

    expect(await documents.saveFile(FILE_TO_SAVE)).toBe(false);
    expect(RNFS.unlink.mock.calls).toEqual([['/caches/my backup.json']]);
  });

  test('rejects when the result reports an error', async () => {
    saveDocuments.mockResolvedValue([{ uri: 'content://provider/2', error: 'No output stream' }]);

    await expect(documents.saveFile(FILE_TO_SAVE)).rejects.toThrow('No output stream');
  });
});
