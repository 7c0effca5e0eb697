import {
  createBundleReader,
  createDirectoryReader,
  createDownloadReader,
  getDownloadPath,
  selectDownloadFiles,
  verifyFileHash,
} from './contentStorage';
import { readContent, readManifest } from './readContent';

async function loadDownload(fileSystem, { version, directoryName }, bundledManifest) {
  const directoryPath = getDownloadPath(fileSystem, directoryName);
  const manifest = await readManifest(createDirectoryReader(fileSystem, directoryPath));
  if (manifest.version !== version) {
    throw new Error(`${directoryName}: expected version ${version}, received ${manifest.version}`);
  }
  // This also rejects a download that relied on a bundled file that an app update has replaced.
  const files = selectDownloadFiles(manifest, bundledManifest);
  await Promise.all(files.map(file => verifyFileHash(fileSystem, directoryPath, file)));
  return readContent(createDownloadReader(fileSystem, directoryPath, files), manifest);
}

/**
 * Loads the highest valid version, and the bundle on a tie. It writes and deletes nothing:
 * refreshContent removes unused downloads after the first screen.
 */
export async function loadContent({ services: { fileSystem }, settings }) {
  const bundleReader = createBundleReader(fileSystem);
  const bundledManifest = await readManifest(bundleReader);
  const loadBundle = () => readContent(bundleReader, bundledManifest);
  const pointer = settings.get('downloadedContent');
  return pointer && pointer.version > bundledManifest.version
    ? loadDownload(fileSystem, pointer, bundledManifest).catch(loadBundle)
    : loadBundle();
}
