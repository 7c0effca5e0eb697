import { refreshContent } from '../src/content/refreshContent';
import { buildStoreFiles } from './contentFiles';
import { relaunchTestApp } from './createTestApp';
import { createTestServices } from './createTestServices';
import { createFakeContentSource } from './fakeContentSource';

/** Replaces the bundled content, as an app update does. Takes the options of buildStoreFiles. */
export function installBundle({ fileSystem }, storeOptions) {
  const files = buildStoreFiles(storeOptions);
  fileSystem.readBundledText = async name => files.get(name).toString();
}

/** Services whose bundle is version 1, whichever version content/ has reached. */
export async function createRefreshServices() {
  const services = await createTestServices();
  installBundle(services, { version: 1 });
  return services;
}

/** Takes the options of buildStoreFiles, and returns the fake source that serves the result. */
export function publishContent(services, storeOptions) {
  services.contentSource = createFakeContentSource(buildStoreFiles(storeOptions));
  return services.contentSource;
}

export async function launchAndRefresh(services) {
  await refreshContent(await relaunchTestApp(services));
}

/** Publishes a version and lets one launch download it. Resolves to the fake source. */
export async function downloadContent(services, storeOptions) {
  const source = publishContent(services, storeOptions);
  await launchAndRefresh(services);
  return source;
}

export async function launchAndGetContent(services) {
  return (await relaunchTestApp(services)).content;
}

export async function listDownloads({ fileSystem }) {
  const { contentDirectory } = fileSystem;
  return (await fileSystem.exists(contentDirectory))
    ? fileSystem.listDirectory(contentDirectory)
    : [];
}

export function readDownloadedImage({ fileSystem }, content, imageKey) {
  return fileSystem.readText(content.getImageUri(imageKey, 'card').replace('file://', ''));
}
