import { AppRegistry } from 'react-native';
import { name as appName } from '../../app.json';
import { App } from '../../src/App';
import { loadFixture } from '../fixtures/loadFixture';
import { applyFontScale } from './applyFontScale';
import { createPreviewServices } from './createPreviewServices';
import { readPreviewOptions, removeQueryParameter } from './queryParameters';
import { publishServices } from './serviceEvents';
import { showSystemNotice } from './showSystemNotice';
import { clearSnapshots, waitForPersistence } from './snapshotStore';

function handleServiceChange(serviceName, services) {
  if (serviceName === 'share') {
    const { message, url } = services.share.requests.at(-1);
    showSystemNotice({ title: 'Sent to the share sheet', message, imageUrl: url });
  } else if (serviceName === 'linking') {
    showSystemNotice({ title: 'Opened a link', message: services.linking.openedUrls.at(-1) });
  }
  publishServices(services);
}

async function prepareServices({
  contentUrl,
  fixtureName,
  isOffline,
  isPermissionDenied,
  isPersistent,
}) {
  if (fixtureName && isPersistent) {
    localStorage.clear();
    await clearSnapshots();
  }
  const services = await createPreviewServices({
    contentUrl,
    isPersistent,
    onChange: handleServiceChange,
  });
  if (fixtureName) {
    await loadFixture(services, fixtureName);
    await waitForPersistence();
    // Reopening the stand-in copies the whole database. That cost belongs to the fixture.
    const connection = services.openDatabase();
    services.openDatabase = () => connection;
  }
  services.network.setOnline(!isOffline);
  if (isPermissionDenied) {
    services.notifications.setPermission('denied');
  }
  return services;
}

// A phone has its fonts before the first layout; a browser would load them on first use.
function loadFonts() {
  return Promise.all([...document.fonts].map(font => font.load()));
}

export async function startApp(rootElement) {
  const options = readPreviewOptions();
  const [services] = await Promise.all([prepareServices(options), loadFonts()]);

  for (const targetWindow of new Set([window, window.parent])) {
    removeQueryParameter(targetWindow, 'fixture');
    Object.assign(targetWindow, { services, preview: { waitForPersistence } });
  }
  publishServices(services);

  if (options.fontScale !== 1) {
    applyFontScale(options.fontScale);
  }
  // The benchmark times a launch from this mark, which excludes fixture loading.
  performance.mark('app-start');
  AppRegistry.registerComponent(appName, () => App);
  AppRegistry.runApplication(appName, { rootTag: rootElement, initialProps: { services } });
}
