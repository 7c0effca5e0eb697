import { getImageFileNames, ONBOARDING_IMAGE_KEYS } from './imageFiles';

const BUNDLE_ONLY_NAMES = new Set(ONBOARDING_IMAGE_KEYS.flatMap(getImageFileNames));

export function getDownloadPath(fileSystem, directoryName) {
  return `${fileSystem.contentDirectory}/${directoryName}`;
}

export function getHashesByName(files) {
  return new Map(files.map(({ name, hash }) => [name, hash]));
}

/** The entries of `manifest.files` that a download directory holds. The bundle has the rest. */
export function selectDownloadFiles(manifest, bundledManifest) {
  const bundledHashes = getHashesByName(bundledManifest.files);
  return manifest.files.filter(
    ({ name, hash }) => hash !== bundledHashes.get(name) && !BUNDLE_ONLY_NAMES.has(name),
  );
}

export async function verifyFileHash(fileSystem, directoryPath, { name, hash }) {
  const actualHash = await fileSystem.hashFile(`${directoryPath}/${name}`);
  if (actualHash !== hash) {
    throw new Error(`${name}: expected hash ${hash}, received ${actualHash}`);
  }
}

export function createBundleReader(fileSystem) {
  return { readText: fileSystem.readBundledText, getUri: fileSystem.getBundledUri };
}

export function createDirectoryReader(fileSystem, directoryPath) {
  return {
    readText: name => fileSystem.readText(`${directoryPath}/${name}`),
    getUri: name => fileSystem.getFileUri(`${directoryPath}/${name}`),
  };
}

/** Reads `downloadFiles` from `directoryPath`, and every other name from the bundle. */
export function createDownloadReader(fileSystem, directoryPath, downloadFiles) {
  const downloadNames = new Set(downloadFiles.map(file => file.name));
  const directoryReader = createDirectoryReader(fileSystem, directoryPath);
  const bundleReader = createBundleReader(fileSystem);
  const selectReader = name => (downloadNames.has(name) ? directoryReader : bundleReader);
  return {
    readText: name => selectReader(name).readText(name),
    getUri: name => selectReader(name).getUri(name),
  };
}
