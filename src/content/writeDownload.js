import { fromByteArray } from 'base64-js';
import {
  createDirectoryReader,
  createDownloadReader,
  getHashesByName,
  selectDownloadFiles,
  verifyFileHash,
} from './contentStorage';
import { assertFileSize, MANIFEST_FILE_NAME } from './manifestSchema';
import { readContent, readManifest } from './readContent';

async function readHashesByName(fileSystem, directoryPath) {
  const { files } = await readManifest(createDirectoryReader(fileSystem, directoryPath));
  return getHashesByName(files);
}

/**
 * Creates `directoryPath` and fills it with the version that `manifest` describes. Resolves only
 * if that version is complete and valid. Unchanged files are copied from `activePath`, the
 * download in use, which is null while the app shows the bundle.
 */
export async function writeDownload(
  { fileSystem, contentSource },
  { directoryPath, activePath, manifest, bundledManifest },
) {
  const files = selectDownloadFiles(manifest, bundledManifest);
  const activeHashes = activePath ? await readHashesByName(fileSystem, activePath) : new Map();
  await fileSystem.makeDirectory(fileSystem.contentDirectory, { excludeFromBackup: true });
  await fileSystem.makeDirectory(`${directoryPath}/images`);

  // Sequential, so that each request has the whole connection for its timeout, and no write is
  // still in progress when a failure removes the directory.
  for (const file of files) {
    const filePath = `${directoryPath}/${file.name}`;
    if (activeHashes.get(file.name) === file.hash) {
      await fileSystem.copyFile(`${activePath}/${file.name}`, filePath);
    } else {
      const bytes = await contentSource.getFile(file.name);
      assertFileSize(file.name, bytes.length);
      await fileSystem.writeBase64(filePath, fromByteArray(bytes));
    }
    await verifyFileHash(fileSystem, directoryPath, file);
  }

  await readContent(createDownloadReader(fileSystem, directoryPath, files), manifest);
  await fileSystem.writeText(`${directoryPath}/${MANIFEST_FILE_NAME}`, JSON.stringify(manifest));
}
