import uuid from 'react-native-uuid';
import { createBundleReader, getDownloadPath } from './contentStorage';
import { readManifest, validateManifest } from './readContent';
import { writeDownload } from './writeDownload';

async function removeUnusedDownloads(fileSystem, activePath) {
  try {
    if (await fileSystem.exists(fileSystem.contentDirectory)) {
      const unusedPaths = (await fileSystem.listDirectory(fileSystem.contentDirectory))
        .map(directoryName => getDownloadPath(fileSystem, directoryName))
        .filter(path => path !== activePath);
      await Promise.all(unusedPaths.map(path => fileSystem.remove(path)));
    }
  } catch {
    // An unused directory costs only disk space, and the next launch tries again.
  }
}

/**
 * Removes unused downloads, then stores the content store's version for the next launch if it is
 * newer. A rejection leaves the current content in place.
 *
 * Call it at most once for each `app`: after an update, the `downloadedContent` setting no longer
 * names the directory that `content` reads its images from.
 */
export async function refreshContent({ services, settings, content }) {
  const { fileSystem, contentSource, network } = services;
  const bundledManifest = await readManifest(createBundleReader(fileSystem));
  const pointer = settings.get('downloadedContent');
  const isDownloadActive = content.version > bundledManifest.version;
  const activePath = isDownloadActive ? getDownloadPath(fileSystem, pointer.directoryName) : null;

  if (pointer && !isDownloadActive) {
    settings.set('downloadedContent', null);
  }
  await removeUnusedDownloads(fileSystem, activePath);

  if (!contentSource || !(await network.isOnline())) {
    return;
  }
  const manifest = validateManifest(await contentSource.getManifest());
  if (manifest.version <= content.version) {
    return;
  }

  const directoryName = uuid.v4();
  const directoryPath = getDownloadPath(fileSystem, directoryName);
  try {
    await writeDownload(services, { directoryPath, activePath, manifest, bundledManifest });
    settings.set('downloadedContent', { version: manifest.version, directoryName });
  } catch (error) {
    await removeUnusedDownloads(fileSystem, activePath);
    throw error;
  }
}
