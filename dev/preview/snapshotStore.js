import { clear, createStore, entries, promisifyRequest } from 'idb-keyval';

const store = createStore('understory-preview', 'snapshots');
const queuedExporters = new Map();
let lastWrite = Promise.resolve();

function writeQueuedSnapshots(objectStore) {
  const exporters = [...queuedExporters];
  queuedExporters.clear();
  for (const [key, exportSnapshot] of exporters) {
    objectStore.put(exportSnapshot(), key);
  }
  // A reload aborts a transaction that is still waiting to commit automatically.
  objectStore.transaction.commit();
  return promisifyRequest(objectStore.transaction);
}

/** Calls `exportSnapshot` in a microtask, after the synchronous SQL transaction has ended. */
export function queueSnapshot(key, exportSnapshot) {
  if (queuedExporters.size === 0) {
    lastWrite = store('readwrite', writeQueuedSnapshots);
  }
  queuedExporters.set(key, exportSnapshot);
}

export async function readSnapshots() {
  return Object.fromEntries(await entries(store));
}

export function clearSnapshots() {
  return clear(store);
}

export function waitForPersistence() {
  return lastWrite;
}
