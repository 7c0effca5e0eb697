import * as RNFS from '@dr.pogodin/react-native-fs';
import { Platform } from 'react-native';

const IS_ANDROID = Platform.OS === 'android';
const DATA_DIRECTORY = IS_ANDROID ? RNFS.DocumentDirectoryPath : RNFS.LibraryDirectoryPath;

function encodePath(path) {
  return path.split('/').map(encodeURIComponent).join('/');
}

export function getFileUri(path) {
  return `file://${encodePath(path)}`;
}

export function createFileSystem() {
  return {
    contentDirectory: `${DATA_DIRECTORY}/content`,
    cacheDirectory: RNFS.CachesDirectoryPath,
    getFileUri,

    readBundledText(name) {
      return IS_ANDROID
        ? RNFS.readFileAssets(`content/${name}`, 'utf8')
        : RNFS.readFile(`${RNFS.MainBundlePath}/content/${name}`, 'utf8');
    },

    getBundledUri(name) {
      return IS_ANDROID
        ? `asset:/content/${encodePath(name)}`
        : getFileUri(`${RNFS.MainBundlePath}/content/${name}`);
    },

    readText(path) {
      return RNFS.readFile(path, 'utf8');
    },

    writeText(path, text) {
      return RNFS.writeFile(path, text, 'utf8');
    },

    writeBase64(path, base64) {
      return RNFS.writeFile(path, base64, 'base64');
    },

    copyFile(sourcePath, destinationPath) {
      return RNFS.copyFile(sourcePath, destinationPath);
    },

    hashFile(path) {
      return RNFS.hash(path, 'sha256');
    },

    exists(path) {
      return RNFS.exists(path);
    },

    listDirectory(path) {
      return RNFS.readdir(path);
    },

    makeDirectory(path, { excludeFromBackup } = {}) {
      // An explicit false would clear the flag of an existing directory.
      return RNFS.mkdir(path, excludeFromBackup ? { NSURLIsExcludedFromBackupKey: true } : {});
    },

    remove(path) {
      return RNFS.unlink(path);
    },
  };
}
