import { createTestServices } from './createTestServices';
import { renderApp } from './renderApp';

/** Launches the app with `document` in place of the bundled content file `fileName`. */
export async function renderAppWithDocument(fileName, document) {
  const services = await createTestServices();
  const { readBundledText } = services.fileSystem;
  services.fileSystem.readBundledText = async name =>
    name === fileName ? JSON.stringify(document) : readBundledText(name);
  return renderApp({ services });
}
