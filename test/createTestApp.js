import { initializeApp } from '../src/actions/initializeApp';
import { createTestServices } from './createTestServices';

/** Starts a new process on the same storage. initializeApp runs once for each services object. */
export function relaunchTestApp(services) {
  return initializeApp({ ...services });
}

/** Returns `{ services, settings, database, content }` without rendering anything. */
export async function createTestApp(serviceOptions) {
  return initializeApp(await createTestServices(serviceOptions));
}
