import { fromByteArray, toByteArray } from 'base64-js';
import { assertString } from './assertString';

const DATA_DIRECTORY = '/data';
const CACHE_DIRECTORY = '/cache';
const INITIAL_STATE = { directoryPaths: [DATA_DIRECTORY, CACHE_DIRECTORY], files: [] };

function createFileError(code, description, path) {
  return Object.assign(new Error(`${code}: ${description}, '${path}'`), { code });
}

function getParentPath(path) {
  return path.slice(0, path.lastIndexOf('/'));
}

function isDescendant(path, directoryPath) {
  return path.startsWith(`${directoryPath}/`);
}

function createFileSchemeUri(path) {
  return `file://${path}`;
}

export function createFileSystem({
  bundledContent,
  state = INITIAL_STATE,
  createFileUri = createFileSchemeUri,
  onChange,
}) {
  const directoryPaths = new Set(state.directoryPaths);
  const base64ByPath = new Map(state.files);

  function getAllPaths() {
    return [...directoryPaths, ...base64ByPath.keys()];
  }

  function hasPath(path) {
    return directoryPaths.has(path) || base64ByPath.has(path);
  }

  function assertDirectory(path) {
    if (!directoryPaths.has(path)) {
      throw createFileError('ENOENT', 'no such directory', path);
    }
  }

  function readFile(path) {
    if (!base64ByPath.has(path)) {
      throw createFileError('ENOENT', 'no such file', path);
    }
    return toByteArray(base64ByPath.get(path));
  }

  function writeFile(path, bytes) {
    assertDirectory(getParentPath(path));
    if (directoryPaths.has(path)) {
      throw createFileError('EISDIR', 'path is a directory', path);
    }
    base64ByPath.set(path, fromByteArray(bytes));
    onChange?.();
  }

  function addDirectory(path) {
    if (base64ByPath.has(path)) {
      throw createFileError('ENOTDIR', 'path is a file', path);
    }
    if (directoryPaths.has(path)) {
      return;
    }
    if (!isDescendant(path, DATA_DIRECTORY) && !isDescendant(path, CACHE_DIRECTORY)) {
      throw createFileError('EACCES', 'path is outside the app container', path);
    }
    addDirectory(getParentPath(path));
    directoryPaths.add(path);
  }

  function getFileUri(path) {
    return createFileUri(path, base64ByPath.get(path));
  }

  return {
    contentDirectory: `${DATA_DIRECTORY}/content`,
    cacheDirectory: CACHE_DIRECTORY,
    getFileUri,

    async readBundledText(name) {
      return bundledContent.readText(name);
    },

    getBundledUri(name) {
      return bundledContent.getUri(name);
    },

    async readText(path) {
      return new TextDecoder('utf-8', { fatal: true, ignoreBOM: true }).decode(readFile(path));
    },

    async writeText(path, text) {
      assertString('text', text);
      writeFile(path, new TextEncoder().encode(text));
    },

    async writeBase64(path, base64) {
      assertString('base64', base64);
      writeFile(path, toByteArray(base64));
    },

    async copyFile(sourcePath, destinationPath) {
      // Android overwrites the destination, but iOS rejects.
      if (hasPath(destinationPath)) {
        throw createFileError('EEXIST', 'destinationPath already exists', destinationPath);
      }
      writeFile(destinationPath, readFile(sourcePath));
    },

    async hashFile(path) {
      const digest = new Uint8Array(await crypto.subtle.digest('SHA-256', readFile(path)));
      return Array.from(digest, byte => byte.toString(16).padStart(2, '0')).join('');
    },

    async exists(path) {
      return hasPath(path);
    },

    async listDirectory(path) {
      assertDirectory(path);
      return getAllPaths()
        .filter(entryPath => getParentPath(entryPath) === path)
        .map(entryPath => entryPath.slice(path.length + 1));
    },

    async makeDirectory(path) {
      addDirectory(path);
      onChange?.();
    },

    async remove(path) {
      if (!hasPath(path)) {
        throw createFileError('ENOENT', 'no such file or directory', path);
      }
      for (const entryPath of getAllPaths()) {
        if (entryPath === path || isDescendant(entryPath, path)) {
          directoryPaths.delete(entryPath);
          base64ByPath.delete(entryPath);
        }
      }
      onChange?.();
    },

    getCachedFileUris() {
      return [...base64ByPath.keys()]
        .filter(path => isDescendant(path, CACHE_DIRECTORY))
        .map(getFileUri);
    },

    exportState() {
      return { directoryPaths: [...directoryPaths], files: [...base64ByPath] };
    },
  };
}
