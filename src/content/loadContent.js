import { readContent, readManifest } from './readContent';

export async function loadContent({ services: { fileSystem } }) {
  const reader = { readText: fileSystem.readBundledText, getUri: fileSystem.getBundledUri };
  return readContent(reader, await readManifest(reader));
}
