import { loadContent } from '../content/loadContent';
import { openMigratedDatabase } from '../storage/database';
import { createSettings } from '../storage/settings';
import { resumeInterruptedReset } from './resetUserData';

// Android can run the background notification handler in the same runtime as the interface.
// Both must then share one connection and one settings store.
const appPromisesByServices = new WeakMap();

async function openApp(services) {
  const settings = createSettings(services.keyValueStore);
  const database = openMigratedDatabase(services);
  const content = await loadContent({ services, settings });
  const app = { services, settings, database, content };
  await resumeInterruptedReset(app);
  return app;
}

/** Resolves to the `app` object that actions take. A failed attempt can be retried. */
export async function initializeApp(services) {
  if (!appPromisesByServices.has(services)) {
    appPromisesByServices.set(services, openApp(services));
  }
  try {
    return await appPromisesByServices.get(services);
  } catch (error) {
    appPromisesByServices.delete(services);
    throw error;
  }
}
