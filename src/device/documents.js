import * as RNFS from '@dr.pogodin/react-native-fs';
import { errorCodes, keepLocalCopy, pick, saveDocuments } from '@react-native-documents/picker';
import { getFileUri } from './fileSystem';

async function getResultOrNullOnCancel(pickerPromise) {
  try {
    const [result] = await pickerPromise;
    return result;
  } catch (error) {
    if (error.code === errorCodes.OPERATION_CANCELED) {
      return null;
    }
    throw error;
  }
}

async function readLocalCopy(uri, readPath) {
  const [copy] = await keepLocalCopy({
    files: [{ uri, fileName: 'document' }],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') {
    throw new Error(`keepLocalCopy failed for ${uri}: ${copy.copyError}`);
  }
  const path = decodeURIComponent(copy.localUri.replace('file://', ''));
  try {
    return await readPath(path);
  } finally {
    // keepLocalCopy creates a new directory for each call.
    await RNFS.unlink(path.slice(0, path.lastIndexOf('/')));
  }
}

export function createDocuments() {
  return {
    async pickFile() {
      // On iOS keepLocalCopy moves its source, which in 'open' mode is the user's own file.
      const file = await getResultOrNullOnCancel(pick({ mode: 'import' }));
      if (file === null) {
        return null;
      }
      return {
        name: file.name,
        // An Android document provider may omit the size.
        size: file.size ?? (await readLocalCopy(file.uri, RNFS.stat)).size,
        readText: () => readLocalCopy(file.uri, path => RNFS.readFile(path, 'utf8')),
      };
    },

    async saveFile({ fileName, mimeType, text }) {
      // iOS ignores the fileName option and uses the name of the source file.
      const path = `${RNFS.CachesDirectoryPath}/${fileName}`;
      await RNFS.writeFile(path, text, 'utf8');
      try {
        const result = await getResultOrNullOnCancel(
          saveDocuments({ sourceUris: [getFileUri(path)], fileName, mimeType, copy: true }),
        );
        if (result?.error) {
          throw new Error(`saveDocuments failed for ${fileName}: ${result.error}`);
        }
        return result !== null;
      } finally {
        await RNFS.unlink(path);
      }
    },
  };
}
